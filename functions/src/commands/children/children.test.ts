import { expect, test } from 'vitest';

import { makeHome, MONDAY, TUESDAY } from '../../../../test/support/books/home';

test("Deletion: when one of two children is deleted, the other keeps the task, today's card and history", async () => {
  const { home, task, mia, sam } = await makeHome({ sharing: 'each' });
  for (const child of [mia, sam]) await home.complete(task, child);
  home.goTo(TUESDAY);
  await home.run('deleteChild', { id: sam });

  expect(home.task(task).childIds).toEqual([mia]);
  expect([MONDAY, TUESDAY].map((day) => home.row(task, mia, day).status)).toEqual(['approved', 'open']);
  expect(home.all('ledger')).toMatchObject([{ childId: mia, delta: 5 }]);
});

test('of a deleted child only the bare id is kept, and their own reward is offered to nobody', async () => {
  const { home, task, mia, sam } = await makeHome({ sharing: 'turns' });
  const own = await home.addTask([sam]);
  await home.complete(own, sam);
  await home.apply(await home.addReward(5, { childIds: [sam] }), sam);
  await home.addReward(5, { childIds: [mia, sam] });
  await home.onTask('handOverTurn', task, { date: MONDAY, childId: sam });
  await home.onTask('graduate', task, { childId: sam, graduated: true });
  await home.pause(sam, TUESDAY, TUESDAY);

  await home.run('deleteChild', { id: sam });
  const mentions = [...home.everything(), home.family].filter((found) => JSON.stringify(found).includes(sam));
  expect(mentions).toEqual([{ shelf: 'tombstones', doc: { id: sam, deletedAt: home.now } }]);
  expect(home.task(own)).toBeUndefined();
  expect(home.all('rewards')).toMatchObject([{ active: false }, { active: true, childIds: [mia] }]);
});

test("Names: Zoë, Zoe, D'Arcy and はると are four working profiles, and the longest title fits", async () => {
  const { home } = await makeHome();
  const title = `${'a'.repeat(39)}👨‍👩‍👧‍👦`;
  for (const name of ['Zoë', 'Zoe', "D'Arcy", 'はると']) {
    const child = await home.addChild(name);
    await home.complete(await home.addTask([child], { title }), child);
    expect(home.child(child)).toMatchObject({ name, pointsBalance: 5 });
  }
  expect(home.all('ledger').map((entry) => entry.title)).toEqual(Array(4).fill(title));
});
