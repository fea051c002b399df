import { expect, test } from 'vitest';

import { obstacleToApplying } from '@domain/rewards';

import { makeHome, reasonOf, refusalOf, TUESDAY } from '../../../../test/support/books/home';

test('Overspending: of four applications at 100 on 300 the fourth is refused; 100 is left, none held', async () => {
  const { home, mia } = await makeHome();
  await home.adjust(mia, 300);
  const reward = await home.addReward(100);
  const requests = [
    await home.apply(reward, mia),
    await home.apply(reward, mia),
    await home.apply(reward, mia),
  ];
  expect(await refusalOf(home.apply(reward, mia))).toEqual({ reason: 'notEnoughPoints', available: 0 });

  await home.approve(requests[0]);
  await home.approve(requests[1]);
  await home.reject(requests[2]);
  expect(home.points(mia)).toEqual({ balance: 100, held: 0 });
});

test('Held points: with 30 and 10 held, a reward of 20 is enabled and one of 21 is not', async () => {
  const { home, mia } = await makeHome();
  await home.adjust(mia, 30);
  await home.apply(await home.addReward(10), mia);
  const [twenty, twentyOne] = [await home.addReward(20), await home.addReward(21)];
  const obstacle = (id) =>
    obstacleToApplying(home.shelf('rewards').get(id), home.child(mia), [], home.calendar);

  expect([twenty, twentyOne].map(obstacle)).toEqual([null, 'notEnoughPoints']);
  expect(await reasonOf(home.apply(twentyOne, mia))).toBe('notEnoughPoints');
  expect(await reasonOf(home.adjust(mia, -21))).toBe('notEnoughPoints');
  expect((await home.apply(twenty, mia)).status).toBe('pending');
});

test('Deletion: deleting a reward declines its request and makes the 25 held points available', async () => {
  const { home, mia } = await makeHome();
  await home.adjust(mia, 25);
  const reward = await home.addReward(25);
  home.shelf('children').set(mia, { ...home.child(mia), goalRewardId: reward });
  const { id } = await home.apply(reward, mia);

  await home.run('deleteReward', { id: reward });
  expect(home.request(id).status).toBe('declined');
  expect(home.child(mia)).toMatchObject({ pointsBalance: 25, heldPoints: 0, goalRewardId: null });
  expect(await reasonOf(home.undo({ id, revision: 1 }))).toBe('rewardGone');
});

test('a limit counts pending and granted requests, for each child, until the day or week turns', async () => {
  const { home, mia, sam } = await makeHome();
  for (const child of [mia, sam]) await home.adjust(child, 100);
  const daily = await home.addReward(1, { limit: { times: 1, per: 'day' } });
  const weekly = await home.addReward(1, { limit: { times: 1, per: 'week' } });

  await home.reject(await home.apply(daily, mia));
  await home.apply(daily, mia);
  await home.apply(daily, sam);
  await home.approve(await home.apply(weekly, mia));
  expect(await refusalOf(home.apply(daily, mia))).toEqual({ reason: 'rewardLimit', limit: 1 });

  home.goTo(TUESDAY);
  await home.apply(daily, mia);
  home.goTo('2027-01-17');
  expect(await reasonOf(home.apply(weekly, mia))).toBe('rewardLimit');
  home.goTo('2027-01-18');
  expect((await home.apply(weekly, mia)).status).toBe('pending');
});

test("a reward that is off, a sibling's or repriced cannot be applied for", async () => {
  const { home, mia, sam } = await makeHome();
  await home.adjust(mia, 100);
  expect(await reasonOf(home.apply(await home.addReward(5, { active: false }), mia))).toBe('rewardGone');
  expect(await reasonOf(home.apply(await home.addReward(5, { childIds: [sam] }), mia))).toBe('rewardGone');
  expect(await reasonOf(home.apply(await home.addReward(50), mia, 5))).toBe('changed');
});

test('a child cancels a request while it is pending, and not after', async () => {
  const { home, mia } = await makeHome();
  await home.adjust(mia, 20);
  const reward = await home.addReward(10);
  const [first, second] = [await home.apply(reward, mia), await home.apply(reward, mia)];
  const cancel = ({ id, revision }) => home.run('cancelRequest', { id, revision });

  await cancel(first);
  await cancel(first);
  expect(home.points(mia)).toEqual({ balance: 20, held: 10 });
  await home.approve(second);
  expect(await reasonOf(cancel(second))).toBe('alreadyDecided');
});
