import { useTranslation } from 'react-i18next';

import { deviceLanguage, showLanguage } from '@/i18n/i18n';
import { usePreferences } from '@/stores/preferences';
import type { Language } from '@domain/looks';

import { useFailureToast } from './useFailure';

export function useLanguage() {
  const language = useTranslation().i18n.language as Language;
  const toastFailure = useFailureToast();

  /** Null follows the device. */
  const choose = (chosen: Language | null) =>
    showLanguage(chosen ?? deviceLanguage()).then(
      () => void usePreferences.setState({ language: chosen }),
      () => toastFailure({ reason: 'offline' }),
    );

  return { language, chosen: usePreferences((preferences) => preferences.language), choose };
}
