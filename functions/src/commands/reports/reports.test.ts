import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { makeHome, MONDAY, reasonOf, TUESDAY, WEDNESDAY } from '../../../../test/support/books/home';

test('Offline at midnight: a report delivered after the sync makes Monday reported, once', async () => {
  const { home, task, mia } = await makeHome({ trusted: true });
  home.now = Date.parse('2027-01-12T00:05-05:00');
  await home.run('sync', {});
  expect(home.row(task, mia, MONDAY).status).toBe('missed');

  const id = randomUUID();
  await home.report(task, mia, MONDAY, id);
  await home.report(task, mia, MONDAY, id);
  expect(home.all('occurrences')).toMatchObject([
    { date: MONDAY, status: 'reported', late: true, revision: 1 },
  ]);
  expect(home.deltas()).toEqual([]);
});

test('a report delivered again after its undo stays undone', async () => {
  const { home, task, mia } = await makeHome();
  const id = randomUUID();
  await home.report(task, mia, MONDAY, id);
  await home.act('undo', task, mia);
  expect((await home.report(task, mia, MONDAY, id)).status).toBe('open');
});

test("an undone report is worth the task's points as they are now", async () => {
  const { home, task, mia } = await makeHome();
  await home.report(task, mia);
  await home.edit(task, { points: 9 });
  expect(await home.act('undo', task, mia)).toMatchObject({ status: 'open', points: 9 });
});

test('parents are told once of a report that waits, and a fast clock cannot date it ahead', async () => {
  const { home, task, mia } = await makeHome();
  const trusted = await home.addTask([mia], { trusted: true });
  const announce = vi.fn();
  const action = { id: randomUUID(), kind: 'report', childId: mia, date: MONDAY, at: home.now + 5000 };
  for (const taskId of [task, task, trusted])
    await home.run('actOnTask', { ...action, taskId }, { announce });
  expect(announce.mock.calls).toEqual([['report']]);
  expect(home.row(task, mia).reportedAt).toBe(home.now);
});

test('a trusted task pays at once, but not after a parent has said no', async () => {
  const { home, task, mia } = await makeHome({ trusted: true });
  const paid = await home.report(task, mia);
  expect(paid).toMatchObject({ status: 'approved', pointsAwarded: 5, revision: 1 });
  expect(await reasonOf(home.act('undo', task, mia))).toBe('alreadyDecided');

  await home.run('undoDecisions', { items: [{ kind: 'task', id: paid.id, revision: 1 }] });
  await home.reject(home.row(task, mia), 'The pillow is on the floor');
  expect(await reasonOf(home.report(task, mia))).toBe('alreadyDecided');
  expect(await home.act('retry', task, mia)).toMatchObject({ status: 'open', praise: null });
  expect((await home.report(task, mia)).status).toBe('reported');
  expect(home.deltas()).toEqual([5, -5]);
});

test('a report on a task that moved meanwhile needs a parent; one never due is refused', async () => {
  const { home, task, mia, sam } = await makeHome({ trusted: true });
  expect(await reasonOf(home.report(task, sam))).toBe('notDue');
  await home.edit(task, { childIds: [sam] });
  expect(await home.report(task, mia)).toMatchObject({ status: 'reported', late: true });
  expect(await reasonOf(home.report(task, mia, '2027-01-10'))).toBe('notDue');
  await home.run('deleteTask', { id: task });
  expect(await reasonOf(home.report(task, sam))).toBe('taskGone');
});

test('a chore for anyone goes to the first report, and is freed by an undo or a rejection', async () => {
  const { home, task, mia, sam } = await makeHome({ sharing: 'anyone' });
  await home.report(task, mia);
  expect(await reasonOf(home.report(task, sam))).toBe('taken');
  expect(await reasonOf(home.record(home.row(task, sam)))).toBe('taken');

  await home.act('undo', task, mia);
  const sams = await home.report(task, sam);
  await home.reject(sams);
  await home.complete(task, mia);
  expect(await reasonOf(home.undo(sams))).toBe('taken');
  expect(home.deltas()).toEqual([5]);
});

test('a chore for anyone that nobody did marks nobody missed', async () => {
  const { home } = await makeHome({ sharing: 'anyone' });
  home.goTo(WEDNESDAY);
  await home.run('sync', {});
  expect(home.all('occurrences')).toEqual([]);
});

test('a parent records a forgotten task, and undoing that leaves it missed again', async () => {
  const { home, task, mia, sam } = await makeHome();
  home.goTo(TUESDAY);
  const recorded = await home.record(home.row(task, mia, MONDAY));
  expect(home.row(task, mia, MONDAY)).toMatchObject({ status: 'approved', pointsAwarded: 5 });

  await home.run('undoDecisions', { items: [recorded] });
  expect(home.row(task, mia, MONDAY).status).toBe('missed');
  expect(home.deltas()).toEqual([5, -5]);
  expect(await reasonOf(home.record(home.row(task, mia, WEDNESDAY)))).toBe('futureDay');
  expect(await reasonOf(home.record(home.row(task, sam)))).toBe('notDue');
});
