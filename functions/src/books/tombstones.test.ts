import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { makeHome, MONDAY, reasonOf } from '../../../test/support/books/home';

test('a deletion may be repeated, and one of something the family never had is refused', async () => {
  const { home, task, sam } = await makeHome();
  for (const [name, input, refusal] of [
    ['deleteTask', { id: task }, 'taskGone'],
    ['deleteChild', { id: sam }, 'childGone'],
    ['deleteReward', { id: await home.addReward(10) }, 'rewardGone'],
    ['endPause', { id: await home.pause(null, MONDAY, MONDAY), keepPast: false }, 'changed'],
  ]) {
    await home.run(name, input);
    expect(await reasonOf(home.run(name, input)), name).toBeUndefined();
    expect(await reasonOf(home.run(name, { ...input, id: randomUUID() })), name).toBe(refusal);
  }
});

test('a new order may name a task deleted meanwhile, but not one the family never had', async () => {
  const { home, task, mia } = await makeHome();
  const [second, deleted] = [await home.addTask([mia]), await home.addTask([mia])];
  await home.run('deleteTask', { id: deleted });

  expect(await reasonOf(home.run('orderTasks', { ids: [second, randomUUID(), task] }))).toBe('taskGone');
  expect(home.task(task).order).toBe(0);
  await home.run('orderTasks', { ids: [second, deleted, task] });
  expect(home.task(task).order).toBe(1);
});

test.each([
  ['anyone', 'taken'],
  ['each', undefined],
])('a deleted chore for %s keeps its rule when a rejection is undone', async (sharing, refusal) => {
  const { home, task, mia, sam } = await makeHome({ sharing });
  const report = await home.report(task, mia);
  await home.reject(report);
  await home.complete(task, sam);
  await home.run('deleteTask', { id: task });

  expect(await reasonOf(home.undo(report))).toBe(refusal);
});
