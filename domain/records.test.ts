import { expect, test } from 'vitest';

import { historyThroughToday, withBalances } from './records';

test('each child has a running balance that never dips inside one batch', () => {
  const entry = (childId, delta, createdAt) => ({ childId, delta, createdAt });
  const ledger = [entry('mia', -10, 3), entry('mia', 5, 3), entry('ben', 2, 2), entry('mia', 5, 1)];
  expect(withBalances(ledger).map(({ balance }) => balance)).toEqual([5, 2, 10, 0]);
});

test('history holds days that no sync has closed, and nothing void or ahead', () => {
  const calendar = {
    closedThrough: '2027-01-04',
    lastSyncDay: '2027-01-05',
    today: '2027-01-07',
    pauses: [],
  };
  const schedule = { repeat: 'daily', interval: 1, startDate: '2027-01-04', endDate: null };
  const bed = { ...schedule, id: 'bed', childIds: ['mia'], sharing: 'each', graduates: [] };
  const stored = [
    { id: 'a', date: '2027-01-03', status: 'void' },
    { id: 'b', date: '2027-01-04', status: 'approved' },
    { id: 'c', date: '2027-01-09', status: 'excused' },
  ];
  expect(historyThroughToday(stored, [bed], calendar).map(({ date, status }) => `${date} ${status}`)).toEqual(
    ['2027-01-04 approved', '2027-01-05 missed', '2027-01-06 missed', '2027-01-07 open'],
  );
});
