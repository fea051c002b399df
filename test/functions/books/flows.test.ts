import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { seedFamily } from '../../../dev/sample/seed';
import { childFields, keyOf, refOf, rewardFields, taskFields, verdict } from '../../support/books/plans';
import { uniqueAddress } from '../../support/inbox';
import { FAMILY_PIN, signIn } from '../support/household';
import { createServer } from '../support/server';
import { snapshotOf } from '../support/snapshot';
import { openBooks, TODAY } from './openBooks';

const many = (length, fields) => Array.from({ length }, () => ({ id: randomUUID(), fields }));

test('a report becomes points, and the points become a reward', async () => {
  const { parent, mia, all, report, application, pointsOf } = await openBooks();
  const reported = await report(mia);
  await parent.run('decide', { decisions: [verdict(reported, true, 'Wrong child')] });
  await parent.run('undoDecisions', { items: [{ ...refOf(reported), revision: 2 }] });
  await parent.run('decide', { decisions: [verdict({ ...reported, revision: 3 }, true, 'So neat')] });
  expect(await all('moments')).toMatchObject([{ kind: 'approval', note: 'So neat', points: 5 }]);

  const request = application(mia);
  await parent.run('applyForReward', request);
  expect(await pointsOf(mia)).toEqual({ balance: 5, held: 5 });
  await parent.run('decide', { decisions: [verdict({ id: request.id, revision: 1 }, true)] });
  expect(await pointsOf(mia)).toEqual({ balance: 0, held: 0 });
});

test('days close across a month, and corrections flow into the next summary', async () => {
  const { server, parent, mia, task, all } = await openBooks();
  server.setTime('2027-02-03T12:00-05:00');
  await parent.unlock();
  await parent.run('addPause', {
    id: randomUUID(),
    fields: { childId: mia, from: '2027-01-30', to: '2027-02-01' },
  });
  for (let day = 23; day <= 29; day++) {
    await parent.run('recordTask', {
      taskId: task,
      childId: mia,
      date: `2027-01-${day}`,
      revision: 0,
      note: null,
    });
  }

  const [january, february] = (await all('summaries')).filter(({ childId }) => childId === mia);
  expect(january.marks[task]).toBe('..........mmmmmmmmmmmmaaaaaaaee');
  expect(february.marks[task]).toBe('em'.padEnd(28, '.'));
  expect(february.carried[task]).toMatchObject({ streak: 7, done: 7 });
  expect((await all('moments')).filter(({ keepsake }) => keepsake)).toMatchObject([{ streak: 7 }]);
});

test("a child's device acts for that child alone, until it is unlocked or the child is deleted", async () => {
  const { server, parent, mia, sam, all, action, application, give } = await openBooks();
  const tablet = await signIn(server, parent.email);
  await parent.run('setDeviceRole', {
    deviceId: tablet.deviceId,
    role: 'child',
    childId: mia,
    pin: FAMILY_PIN,
  });
  await give(sam, 10);
  const sams = application(sam);
  await parent.run('applyForReward', sams);

  expect([
    await tablet.refusal('actOnTask', action(sam)),
    await tablet.refusal('applyForReward', application(sam)),
    await tablet.refusal('cancelRequest', { id: sams.id, revision: 1 }),
    await tablet.refusal('seeMoments', { childId: sam, ids: [] }),
  ]).toEqual(Array(4).fill('notYourDevice'));
  await tablet.run('actOnTask', action(mia));
  await tablet.unlock();
  await tablet.run('actOnTask', action(sam));

  await parent.run('deleteChild', { id: mia });
  expect(await tablet.record()).toMatchObject({ role: 'shared', childId: null });
  expect([...(await all('occurrences')), ...(await all('summaries'))].map((doc) => doc.childId)).toEqual([
    sam,
    sam,
  ]);
});

