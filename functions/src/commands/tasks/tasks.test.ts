import { expect, test } from 'vitest';

import { daysFrom } from '@domain/days';
import { childrenDue, nextDates } from '@domain/schedule';

import { FRIDAY, makeHome, MONDAY, reasonOf, TUESDAY, WEDNESDAY } from '../../../../test/support/books/home';
import { childFields, fieldsOf, rewardFields, taskFields } from '../../../../test/support/books/plans';

test('a form opened before midnight makes a task that starts today; a past one-off is refused', async () => {
  const { home, mia } = await makeHome();
  home.goTo(TUESDAY, 0);
  expect(home.task(await home.addTask([mia], { startDate: MONDAY }))).toMatchObject({
    startDate: TUESDAY,
    order: 1,
  });
  expect(await reasonOf(home.addTask([mia], { repeat: 'once', date: MONDAY }))).toBe('pastDay');
});

test('an edit, and a new first day of the week, leave turns and alternate weeks where they were', async () => {
  const { home, task } = await makeHome({
    sharing: 'turns',
    repeat: 'weekdays',
    weekdays: [0, 1, 3],
    interval: 2,
  });
  const rota = () =>
    nextDates(home.task(task), '2027-01-20', 6).map((day) => [day, childrenDue(home.task(task), day)]);
  const before = rota();
  home.goTo('2027-01-20');
  await home.run('setCalendar', { timeZone: 'America/New_York', weekStart: 0 });
  await home.edit(task, { title: 'Bins', points: 9 });
  expect(rota()).toEqual(before);
  expect(before[0][0]).toBe('2027-01-25');
});

test("an edit sent twice is fine, and one that would overwrite another parent's is refused", async () => {
  const { home, task } = await makeHome();
  const edit = (title) =>
    home.run('editTask', { id: task, revision: 1, fields: { ...fieldsOf(home.task(task)), title } });
  await edit('Tidy bed');
  await edit('Tidy bed');
  expect(await reasonOf(edit('Air bed'))).toBe('changed');
  expect(home.task(task)).toMatchObject({ title: 'Tidy bed', revision: 2 });
});

test('a past one-off can be renamed, and restored once it has a new date', async () => {
  const { home, task, mia } = await makeHome({ repeat: 'once', date: MONDAY });
  home.goTo(WEDNESDAY);
  const restore = () => home.onTask('archiveTask', task, { archived: false });
  expect(await reasonOf(restore())).toBe('pastDay');
  await home.edit(task, { title: 'Post the card' });
  expect(await reasonOf(home.edit(task, { date: TUESDAY }))).toBe('pastDay');

  await home.edit(task, { date: FRIDAY });
  await restore();
  expect([MONDAY, FRIDAY].map((day) => home.row(task, mia, day).status)).toEqual(['missed', 'open']);
});

test("a handover moves one day's turn and no other, unless the chore is done", async () => {
  const { home, task, mia, sam } = await makeHome({ sharing: 'turns' });
  const handOver = (date) => home.onTask('handOverTurn', task, { date, childId: sam });
  await handOver(WEDNESDAY);
  expect(daysFrom(MONDAY, FRIDAY).flatMap((day) => childrenDue(home.task(task), day))).toEqual([
    mia,
    sam,
    sam,
    sam,
    mia,
  ]);

  await home.report(task, mia);
  expect(await reasonOf(handOver(MONDAY))).toBe('taken');
  home.goTo(TUESDAY);
  expect(await reasonOf(handOver(MONDAY))).toBe('pastDay');
});

test('a graduate does the task without points and keeps a keepsake, until it is undone', async () => {
  const { home, task, mia, sam } = await makeHome({ sharing: 'each' });
  await home.onTask('graduate', task, { childId: mia, graduated: true });
  for (const child of [mia, sam]) await home.complete(task, child);
  expect(home.all('ledger')).toMatchObject([{ childId: sam, delta: 5 }]);
  expect(home.habit(task, mia).streak).toBe(1);
  expect(home.moments('graduation')).toMatchObject([{ childId: mia, title: 'Make bed', keepsake: true }]);

  await home.onTask('graduate', task, { childId: mia, graduated: false });
  expect(home.moments('graduation')).toEqual([]);
  expect(home.row(task, mia, TUESDAY).points).toBe(5);
});

test('a new order moves no revision', async () => {
  const { home, task, mia } = await makeHome();
  const ids = [await home.addTask([mia]), task];
  await home.run('orderTasks', { ids });
  expect(ids.map(home.task)).toMatchObject([
    { order: 0, revision: 1 },
    { order: 1, revision: 1 },
  ]);
});

test('a creation delivered again after the deletion brings nothing back', async () => {
  const { home, task, mia, sam } = await makeHome();
  const reward = await home.addReward(10);
  await home.run('deleteTask', { id: task });
  await home.run('deleteReward', { id: reward });
  await home.run('deleteChild', { id: sam });

  await home.run('addChild', { id: sam, fields: childFields('Sam') });
  await home.run('addToPlan', {
    tasks: [{ id: task, fields: taskFields([mia]) }],
    rewards: [{ id: reward, fields: rewardFields(10) }],
  });
  expect(['children', 'tasks', 'rewards'].flatMap((shelf) => home.all(shelf))).toMatchObject([{ id: mia }]);
});
