import { getCalendars, getLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { createFormats, type Formats } from './formats';
import { i18n } from './i18n';

const byLanguage = new Map<string, Formats>();

function currentFormats() {
  const { language } = i18n;
  let formats = byLanguage.get(language);
  if (!formats) {
    const region = getLocales()[0].regionCode;
    formats = createFormats(
      region ? `${language}-${region}` : language,
      getCalendars()[0].uses24hourClock,
      i18n.getFixedT(language),
    );
    byLanguage.set(language, formats);
  }
  return formats;
}

function watchLanguage(notify: () => void) {
  i18n.on('languageChanged', notify);
  return () => i18n.off('languageChanged', notify);
}

/** Dates, times, numbers and lists in the chosen language, with the device's region and clock. */
export const useFormat = () => useSyncExternalStore(watchLanguage, currentFormats);
