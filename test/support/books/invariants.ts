import { expect } from 'vitest';

import { reckonDay } from '@domain/occurrences';
import { habitOn, statusOn } from '@domain/summaries';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export function expectPointsToAddUp({ children, ledger, requests }) {
  for (const { id, pointsBalance, heldPoints } of children) {
    const pending = requests.filter(({ childId, status }) => childId === id && status === 'pending');
    expect(pointsBalance).toBe(sum(ledger.filter(({ childId }) => childId === id).map(({ delta }) => delta)));
    expect(heldPoints).toBe(sum(pending.map(({ cost }) => cost)));
    expect(heldPoints).toBeLessThanOrEqual(pointsBalance);
  }
  expect(ledger.filter(({ delta }) => delta === 0)).toEqual([]);
}

function expectEachItemPaidOnce({ ledger, occurrences, requests }) {
  const paid = new Map();
  for (const { refId, delta } of ledger) paid.set(refId, (paid.get(refId) ?? 0) + delta);
  const owed = (item) => ({ approved: item.pointsAwarded, granted: -item.cost })[item.status] ?? 0;
  expect([...occurrences, ...requests].filter((item) => (paid.get(item.id) ?? 0) !== owed(item))).toEqual([]);
}

const monthNumber = (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
const isForgotten = (lastDay, day) => monthNumber(day) - monthNumber(lastDay) > 6;

/** One child's habit from the rows of one task, oldest first, worked out without the summaries' code. */
function recount(rows) {
  const fresh = rows.findLastIndex((row, index) => index > 0 && isForgotten(rows[index - 1].date, row.date));
  const results = rows
    .slice(Math.max(fresh, 0))
    .flatMap(({ status }) => ({ approved: 1, missed: 0, rejected: 0 })[status] ?? []);
  const runs = results
    .join('')
    .split('0')
    .map((run) => run.length);
  const strength = results.reduce((before, result) => 0.9 * before + 0.1 * result, 0);
  return {
    streak: runs.at(-1),
    best: Math.max(...runs),
    done: sum(results),
    strength: expect.closeTo(strength, 2),
  };
}

function expectSummariesToMatch(summaries, rows, today) {
  const marks = summaries.flatMap((summary) => Object.values(summary.marks)).join('');
  expect(marks.replaceAll('.', '')).toHaveLength(rows.length);
  expect(rows.filter((row) => statusOn(summaries, row.taskId, row.date) !== row.status)).toEqual([]);

  for (const taskId of new Set(rows.map((row) => row.taskId))) {
    const own = rows.filter((row) => row.taskId === taskId);
    for (const { month, carried } of summaries) {
      const earlier = own.filter((row) => row.date < month);
      const last = earlier.at(-1)?.date;
      const isCarried = last && !isForgotten(last, month);
      expect(carried[taskId]).toEqual(
        isCarried ? { ...recount(earlier), month: last.slice(0, 7) } : undefined,
      );
    }
    const counted = own.filter(
      ({ date, status }) => date < today || (date === today && status !== 'rejected'),
    );
    if (counted.length > 0 && !isForgotten(counted.at(-1).date, today)) {
      expect(habitOn(summaries, taskId, today)).toEqual(recount(counted));
    }
  }
}

/** Everything that must hold of a family in memory after any command. */
export function expectSoundBooks(home) {
  const [children, ledger, requests, moments, tasks, summaries, occurrences] = [
    'children',
    'ledger',
    'requests',
    'moments',
    'tasks',
    'summaries',
    'occurrences',
  ].map((from) => home.list({ from }));
  const { calendar } = home;

  expectPointsToAddUp({ children, ledger, requests });
  expectEachItemPaidOnce({ ledger, occurrences, requests });

  const childIds = children.map(({ id }) => id);
  const named = [
    ...[...ledger, ...requests, ...moments, ...summaries, ...occurrences, ...calendar.pauses].map(
      (doc) => doc.childId,
    ),
    ...tasks.flatMap((task) => [...task.childIds, ...task.graduates, ...Object.values(task.handovers)]),
    ...home.all('rewards').flatMap((reward) => reward.childIds),
  ];
  expect(named.filter((id) => id !== null && !childIds.includes(id))).toEqual([]);

  const unclosed = occurrences.filter((row) => row.date >= calendar.today);
  const shown = unclosed.map(({ id, date }) =>
    reckonDay(date, tasks, unclosed, calendar).find((row) => row.id === id),
  );
  expect(unclosed.map((row) => row.status)).toEqual(shown.map((row) => row.status));

  for (const { id, lastPraise } of children) {
    const own = (docs) => docs.filter((doc) => doc.childId === id && doc.status !== 'void');
    expectSummariesToMatch(own(summaries), own(occurrences), calendar.today);
    const praise = own(moments).filter(({ kind, note }) => note && ['approval', 'praise'].includes(kind));
    expect(lastPraise?.createdAt ?? 0).toBe(Math.max(0, ...praise.map((moment) => moment.createdAt)));
  }
}
