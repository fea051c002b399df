import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { addDays } from '@domain/days';

import { makeHome } from '../../../../test/support/books/home';
import { verdict } from '../../../../test/support/books/plans';

// Runs cross into February, so that they depend on what a summary carries.
const START = '2027-01-27';
const day = (number) => addDays(START, number - 1);
const milestones = (home) => home.moments('milestone').map((moment) => moment.streak);

/** A letter a day: `a` approved, `r` only reported, `m` missed. */
async function liveThrough(days) {
  const family = await makeHome({ today: START });
  const { home, task, mia } = family;
  for (const [index, letter] of [...days].entries()) {
    home.goTo(day(index + 1));
    if (letter === 'a') await home.complete(task, mia);
    if (letter === 'r') await home.report(task, mia);
  }
  return family;
}

test('each milestone comes once in a run, and again in a new run', async () => {
  expect(milestones((await liveThrough('a'.repeat(366))).home)).toEqual([7, 14, 30, 50, 100, 200, 365]);
  expect(milestones((await liveThrough('aaaaaaaamaaaaaaa')).home)).toEqual([7, 7]);
});

test('one batch of approvals, in any order, reaches the milestone once', async () => {
  const { home } = await liveThrough('rrrrrrrrr');
  await home.run('decide', {
    decisions: home
      .all('occurrences')
      .reverse()
      .map((row) => verdict(row, true)),
  });
  expect(milestones(home)).toEqual([7]);
});

test.each([
  ['aaaamaaaa', [7]],
  ['aaaamaaaaaaaa', [7]],
  ['aaaamaaaaaaaaa', [7, 14]],
])('filling the gap in %s gives the milestones %j, by a late report or a record', async (days, expected) => {
  const late = await liveThrough(days);
  await late.home.complete(late.task, late.mia, day(5));
  const recorded = await liveThrough(days);
  await recorded.home.record(recorded.home.row(recorded.task, recorded.mia, day(5)));
  expect([late.home, recorded.home].map(milestones)).toEqual([expected, expected]);
});

test('a milestone reached while a late report waits is not given again with its approval', async () => {
  const { home, task, mia } = await liveThrough('aaamaaa');
  const late = await home.report(task, mia, day(4));
  home.goTo(day(8));
  await home.complete(task, mia);
  await home.approve(late);
  expect(milestones(home)).toEqual([7]);
});

test('an undo withdraws the milestone it reached, and approving again never doubles one', async () => {
  const { home, task, mia } = await liveThrough('aaaaaaa');
  for (const [number, left] of [
    [7, []],
    [3, [7]],
  ]) {
    await home.undo({ ...home.row(task, mia, day(number)), revision: 1 });
    expect(milestones(home)).toEqual(left);
    await home.approve(home.row(task, mia, day(number)));
    expect(milestones(home)).toEqual([7]);
  }
});

test('once seen, words of praise are kept and other moments are removed', async () => {
  const { home, task, mia, sam } = await makeHome({ sharing: 'each' });
  await home.complete(task, mia);
  await home.complete(task, sam);
  await home.adjust(mia, 3);
  const praise = { id: randomUUID(), fields: { childId: mia, note: 'You kept at it', points: 0 } };
  await home.run('sendPraise', praise);

  await home.run('seeMoments', { childId: mia, ids: home.all('moments').map(({ id }) => id) });
  await home.run('sendPraise', praise);
  expect(home.all('moments')).toMatchObject([
    { childId: sam, seen: false },
    { childId: mia, note: 'You kept at it', seen: true },
  ]);
  expect(home.child(mia).lastPraise.note).toBe('You kept at it');
  expect(home.deltas()).toEqual([5, 5, 3]);
});
