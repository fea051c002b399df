import { expect, test } from 'vitest';

import { makeHome, MONDAY, TUESDAY, WEDNESDAY } from '../../../../test/support/books/home';
import { verdict } from '../../../../test/support/books/plans';

test("Slow parent: Monday's report is still there on Wednesday and pays; Wednesday's own is open", async () => {
  const { home, task, mia } = await makeHome();
  const report = await home.report(task, mia);
  home.goTo(WEDNESDAY);
  await home.run('sync', {});
  expect(home.row(task, mia, MONDAY)).toEqual(report);

  await home.approve(report);
  expect(home.points(mia).balance).toBe(5);
  expect(home.row(task, mia).status).toBe('open');
});

test('Repricing: approved at 10 and edited to 1, the ledger and the calendar still say 10', async () => {
  const { home, task, mia } = await makeHome({ points: 10 });
  await home.complete(task, mia);
  await home.edit(task, { points: 1 });
  home.goTo(TUESDAY);
  await home.run('sync', {});
  expect(home.deltas()).toEqual([10]);
  expect(home.row(task, mia, MONDAY)).toMatchObject({ points: 10, pointsAwarded: 10 });
});

test("approval pays the task's points now, or the reported points once the task is deleted", async () => {
  const { home, task, mia, sam } = await makeHome({ sharing: 'each' });
  const reports = [await home.report(task, mia), await home.report(task, sam)];
  await home.edit(task, { points: 8 });
  await home.approve(reports[0]);
  await home.run('deleteTask', { id: task });
  await home.approve(reports[1]);
  expect(home.deltas()).toEqual([8, 5]);
});

test('approve, undo, approve pays once, and the first approval cannot land again', async () => {
  const { home, task, mia } = await makeHome();
  const report = await home.report(task, mia);
  await home.approve(report);
  await home.edit(task, { points: 7 });
  await home.undo(report);
  await home.undo(report);
  expect(await home.approve(report)).toEqual({ refused: [{ id: report.id, reason: 'changed' }] });

  await home.approve(home.row(task, mia));
  expect(home.all('ledger')).toMatchObject([
    { id: `${report.id}_2`, delta: 5, reason: 'task', revision: 2 },
    { id: `${report.id}_3`, delta: -5, reason: 'adjust', reverses: `${report.id}_2` },
    { id: `${report.id}_4`, delta: 7, reason: 'task' },
  ]);
});

test('a batch goes through around an item that changed, and an item named twice pays once', async () => {
  const { home, task, mia, sam } = await makeHome({ sharing: 'each' });
  const [mias, sams] = [await home.report(task, mia), await home.report(task, sam)];
  await home.reject(mias);
  const reply = await home.run('decide', { decisions: [mias, sams, sams].map((row) => verdict(row, true)) });
  expect(reply.refused).toEqual([{ id: mias.id, reason: 'changed' }]);
  expect(home.all('ledger')).toMatchObject([{ childId: sam, delta: 5 }]);
});

test('an approval cannot be undone once its points are held or spent', async () => {
  const { home, task, mia } = await makeHome();
  const report = await home.report(task, mia);
  await home.approve(report);
  await home.apply(await home.addReward(3), mia);
  expect(await home.undo(report)).toEqual({
    refused: [{ id: report.id, reason: 'notEnoughPoints', available: 2 }],
  });
});

test('an undone grant returns the points as held, and an undone decline holds them again', async () => {
  const { home, mia } = await makeHome();
  await home.adjust(mia, 12);
  const request = await home.apply(await home.addReward(10), mia);
  await home.approve(request, 'Enjoy!');
  expect(home.points(mia)).toEqual({ balance: 2, held: 0 });
  expect(home.moments('grant')).toMatchObject([{ note: 'Enjoy!', points: -10, keepsake: false }]);

  await home.undo(request);
  expect(home.points(mia)).toEqual({ balance: 12, held: 10 });
  const again = home.request(request.id);
  await home.reject(again, 'After dinner');
  expect(home.points(mia)).toEqual({ balance: 12, held: 0 });

  await home.undo(again);
  expect(home.points(mia)).toEqual({ balance: 12, held: 10 });
  expect(home.deltas()).toEqual([12, -10, 10]);
  expect(home.all('moments').map(({ kind }) => kind)).toEqual(['adjustment']);
});

test('an undone approval takes its praise back, and the praise before it shows again', async () => {
  const { home, task, mia } = await makeHome();
  await home.approve(await home.report(task, mia), 'So neat');
  home.goTo(TUESDAY);
  const mistaken = await home.report(task, mia);
  await home.approve(mistaken, 'Meant for Sam');
  expect(home.child(mia).lastPraise.note).toBe('Meant for Sam');

  await home.undo(mistaken);
  expect(home.child(mia).lastPraise.note).toBe('So neat');
  expect(home.all('moments')).toMatchObject([{ note: 'So neat' }]);
});

test('a batch is undone as one, with all of its praise', async () => {
  const { home, task, mia } = await makeHome();
  const reports = [await home.report(task, mia), await home.report(await home.addTask([mia]), mia)];
  await home.approve(reports[0], 'So neat');
  await home.approve(reports[1], 'So quick');

  expect(await home.undo(...reports)).toEqual({ refused: [] });
  expect(home.deltas()).toEqual([5, 5, -5, -5]);
  expect(home.child(mia).lastPraise).toBeNull();
});
