import { expect, test } from 'vitest';

import { correctionsFor, unlistedRows } from './corrections';
import { dailyTask } from './input/taskDraft';
import { occurrenceId } from './occurrences';

const [YESTERDAY, TODAY, TOMORROW] = ['2027-01-06', '2027-01-07', '2027-01-08'];
const calendar = { today: TODAY, closedThrough: YESTERDAY, lastSyncDay: TODAY, pauses: [], weekStart: 1 };
const BINS = {
  ...dailyTask(['mia', 'sam'], YESTERDAY),
  id: 'bins',
  points: 8,
  createdOn: YESTERDAY,
  graduates: [],
  handovers: {},
};
const TURNS = { ...BINS, sharing: 'turns' };

function rowOf(status, date, more = {}) {
  const row = { taskId: 'bins', childId: 'mia', date, status, duty: 'owed', decidedAt: null, ...more };
  return { ...row, id: occurrenceId(row) };
}

const rejected = rowOf('rejected', YESTERDAY, { decidedAt: 1 });
const samsClaim = rowOf('approved', YESTERDAY, { childId: 'sam' });
const dayOff = { ...calendar, pauses: [{ childId: null, from: TOMORROW, to: TOMORROW }] };

test.each([
  ['a miss', rowOf('missed', YESTERDAY), { task: TURNS }, ['record', 'excuse']],
  ['a miss of a deleted task', rowOf('missed', YESTERDAY), { task: undefined }, ['excuse']],
  ["today's turn", rowOf('open', TODAY), { task: TURNS }, ['record', 'excuse', 'handOver']],
  ["tomorrow's turn", rowOf('open', TOMORROW), { task: TURNS }, ['excuse', 'handOver']],
  ['a turn in two years', rowOf('open', '2029-01-01'), { task: TURNS }, []],
  ['a report', rowOf('reported', TODAY), { task: TURNS }, ['review']],
  ['an approval', rowOf('approved', TODAY, { decidedAt: 1 }), {}, ['undoApproval']],
  ['a rejection', rejected, {}, ['record', 'undoRejection', 'excuse']],
  ['a rejection that a sibling made good', rejected, { task: TURNS, rows: [samsClaim] }, ['excuse']],
  ['an excused day', rowOf('excused', TOMORROW), {}, ['countAgain']],
  ['a day off', rowOf('excused', TOMORROW), { calendar: dayOff }, ['daysOff']],
])('what is offered for %s', (_, row, situation, offered) => {
  const allowed = correctionsFor(row, { task: BINS, rows: [], calendar, ...situation });
  expect(Object.keys(allowed).filter((kind) => allowed[kind])).toEqual(offered);
});

test('an unlisted task can be recorded for its own children, since it was made, unless it is taken', () => {
  const unlisted = (childId, day, rows = []) =>
    unlistedRows(childId, day, { tasks: [{ ...BINS, sharing: 'anyone' }], rows, calendar });

  expect(unlisted('mia', YESTERDAY)).toMatchObject([{ taskId: 'bins', points: 8, revision: 0 }]);
  expect(unlisted('mia', YESTERDAY, [rowOf('void', YESTERDAY, { revision: 2, points: 1 })])).toMatchObject([
    { points: 8, revision: 2 },
  ]);
  expect(unlisted('mia', YESTERDAY, [samsClaim])).toEqual([]);
  expect(unlisted('ben', YESTERDAY)).toEqual([]);
  for (const day of ['2027-01-05', TODAY, TOMORROW]) expect(unlisted('mia', day)).toEqual([]);
});
