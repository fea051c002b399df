import { expect, test } from 'vitest';

import { findTimeZones, placeOf } from './timeZones';

test.each([
  [' new  YORK ', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['zürich', 'Europe/Zurich'],
  ['montreal', 'America/Toronto'],
  ['Ｔｏｋｙｏ', 'Asia/Tokyo'],
  ['Paris, France', 'Europe/Paris'],
  ['netherlands', 'Europe/Amsterdam'],
  ['india', 'Asia/Kolkata'],
  ['calcutta', 'Asia/Kolkata'],
  ['london', 'Europe/London'],
])('"%s" finds %s first', (typed, timeZone) => {
  expect(findTimeZones(typed)[0].timeZone).toBe(timeZone);
});

test("a country's name finds every one of its zones", () => {
  expect(findTimeZones('russia').map(({ timeZone }) => timeZone)).toEqual(
    expect.arrayContaining(['Europe/Kaliningrad', 'Europe/Moscow', 'Asia/Kamchatka']),
  );
});

test.each(['', ' / ', 'atlantis', '(*'])('"%s" finds nothing', (typed) => {
  expect(findTimeZones(typed)).toEqual([]);
});

test('a zone is named by its place, and a bare offset by its true sign', () => {
  expect(['America/Argentina/Buenos_Aires', 'Etc/GMT+5', 'UTC'].map(placeOf)).toEqual([
    'Buenos Aires',
    'UTC−5',
    'UTC',
  ]);
});
