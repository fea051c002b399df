import type { Child } from './model/family';
import type { Reward, RewardRequest } from './model/points';
import { availablePoints } from './points';
import { isOfferedTo } from './rewards';

export interface Savings {
  reward: Reward;
  saved: number;
  missing: number;
}

/** Null unless the child's goal is still on offer. Points held for the goal itself count as saved. */
export function savingsOf(child: Child, rewards: Reward[], pending: RewardRequest[]): Savings | null {
  const reward = rewards.find(({ id }) => id === child.goalRewardId);
  if (!reward || !isOfferedTo(reward, child.id)) return null;
  const isAskedFor = pending.some(({ rewardId, childId }) => rewardId === reward.id && childId === child.id);
  const saved = isAskedFor ? reward.cost : Math.min(availablePoints(child), reward.cost);
  return { reward, saved, missing: reward.cost - saved };
}
