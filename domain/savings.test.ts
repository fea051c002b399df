import { expect, test } from 'vitest';

import { makeHome } from '../test/support/books/home';
import { savingsOf } from './savings';

const savingsFor = (home, childId, goalRewardId) =>
  savingsOf({ ...home.child(childId), goalRewardId }, home.all('rewards'), home.all('requests'));

test('held points count only towards the reward they are held for', async () => {
  const { home, mia } = await makeHome();
  const [cinema, kite] = [await home.addReward(50), await home.addReward(30)];
  await home.adjust(mia, 42);
  expect(savingsFor(home, mia, kite)).toMatchObject({ saved: 30, missing: 0 });

  await home.apply(kite, mia);
  expect(savingsFor(home, mia, kite)).toMatchObject({ saved: 30, missing: 0 });
  expect(savingsFor(home, mia, cinema)).toMatchObject({ saved: 12, missing: 38 });
});

test('a goal that is deleted, switched off or meant for a sibling is no goal', async () => {
  const { home, mia, sam } = await makeHome();
  const goals = [
    'deleted',
    await home.addReward(5, { active: false }),
    await home.addReward(5, { childIds: [sam] }),
  ];
  expect(goals.map((goal) => savingsFor(home, mia, goal))).toEqual([null, null, null]);
});
