import { expect, test } from 'vitest';
import { markSummaries } from './summaries';
import { weekRate } from './weekRate';

const rows = Object.entries({
  '2026-12-27': 'approved',
  '2026-12-28': 'approved',
  '2026-12-29': 'missed',
  '2026-12-30': 'excused',
  '2026-12-31': 'approved',
  '2027-01-01': 'reported',
  '2027-01-02': 'open',
}).map(([date, status]) => ({ taskId: 'bed', childId: 'mia', date, status }));

test.each([
  [1, { approved: 2, scheduled: 4 }],
  [0, { approved: 3, scheduled: 5 }],
])('a week from weekday %i counts up to today, without excused days', (weekStart, expected) => {
  expect(weekRate(markSummaries('mia', [], rows), { today: '2027-01-01', weekStart })).toEqual(expected);
});
