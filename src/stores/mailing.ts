import type { Instant } from '@domain/days';
import { MAILED_CODE } from '@domain/limits';

import type { Outcome } from './server';

/** When the code that was asked for left. "Too soon" means that one is on its way, perhaps after a lost reply. */
export function whenSent(outcome: Outcome, now: Instant): Outcome<Instant> {
  if (outcome.ok) return { ok: true, result: now };
  const { reason, until = now } = outcome.refused;
  return reason === 'resendTooSoon' ? { ok: true, result: until - MAILED_CODE.resendAfter } : outcome;
}
