import type { Calendar } from './calendar';
import { startOfWeek } from './days';
import type { Child } from './model/family';
import type { Reward, RewardRequest } from './model/points';
import { availablePoints } from './points';

export const isOfferedTo = (reward: Reward, childId: string) =>
  reward.active && (reward.childIds?.includes(childId) ?? true);

function isUsedUp({ id, limit }: Reward, childId: string, requests: RewardRequest[], calendar: Calendar) {
  if (!limit) return false;
  const since = limit.per === 'day' ? calendar.today : startOfWeek(calendar.today, calendar.weekStart);
  const counted = requests.filter(
    (request) =>
      request.rewardId === id &&
      request.childId === childId &&
      request.date >= since &&
      (request.status === 'pending' || request.status === 'granted'),
  );
  return counted.length >= limit.times;
}

/** Why the child cannot apply now, or null. `requests` holds at least this week's. */
export function obstacleToApplying(
  reward: Reward,
  child: Child,
  requests: RewardRequest[],
  calendar: Calendar,
) {
  if (!isOfferedTo(reward, child.id)) return 'rewardGone';
  if (isUsedUp(reward, child.id, requests, calendar)) return 'rewardLimit';
  return availablePoints(child) < reward.cost ? 'notEnoughPoints' : null;
}
