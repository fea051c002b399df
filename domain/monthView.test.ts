import { expect, test } from 'vitest';

import { dailyTask } from './input/taskDraft';
import { busyDays, weeksOfMonth } from './monthView';
import { markSummaries } from './summaries';

test.each([
  ['2027-01', 1, 4, 5],
  ['2027-01', 0, 5, 6],
  ['2027-02', 1, 0, 4],
])('%s with weeks from weekday %i starts in column %i and has %i rows', (month, weekStart, column, rows) => {
  const weeks = weeksOfMonth(month, weekStart);
  expect(weeks[0].indexOf(`${month}-01`)).toBe(column);
  expect(weeks.map((week) => week.length)).toEqual(Array(rows).fill(7));
});

test('past dots are what happened, and only future ones follow the schedule', () => {
  const summaries = markSummaries(
    'mia',
    [],
    [{ taskId: 'gone', childId: 'mia', date: '2027-01-05', status: 'missed' }],
  );
  const mondays = { ...dailyTask(['mia'], '2027-01-01'), repeat: 'weekdays', weekdays: [1], weekStart: 1 };
  expect([...busyDays('2027-01', summaries, [mondays], '2027-01-12')]).toEqual([
    '2027-01-05',
    '2027-01-18',
    '2027-01-25',
  ]);
});
