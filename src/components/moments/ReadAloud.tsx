import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/shared/ui/IconButton';
import { useShownChild } from '@/hooks/today/useShownChild';
import { useSpeech } from '@/hooks/useSpeech';

/** A loudspeaker button, for a child in picture view. */
export function ReadAloud({ name, lines }: { name: string; lines: (string | null)[] }) {
  const { t } = useTranslation();
  const say = useSpeech();
  if (!useShownChild().pictureView) return null;
  return (
    <IconButton
      tier="secondary"
      icon="volume-high-outline"
      label={t('today.readAloud', { text: name })}
      onPress={() => say(...lines)}
    />
  );
}
