import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, daysFrom } from './days';
import { childrenDue, fallsOn, nextDates } from './schedule';

const LAST = '2028-06-30';
const ALL_DAYS = daysFrom('2027-01-01', LAST);
const plain = { date: null, interval: 1, weekdays: [], monthDay: null, endDate: null, weekStart: 1 };

/** Walks the calendar a day at a time, as a person with a pencil would. */
function walk({ repeat, date, interval, weekdays, monthDay, startDate, endDate, weekStart }) {
  if (repeat === 'once') return [date];
  let week = null;
  return ALL_DAYS.filter((day) => day >= startDate && day <= (endDate ?? LAST)).filter((day, index) => {
    const moment = new Date(day);
    const isChosen = weekdays.includes(moment.getUTCDay());
    if (week !== null && moment.getUTCDay() === weekStart) week += 1;
    if (week === null && isChosen) week = 0;
    const endsMonth = new Date(moment.getTime() + 86_400_000).getUTCDate() === 1;
    return {
      daily: index % interval === 0,
      weekdays: isChosen && week % interval === 0,
      monthly: moment.getUTCDate() === monthDay || (endsMonth && moment.getUTCDate() < monthDay),
    }[repeat];
  });
}

const someDay = fc.nat(450).map((offset) => addDays('2027-01-01', offset));
const schedules = fc.record({
  repeat: fc.constantFrom('once', 'daily', 'weekdays', 'monthly'),
  date: someDay,
  interval: fc.constantFrom(1, 2, 3, 5, 52),
  weekdays: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  monthDay: fc.integer({ min: 1, max: 31 }),
  startDate: someDay,
  endDate: fc.option(someDay, { freq: 2 }),
  weekStart: fc.nat(6),
});

test('dates, previews and turns agree with a walk through the calendar', () => {
  fc.assert(
    fc.property(schedules, (schedule) => {
      const dates = walk(schedule);
      const rota = { ...schedule, sharing: 'turns', childIds: ['a', 'b', 'c'], handovers: {} };
      expect(ALL_DAYS.filter((day) => fallsOn(schedule, day))).toEqual(dates);
      expect(nextDates(schedule, '2027-01-01', 4).filter((day) => day <= LAST)).toEqual(dates.slice(0, 4));
      expect(dates.flatMap((day) => childrenDue(rota, day))).toEqual(
        dates.map((_, index) => 'abc'[index % 3]),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("the 31st falls on a short month's last day", () => {
  const monthly = { ...plain, repeat: 'monthly', monthDay: 31, startDate: '2028-01-01' };
  expect(nextDates(monthly, '2028-01-01', 4)).toEqual([
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
    '2028-04-30',
  ]);
});

test('every other Monday, made on a Thursday, starts in four days', () => {
  const alternate = { ...plain, repeat: 'weekdays', weekdays: [1], interval: 2, startDate: '2027-01-07' };
  expect(nextDates(alternate, '2027-01-07', 3)).toEqual(['2027-01-11', '2027-01-25', '2027-02-08']);
});
