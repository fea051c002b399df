import { getLocales } from 'expo-localization';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

// As on Hermes.
for (const missing of ['PluralRules', 'ListFormat', 'Locale']) delete Intl[missing];

const { deviceLanguage, i18n, showLanguage } = jest.requireActual('@/i18n/i18n');
const { createFormats } = jest.requireActual('@/i18n/formats');

test('lists work on the part of Intl that phones have', () => {
  const { list } = createFormats('en-GB', null, i18n.t);
  expect([[], ['Mia'], ['Mia', 'Ben', 'Sam']].map(list)).toEqual(['', 'Mia', 'Mia, Ben and Sam']);
  expect(list(['<b>&', '$t(common.save) $&'])).toBe('<b>& and $t(common.save) $&');
});

// The polyfill gives a round million the ordinary plural, where browsers choose `many`.
test.each([
  ['en', ['0 points', '1 point', '2 points', '1001 points']],
  ['fr', ['0 point', '1 point', '2 points', '1001 points']],
  ['es', ['0 puntos', '1 punto', '2 puntos', '1001 puntos']],
  ['nl', ['0 punten', '1 punt', '2 punten', '1001 punten']],
])('a phone counts in the plurals of %s', async (language, words) => {
  await showLanguage(language);
  expect([0, 1, 2, 1001].map((count) => i18n.t('common.points', { count }))).toEqual(words);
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
