import type { ChildFields } from '../input/forms';
import type { Child } from '../model/family';
import type { Reward } from '../model/points';
import type { Task } from '../model/tasks';
import { revise } from './revisions';
import { handoversWhere } from './tasks';

export const newChild = (
  fields: ChildFields,
  identity: Pick<Child, 'id' | 'familyId' | 'createdAt'>,
): Child => ({
  ...fields,
  ...identity,
  goalRewardId: null,
  pointsBalance: 0,
  heldPoints: 0,
  lastPraise: null,
});

const without = (ids: string[], childId: string) => ids.filter((id) => id !== childId);

/** Undefined when the task was theirs alone. */
export function taskWithoutChild(task: Task, childId: string): Task | undefined {
  if (![...task.childIds, ...Object.values(task.handovers)].includes(childId)) return task;
  const childIds = without(task.childIds, childId);
  if (childIds.length === 0) return undefined;
  return revise(task, {
    childIds,
    graduates: without(task.graduates, childId),
    handovers: handoversWhere(task, (_date, receiver) => receiver !== childId),
  });
}

/** A reward that was theirs alone is switched off, so that no sibling is offered it unasked. */
export function rewardWithoutChild(reward: Reward, childId: string): Reward {
  if (!reward.childIds) return reward;
  const childIds = without(reward.childIds, childId);
  return childIds.length > 0 ? { ...reward, childIds } : { ...reward, childIds: null, active: false };
}
