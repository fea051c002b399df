import { Refusal, type RefusalReason } from '@domain/refusals';

import type { BookCall } from './withBooks';

export function orRefuse<Found>(found: Found | undefined, reason: RefusalReason): Found {
  if (found === undefined) throw new Refusal(reason);
  return found;
}

export function checkActsFor({ onlyFor }: BookCall, childId: string) {
  if (onlyFor !== null && onlyFor !== childId) throw new Refusal('notYourDevice');
}
