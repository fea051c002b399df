import { getCalendars, getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { createFormats, type Formats } from './formats';
import { i18n } from './i18n';

const byLanguage = new Map<string, Formats>();

function formatsFor(language: string) {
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

/** Dates, times, numbers and lists in the chosen language, with the device's region and clock. */
export const useFormat = () => formatsFor(useTranslation().i18n.language);
