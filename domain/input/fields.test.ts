import { expect, test } from 'vitest';

import { rewardFields as reward, taskFields as task } from '../../test/support/books/plans';
import * as field from './fields';
import { pauseFields, rewardFields, taskFields } from './forms';
import { readProblem } from './problems';

const CHILD = '3f2b8c1e-5a4d-4e6f-8a7b-9c0d1e2f3a4b';
const fields = { ...field, title: field.text(40), cost: field.wholeNumber(1, 10_000) };

const problemsOf = (schema, typed) =>
  schema
    .safeParse(typed)
    .error?.issues.map(({ path, message }) => ({ at: path.join('.'), ...readProblem(message) }));

test.each([
  ['cost', ' 25 ', 25],
  ['cost', '１０', 10],
  ['cost', '1\u202f000', 1000],
  ['cost', '٢٥', 25],
  ['cost', '007', 7],
  ['pin', '１２ ３４', '1234'],
  ['pin', '۰۱۲۳', '0123'],
  ['mailedCode', '\u200e123–456\n', '123456'],
  ['transferCode', 'abcd-ｅｆ23 ', 'ABCDEF23'],
  ['email', ' Anna.O’Neill@Example.COM ', "anna.o'neill@example.com"],
  ['email', 'ａｎｎａ＠example．com', 'anna@example.com'],
  ['confirmation', 'Delete ', 'DELETE'],
  ['title', '\u3000はると ', 'はると'],
  ['title', '=1+1 <b>', '=1+1 <b>'],
  ['note', ' \u200b ', null],
])('%s typed as %j is %j, also when read again', (name, typed, clean) => {
  expect(fields[name].parse(typed)).toBe(clean);
  expect(fields[name].parse(clean)).toBe(clean);
});

test.each([
  ['title', '  \u200b', 'required'],
  ['title', 'a'.repeat(41), 'tooLong'],
  ['title', `e${'\u0301'.repeat(900)}`, 'tooLong'],
  ['title', 'Bed \ud83d', 'brokenText'],
  ['cost', '', 'wholeNumber'],
  ['cost', '1e3', 'wholeNumber'],
  ['cost', '5²', 'wholeNumber'],
  ['cost', '1,5', 'wholeNumber'],
  ['pin', '123', 'digits'],
  ['email', 'anna@example', 'email'],
  ['email', 'anna@example.com, ben@example.com', 'email'],
  ['day', '2027-02-29', 'day'],
  ['time', '24:00', 'time'],
])('%s, bad input %#, names its problem', (name, typed, kind) => {
  expect(problemsOf(fields[name], typed)[0].kind).toBe(kind);
});

test.each([-1, 0, 1.5, 10_001, '-1', '0', '1.5', '10,001'])(
  'Bad numbers: the form refuses a cost of %j',
  (cost) => {
    expect(problemsOf(rewardFields, reward(cost))).toEqual([
      { at: 'cost', kind: 'wholeNumber', min: 1, max: 10_000 },
    ]);
  },
);

test('Names: 39 letters and one joined family emoji fit in a title, and one more letter does not', () => {
  const title = `${'a'.repeat(39)}👨‍👩‍👧‍👦`;
  expect(taskFields.parse(task([CHILD], { title })).title).toBe(title);
  expect(problemsOf(taskFields, task([CHILD], { title: `a${title}` }))).toEqual([
    { at: 'title', kind: 'tooLong', max: 40 },
  ]);
});

test('a task form shows all its problems at once, each beside its field', () => {
  const entered = task([], { title: '', points: 'x', repeat: 'weekdays', endDate: '2026-12-31' });
  expect(problemsOf(taskFields, entered).map(({ at, kind }) => `${at}: ${kind}`)).toEqual([
    'title: required',
    'points: wholeNumber',
    'childIds: chooseChild',
    'weekdays: chooseWeekday',
    'endDate: endBeforeStart',
  ]);
});

test('an end date left over from another kind of repeat does not block a one-off', () => {
  const entered = task([CHILD], { repeat: 'once', date: '2027-01-11', endDate: '2026-12-31' });
  expect(taskFields.safeParse(entered).success).toBe(true);
});

test('a pause runs forwards, for at most 366 days', () => {
  const kindFor = (to) => problemsOf(pauseFields, { childId: null, from: '2027-01-02', to })?.[0].kind;
  expect(['2027-01-01', '2028-01-02', '2028-01-03'].map(kindFor)).toEqual([
    'endBeforeStart',
    undefined,
    'tooManyDays',
  ]);
});