test("another family's ids change nothing in either family", async () => {
  const [own, other] = await Promise.all([openBooks(), openBooks({ sharing: 'turns' })]);
  const { mia, task, reward } = other;
  const row = await other.report(mia);
  await other.give(mia, 10);
  const request = other.application(mia);
  await other.parent.run('applyForReward', request);
  const both = () =>
    Promise.all([own, other].map(({ server, parent }) => snapshotOf(server.db.doc(parent.path))));
  const before = await both();

  const id = randomUUID();
  const [moment] = await other.all('moments');
  const theirTask = { id: task, revision: 1 };
  // prettier-ignore
  for (const [name, input, refusal] of [
    ['actOnTask', other.action(own.mia), 'taskGone'],
    ['actOnTask', own.action(mia), 'childGone'],
    ['applyForReward', other.application(own.mia), 'rewardGone'],
    ['cancelRequest', { id: request.id, revision: 1 }, 'changed'],
    ['seeMoments', { childId: mia, ids: [id] }, 'childGone'],
    ['seeMoments', { childId: own.mia, ids: [moment.id] }, 'changed'],
    ['recordTask', { ...keyOf(row), revision: 1, note: null }, 'childGone'],
    ['excuse', { ...keyOf(row), revision: 1, excused: true }, 'childGone'],
    ['adjustPoints', { id, fields: { childId: mia, direction: 'take', points: 1, note: 'No' } }, 'childGone'],
    ['sendPraise', { id, fields: { childId: mia, points: 1, note: 'No' } }, 'childGone'],
    ['addPause', { id, fields: { childId: mia, from: TODAY, to: TODAY } }, 'childGone'],
    ['addToPlan', { tasks: many(1, taskFields([mia])), rewards: [] }, 'childGone'],
    ['addToPlan', { tasks: [], rewards: many(1, rewardFields(5, { childIds: [mia] })) }, 'childGone'],
    ['editTask', { ...theirTask, fields: taskFields([own.mia]) }, 'taskGone'],
    ['editTask', { id: own.task, revision: 1, fields: taskFields([mia]) }, 'childGone'],
    ['archiveTask', { ...theirTask, archived: true }, 'taskGone'],
    ['handOverTurn', { ...theirTask, date: TODAY, childId: own.mia }, 'taskGone'],
    ['graduate', { ...theirTask, childId: mia, graduated: true }, 'taskGone'],
    ['deleteTask', { id: task }, 'taskGone'],
    ['deleteReward', { id: reward }, 'rewardGone'],
    ['deleteChild', { id: mia }, 'childGone'],
    ['orderTasks', { ids: [task, own.task] }, 'taskGone'],
    ['endPause', { id, keepPast: false }, 'changed'],
  ]) {
    expect(await own.parent.refusal(name, input), name).toBe(refusal);
  }
  const { refused } = await own.parent.run('decide', { decisions: [verdict(row, true)] });
  expect(refused).toEqual([{ id: row.id, reason: 'changed' }]);
  expect(await own.parent.run('undoDecisions', { items: [refOf(row)] })).toEqual({ refused });
  expect(await both()).toEqual(before);
});

test('a family holds 12 children, 300 running tasks and 100 rewards, and is told so past that', async () => {
  const { parent, mia, task } = await openBooks();
  const refusedFor = async (name, input) => (await parent.send(name, input)).refused;
  const plan = (tasks, rewards) => ({
    tasks: many(tasks, taskFields([mia])),
    rewards: many(rewards, rewardFields(5)),
  });

  const [thirteenth, ...ten] = many(11, childFields('Kim'));
  for (const child of ten) await parent.run('addChild', child);
  expect(await refusedFor('addChild', thirteenth)).toEqual({ reason: 'tooManyChildren', limit: 12 });
  expect(await refusedFor('addChild', ten[9])).toBeUndefined();

  await parent.run('addToPlan', plan(200, 99));
  await parent.run('addToPlan', plan(99, 0));
  expect(await refusedFor('addToPlan', plan(1, 0))).toEqual({ reason: 'tooManyTasks', limit: 300 });
  expect(await refusedFor('addToPlan', plan(0, 1))).toEqual({ reason: 'tooManyRewards', limit: 100 });

  await parent.run('archiveTask', { id: task, revision: 1, archived: true });
  await parent.run('addToPlan', plan(1, 0));
  expect(await parent.refusal('archiveTask', { id: task, revision: 2, archived: false })).toBe(
    'tooManyTasks',
  );
});

test('Bad numbers: the backend refuses costs of -1, 0, 1.5 and 10,001', async () => {
  const { parent, all } = await openBooks();
  for (const cost of [-1, 0, 1.5, 10_001]) {
    expect(await parent.refusal('addToPlan', { tasks: [], rewards: many(1, rewardFields(cost)) })).toBe(
      'badInput',
    );
  }
  expect(await all('rewards')).toHaveLength(1);
});

test('a seeded family opens to its address and PIN, and its waiting reports can be approved', async () => {
  const email = uniqueAddress();
  const { pin, home } = await seedFamily({ email });
  const parent = await signIn(createServer(), email);
  await parent.unlock(pin);
  const waiting = home.all('occurrences').filter(({ status }) => status === 'reported');
  expect(waiting).not.toEqual([]);
  expect(await parent.run('decide', { decisions: waiting.map((row) => verdict(row, true)) })).toEqual({
    refused: [],
  });
});
