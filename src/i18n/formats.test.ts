import { createInstance } from 'i18next';
import { afterEach, expect, test, vi } from 'vitest';
import { texts as spanish } from '@/locales/es';
import { createFormats } from './formats';

const british = createFormats('en-GB', true);

afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'days and times do not shift on a device in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const format = createFormats('en-GB', true);
    expect(format.dayLong('2027-01-07')).toMatch(/^Thursday,? 7 January$/);
    expect(format.dayShort('2027-01-08')).toMatch(/^Fri,? 8 Jan$/);
    expect(format.month('2027-01')).toBe('January 2027');
    expect(format.weekday(0)).toBe('Sunday');
    expect(format.time('17:30')).toBe('17:30');
  },
);

test("the device's clock setting overrules the region's", () => {
  expect(createFormats('en-US', null).time('17:30')).toMatch(/^5:30\sPM$/);
  expect(createFormats('en-US', true).time('00:05')).toBe('00:05');
  expect(createFormats('en-GB', false).time('12:05')).toMatch(/^12:05\spm$/);
});

test('an instant is written in the zone given', () => {
  const instant = Date.parse('2027-01-07T23:30:00Z');
  expect(british.instantTime(instant, 'America/New_York')).toBe('18:30');
  expect(british.instant(instant, 'Pacific/Auckland')).toMatch(/^Fri,? 8 Jan, 12:30$/);
});

test('names and numbers follow the language', () => {
  const dutch = createFormats('nl-BE', true);
  expect(dutch.weekday(3)).toBe('woensdag');
  expect(dutch.dayHeading('2027-01-06')).toBe('Woensdag 6 januari');
  expect(dutch.monthName('2027-01')).toBe('Januari');
  expect(dutch.number(10000)).toBe('10.000');
  expect([5, -10, 0].map(british.signed)).toEqual(['+5', '−10', '0']);
  expect(british.percent(0.75)).toBe('75%');
});

test('a Spanish list ends in “e” before the sound of an i', async () => {
  const t = await createInstance().init({
    showSupportNotice: false,
    lng: 'es',
    resources: { es: { translation: spanish } },
  });
  const withMia = (name) => createFormats('es-ES', true, t).list(['Mia', name]);
  expect(['Ben', 'Inés', 'Íñigo', 'Hilda', 'Ian'].map(withMia)).toEqual([
    'Mia y Ben',
    'Mia e Inés',
    'Mia e Íñigo',
    'Mia e Hilda',
    'Mia y Ian',
  ]);
});
