import { getLocales } from 'expo-localization';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

// As on Hermes.
for (const missing of ['PluralRules', 'ListFormat', 'Locale']) delete Intl[missing];

const { deviceLanguage, i18n, showLanguage } = jest.requireActual('@/i18n/i18n');
const { createFormats } = jest.requireActual('@/i18n/formats');

test('plurals and lists work on the part of Intl that phones have', () => {
  expect(i18n.t('common.points', { count: 1 })).toBe('1 point');
  expect(new Intl.PluralRules('fr').select(0)).toBe('one');
  const { list } = createFormats('en-GB', null, i18n.t);
  expect([[], ['Mia'], ['Mia', 'Ben', 'Sam']].map(list)).toEqual(['', 'Mia', 'Mia, Ben and Sam']);
  expect(list(['<b>&', '$t(common.save) $&'])).toBe('<b>& and $t(common.save) $&');
});

test.each([
  [['de', 'nl', 'en'], 'nl'],
  [['ja'], 'en'],
])('a device that prefers %j gets %s', (codes, language) => {
  getLocales.mockReturnValue(codes.map((languageCode) => ({ languageCode })));
  expect(deviceLanguage()).toBe(language);
});

test('the language asked for last is the one shown, however slowly the others load', async () => {
  await showLanguage('nl');
  expect(i18n.language).toBe('nl');
  await Promise.all([showLanguage('fr'), showLanguage('en')]);
  expect(i18n.language).toBe('en');
});
