import { say } from '@/services/speech';

import { useLanguage } from './useLanguage';

export function useSpeech() {
  const { language } = useLanguage();
  return (...lines: (string | null | undefined)[]) => say(lines.filter(Boolean).join('\n'), language);
}
