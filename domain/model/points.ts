import type { Day, Instant } from '../days';
import type { PictureId } from '../pictures';

export const LIMIT_PERIODS = ['day', 'week'] as const;

export interface Reward {
  id: string;
  familyId: string;
  title: string;
  icon: PictureId;
  cost: number;
  active: boolean;
  /** Null offers it to every child, later ones too. */
  childIds: string[] | null;
  /** For each child. Pending and granted requests count. */
  limit: { times: number; per: (typeof LIMIT_PERIODS)[number] } | null;
  createdAt: Instant;
}

export interface RewardRequest {
  id: string;
  rewardId: string;
  childId: string;
  /** The reward's title, icon and cost when the child applied. */
  title: string;
  icon: PictureId;
  cost: number;
  status: 'pending' | 'granted' | 'declined' | 'cancelled';
  note: string | null;
  /** The family's day when the child applied. */
  date: Day;
  /** 1 when made. */
  revision: number;
  createdAt: Instant;
  decidedAt: Instant | null;
}

/** A report or a request at the revision that a parent saw. */
export interface ItemRef {
  kind: 'task' | 'reward';
  id: string;
  revision: number;
}

export interface LedgerEntry {
  /** `{refId}_{revision}` for a decision or its undo; the command's own id otherwise. */
  id: string;
  childId: string;
  delta: number;
  reason: 'task' | 'reward' | 'adjust';
  /** The occurrence, the request or the adjustment itself. */
  refId: string;
  /** The revision this entry left its item at, which an undo names. 0 without an item. */
  revision: number;
  /** The entry that this one undoes. */
  reverses: string | null;
  taskId: string | null;
  title: string | null;
  icon: PictureId | null;
  note: string | null;
  createdAt: Instant;
}

/** Something a child is shown once. A keepsake then stays in Proud; the rest are removed when seen. */
export interface Moment {
  id: string;
  childId: string;
  kind: 'approval' | 'praise' | 'adjustment' | 'grant' | 'decline' | 'milestone' | 'graduation';
  title: string | null;
  icon: PictureId | null;
  note: string | null;
  /** The change to the balance. */
  points: number;
  /** The streak that a milestone marks. */
  streak: number | null;
  keepsake: boolean;
  seen: boolean;
  createdAt: Instant;
}
