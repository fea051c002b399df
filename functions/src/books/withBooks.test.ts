import { expect, test } from 'vitest';

import { addDays } from '@domain/days';

import { makeHome, MONDAY, reasonOf, TUESDAY } from '../../../test/support/books/home';
import { verdict } from '../../../test/support/books/plans';

/** What a command asks of storage. */
async function costOf(home, name, input) {
  const cost = { fetches: 0, reads: 0, writes: 0 };
  const counted =
    (fetch) =>
    async (...request) => {
      const docs = await fetch(...request);
      cost.fetches += 1;
      cost.reads += docs.length;
      return docs;
    };
  const watched = (transaction) => ({
    ...transaction,
    getMany: counted(transaction.getMany),
    list: counted(transaction.list),
    write(changes) {
      cost.writes += changes.writes.length + Number(Boolean(changes.family));
      transaction.write(changes);
    },
  });
  await home.run(name, input, {
    storage: (work) => home.transact((transaction) => work(watched(transaction))),
  });
  return cost;
}

test('a sync with nothing to close reads only the family and writes nothing', async () => {
  const { home } = await makeHome();
  expect(await costOf(home, 'sync', {})).toEqual({ fetches: 0, reads: 0, writes: 0 });
});

test('approving twenty reports takes no more fetches than approving one', async () => {
  const { home, mia, sam } = await makeHome();
  const decisions = [];
  for (let count = 0; count < 21; count++) {
    const task = await home.addTask([mia, sam], { sharing: count % 2 ? 'anyone' : 'each' });
    decisions.push(verdict(await home.report(task, mia), true));
  }
  const one = await costOf(home, 'decide', { decisions: decisions.slice(0, 1) });
  const twenty = await costOf(home, 'decide', { decisions: decisions.slice(1) });
  expect([one.fetches, twenty.fetches]).toEqual([4, 4]);
  expect(home.points(mia).balance).toBe(105);
});

test('a day costs an old family what it costs a young one', async () => {
  const { home, task, mia } = await makeHome();
  const costs = [];
  for (let day = 1; day <= 400; day++) {
    home.goTo(addDays(MONDAY, day));
    const sync = await costOf(home, 'sync', {});
    costs.push([
      sync,
      await costOf(home, 'decide', { decisions: [verdict(await home.report(task, mia), true)] }),
    ]);
  }
  expect(costs.at(-1)).toEqual(costs[2]);
});

test('nothing is written, not even upkeep, once the family has another owner', async () => {
  const { home, task, mia } = await makeHome();
  home.goTo(TUESDAY);
  const action = {
    id: crypto.randomUUID(),
    kind: 'report',
    taskId: task,
    childId: mia,
    date: TUESDAY,
    at: 0,
  };
  expect(await reasonOf(home.run('actOnTask', action, { uid: 'former owner' }))).toBe('noFamily');
  expect(home.all('occurrences')).toEqual([]);
});
