import { Refusal, type RefusalReason } from '@domain/refusals';

import type { BookCall } from './withBooks';

export function orRefuse<Found>(found: Found | undefined, reason: RefusalReason): Found {
  if (found === undefined) throw new Refusal(reason);
  return found;
}

/** One child's device acts for nobody else, unless a parent has unlocked it. */
export function checkActsFor({ device, now }: BookCall, childId: string) {
  if (device.role === 'child' && device.childId !== childId && device.parentUntil <= now) {
    throw new Refusal('notYourDevice');
  }
}
