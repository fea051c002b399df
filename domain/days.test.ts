import { expect, test } from 'vitest';

import { addDays, addMonths, daysBetween, daysFrom, daysOfMonth, monthsBetween, startOfWeek } from './days';

test('days are counted across clock changes, leap days and years', () => {
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
  expect(addDays('2027-12-31', 60)).toBe('2028-02-29');
  expect(daysOfMonth('2028-02')).toHaveLength(29);
  expect(daysFrom('2027-01-11', '2027-01-02')).toEqual([]);
});

test('months are counted across years', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
  expect(monthsBetween('2026-11', '2028-02')).toBe(15);
});

test("a Sunday's week starts where the family says", () => {
  expect([0, 1, 6].map((first) => startOfWeek('2027-01-10', first))).toEqual([
    '2027-01-10',
    '2027-01-04',
    '2027-01-09',
  ]);
});
