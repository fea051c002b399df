import { LIMITS } from '../limits';
import { Refusal } from '../refusals';

const REASONS = {
  children: 'tooManyChildren',
  tasks: 'tooManyTasks',
  rewards: 'tooManyRewards',
  pauses: 'tooManyPauses',
} as const;

/** Refuses, naming the limit, if the family would end up with more than it may have. */
export function checkRoom(kind: keyof typeof REASONS, countAfter: number) {
  if (countAfter > LIMITS[kind]) throw new Refusal(REASONS[kind], { limit: LIMITS[kind] });
}
