import { expect, onTestFinished, test, vi } from 'vitest';

import { isTimeZone, wallClock } from './zones';

test.each([
  ['America/New_York', '2027-01-12T04:59Z', '2027-01-11', '23:59'],
  ['America/New_York', '2027-01-12T05:00Z', '2027-01-12', '00:00'],
  ['America/Los_Angeles', '2027-03-14T09:59Z', '2027-03-14', '01:59'],
  ['America/Los_Angeles', '2027-03-14T10:00Z', '2027-03-14', '03:00'],
  ['America/Los_Angeles', '2027-11-07T08:30Z', '2027-11-07', '01:30'],
  ['America/Los_Angeles', '2027-11-07T09:30Z', '2027-11-07', '01:30'],
  ['America/Havana', '2027-03-14T05:00Z', '2027-03-14', '01:00'],
  ['Asia/Kathmandu', '2027-01-11T18:15Z', '2027-01-12', '00:00'],
  ['Pacific/Kiritimati', '2027-12-31T10:00Z', '2028-01-01', '00:00'],
])('in %s, %s is %s at %s', (zone, instant, day, time) => {
  expect(wallClock(zone, Date.parse(instant))).toEqual({ day, time });
});

test('only a named zone is a time zone', () => {
  expect(['Europe/Brussels', 'UTC', '+01:00', 'Mars/Olympus', ''].filter(isTimeZone)).toEqual([
    'Europe/Brussels',
    'UTC',
  ]);
});

test('a phone older than the name of the family’s zone still tells its time', () => {
  const Real = Intl.DateTimeFormat;
  const spy = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
    return new Real(locale, options);
  });
  onTestFinished(() => spy.mockRestore());
  expect(wallClock('Europe/Kyiv', Date.parse('2027-01-07T22:30Z'))).toEqual({
    day: '2027-01-08',
    time: '00:30',
  });
});
