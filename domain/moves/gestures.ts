import type { Instant } from '../days';
import type { Child } from '../model/family';
import { movePoints } from '../points';
import { hasPraise, ledgerEntry, newMoment, withLastPraise, type Outcome } from './outcome';

export interface Gesture {
  id: string;
  kind: 'praise' | 'adjustment';
  /** Below zero takes points away. */
  points: number;
  note: string;
}

/** Words or points from a parent that belong to no task or reward. */
export function makeGesture(child: Child, { id, kind, points, note }: Gesture, now: Instant): Outcome {
  const facts = { id, childId: child.id, note, createdAt: now };
  const moved = movePoints(child, { balance: points });
  const moment = newMoment({ ...facts, kind, points, keepsake: kind === 'praise' });
  return {
    child: hasPraise(moment) ? withLastPraise(moved, moment) : moved,
    entry: ledgerEntry({ ...facts, delta: points, reason: 'adjust', refId: id }),
    moment,
  };
}
