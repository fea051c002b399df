import './polyfills';
import { LANGUAGES, type Language } from '@domain/looks';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { texts as english } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const LOADERS: Record<Language, () => Promise<{ texts: object }>> = {
  en: async () => ({ texts: english }),
  fr: () => import('@/locales/fr'),
  es: () => import('@/locales/es'),
  nl: () => import('@/locales/nl'),
};

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // React draws text as text. Whoever puts a translation into HTML escapes it there.
  interpolation: { escapeValue: false },
});

/** The first of the device's preferred languages that the app speaks, or English. */
export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((code) => code === languageCode),
  );
  return spoken[0] ?? 'en';
}

let wanted: Language = 'en';

/** Rejects, leaving the screen as it is, when a browser cannot fetch the language. */
export async function showLanguage(language: Language) {
  wanted = language;
  const { texts } = await LOADERS[language]();
  if (wanted !== language || i18n.language === language) return;
  i18n.addResourceBundle(language, 'translation', texts);
  await i18n.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
