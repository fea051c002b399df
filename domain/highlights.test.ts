import { expect, test } from 'vitest';
import { addDays } from './days';
import { highlightOf } from './highlights';
import { markSummaries } from './summaries';

const TODAY = '2027-02-02';
const STATUSES = {
  a: 'approved',
  m: 'missed',
  x: 'rejected',
  r: 'reported',
  e: 'excused',
  o: 'open',
  '.': 'void',
};

/** Each line is one task's days, ending today. */
function said(lines, lastPraise = null) {
  const tasks = lines.map((_, index) => ({ id: `task${index}`, childIds: ['mia'] }));
  const rows = lines.flatMap((line, index) =>
    [...line].reverse().map((letter, back) => ({
      taskId: tasks[index].id,
      childId: 'mia',
      date: addDays(TODAY, -back),
      status: STATUSES[letter],
    })),
  );
  const summaries = new Map([['mia', markSummaries('mia', [], rows)]]);
  const found = highlightOf({
    children: [{ id: 'mia', lastPraise }],
    tasks,
    summaries,
    today: TODAY,
    timeZone: 'UTC',
  });
  return found && `${found.kind} ${found.count}`;
}

test.each([
  ['a return after two misses', ['amma'], 'comeback 2'],
  ['misses counted in scheduled days only', ['am.me.mao'], 'comeback 3'],
  ['a run across two months', ['aamaaaa'], 'bestRun 4'],
  ['a run without the report that still waits', ['aaar'], 'bestRun 3'],
  ['a day with everything approved', ['a', 'a'], 'perfectToday 2'],
  ['yesterday, while today is open', ['ao', 'ao'], 'perfectYesterday 2'],
  ['a comeback before anything else', ['aaaaa', 'amma'], 'comeback 2'],
])('says %s', (_, lines, expected) => {
  expect(said(lines)).toBe(expected);
});

test.each([
  ['no history', []],
  ['one miss', ['ama']],
  ['a task never done before', ['mmma']],
  ['a return that nobody has approved', ['ammr']],
  ['rejections, which are no misses', ['axxa']],
  ['a run shorter than an earlier one', ['aaaamaaa']],
  ['a run whose latest try was rejected', ['aaaax']],
  ['old news', ['aaaa..']],
  ['a day with a report still waiting', ['a', 'a', 'r']],
  ['a day with a task excused', ['a', 'a', 'e']],
  ['a day of one task', ['a']],
])('says nothing of %s', (_, lines) => {
  expect(said(lines)).toBeUndefined();
});

test('is not repeated once praise has been sent on its own', () => {
  const createdAt = Date.parse(`${TODAY}T08:00Z`);
  expect(said(['aaa'], { title: null, createdAt })).toBeUndefined();
  expect(said(['aaa'], { title: 'Make bed', createdAt })).toBe('bestRun 3');
  expect(said(['aaa'], { title: null, createdAt: Date.parse('2027-02-01T08:00Z') })).toBe('bestRun 3');
});
