import { expect, test } from 'vitest';

import { addDays } from './days';
import { habitsOf, readyToGraduate, weeklyTrend } from './habits';
import { habitOn, markSummaries } from './summaries';

const SUNDAY = '2027-01-10';
const BED = { id: 'bed', repeat: 'daily', sharing: 'each', childIds: ['mia'], graduates: [] };
const STATUSES = {
  a: 'approved',
  m: 'missed',
  x: 'rejected',
  e: 'excused',
  r: 'reported',
  o: 'open',
  '.': 'void',
};

/** One letter a day, the last on Sunday, so that each seven from the end run Monday to Sunday. */
const played = (letters) =>
  markSummaries(
    'mia',
    [],
    [...letters].map((letter, index) => ({
      taskId: 'bed',
      childId: 'mia',
      date: addDays(SUNDAY, index + 1 - letters.length),
      status: STATUSES[letter],
    })),
  );

const habit = (letters, task = {}) => habitsOf('mia', [{ ...BED, ...task }], played(letters), SUNDAY)[0];

test('four weeks with one miss and one excused day are 26 of 27, and 12 in a row', () => {
  expect(habit('mmm' + 'aaaaaaaeaaaaaa' + 'amaaaaaaaaaaaa')).toMatchObject({
    recent: { done: 26, counted: 27 },
    streak: 12,
    standing: 'strong',
    findings: [],
  });
});

test("a waiting report and today's rejection count for nothing; an earlier rejection is a miss", () => {
  expect(habit('axarax')).toMatchObject({ recent: { done: 3, counted: 4 }, streak: 2 });
});

test.each([
  ['a'.repeat(16), 0.81],
  ['a'.repeat(30), 0.96],
  ['a'.repeat(30) + 'm', 0.86],
])('%s has strength %d', (letters, strength) => {
  expect(habitOn(played(letters), 'bed', SUNDAY).strength).toBeCloseTo(strength);
});

test.each([
  ['o', 'new'],
  ['mmm', 'new'],
  ['mmmm', 'needsHelp'],
  ['amam', 'needsHelp'],
  ['amama', 'growing'],
  ['a'.repeat(15), 'growing'],
  ['a'.repeat(16), 'strong'],
  ['a'.repeat(30) + 'm', 'strong'],
  ['m'.repeat(19) + 'a'.repeat(9), 'growing'],
])('%s is %s', (letters, standing) => {
  expect(habit(letters).standing).toBe(standing);
});

test.each([
  ['four missed Mondays', 'maaaa..'.repeat(4), ['monday']],
  ['only three Mondays', 'maaaa..'.repeat(3), []],
  ['three of eight Mondays', 'aaaaa..'.repeat(5) + 'maaaa..'.repeat(3), []],
  ['Mondays that have mended', 'maaaa..'.repeat(5) + 'aaaaa..'.repeat(3), []],
  ['excused Mondays', 'eaaaa..'.repeat(8), []],
  ['a task for Mondays alone', 'm......'.repeat(8), []],
  ['every day missed', 'm'.repeat(56), []],
  ['missed weekends', 'aaaaamm'.repeat(6), ['sunday', 'saturday']],
  ['a better fortnight', 'mmmmmmm' + 'a'.repeat(21), ['improving']],
  ['a worse fortnight', 'a'.repeat(21) + 'mmmmmmm', ['slipping']],
  ['too little to compare', 'mmmm' + 'a'.repeat(14), []],
])('findings for %s', (_, letters, findings) => {
  expect(habit(letters).findings).toEqual(findings);
});

test.each([
  ['ten full weeks', 'a'.repeat(70), true],
  ['a day short', 'a'.repeat(69), false],
  ['seven early misses', 'a' + 'm'.repeat(7) + 'a'.repeat(62), true],
  ['eight early misses', 'a' + 'm'.repeat(8) + 'a'.repeat(61), false],
  ['three recent misses', 'a'.repeat(67) + 'mmm', false],
  ['two weeks away', 'a'.repeat(14) + 'e'.repeat(14) + 'a'.repeat(42), true],
  ['three weeks away', 'a'.repeat(14) + 'e'.repeat(21) + 'a'.repeat(35), false],
  ['once a week', 'a......'.repeat(11), true],
])('graduation after %s', (_, letters, ready) => {
  expect(habit(letters).steady).toBe(ready);
  expect(readyToGraduate('mia', [BED], played(letters), SUNDAY)).toBe(ready ? BED : undefined);
});

test.each([{ repeat: 'once' }, { sharing: 'anyone' }, { childIds: ['sam'] }])('%o is no habit', (task) => {
  expect(habit('a'.repeat(70), task)).toBeUndefined();
  expect(readyToGraduate('mia', [{ ...BED, ...task }], played('a'.repeat(70)), SUNDAY)).toBeUndefined();
});

test('a graduation is not suggested twice, and can be undone whatever the task has become', () => {
  const graduates = ['mia'];
  expect(readyToGraduate('mia', [{ ...BED, graduates }], played('a'.repeat(70)), SUNDAY)).toBeUndefined();
  expect(habit('m', { graduates, sharing: 'anyone' }).graduated).toBe(true);
});

test("the trend follows the family's weeks, and stops at today", () => {
  const trend = weeklyTrend(played('aaaaamm' + 'aeaamaa'), { today: '2027-01-08', weekStart: 0 });
  expect(trend).toHaveLength(8);
  expect(trend.slice(-3)).toEqual([
    { from: '2026-12-20', approved: 0, scheduled: 0 },
    { from: '2026-12-27', approved: 5, scheduled: 6 },
    { from: '2027-01-03', approved: 3, scheduled: 5 },
  ]);
});
