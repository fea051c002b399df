import type { Day, Instant, Time } from '../days';
import type { Language, PaletteId } from '../looks';
import type { PictureId } from '../pictures';
import type { Moment } from './points';

export const FAMILY_FORMAT = 1;

export interface Pause {
  id: string;
  /** Null pauses the whole family. */
  childId: string | null;
  from: Day;
  to: Day;
}

export interface Family {
  id: string;
  format: typeof FAMILY_FORMAT;
  ownerIdentity: string;
  name: string;
  palette: PaletteId;
  /** The language of mail that no screen asked for. */
  language: Language;
  timeZone: string;
  weekStart: number;
  /** Days up to this one are stored facts; later ones are computed. */
  closedThrough: Day;
  /** The family's day when a sync last finished. */
  lastSyncDay: Day;
  pauses: Pause[];
  /** Deleted children whose rows are still being removed. */
  purging: string[];
  pinLockedUntil: Instant | null;
  /** Rises with each new PIN, so that phones drop their offline hash. */
  pinVersion: number;
  createdAt: Instant;
}

export interface Child {
  id: string;
  familyId: string;
  name: string;
  icon: PictureId;
  color: string;
  pictureView: boolean;
  goalRewardId: string | null;
  pointsBalance: number;
  heldPoints: number;
  /** The newest moment with words of praise, kept here so that no screen has to search for it. */
  lastPraise: Pick<Moment, 'id' | 'note' | 'title' | 'points' | 'createdAt'> | null;
  createdAt: Instant;
}

export interface NotificationPrefs {
  id: 'notifications';
  familyId: string;
  onReport: boolean;
  onRequest: boolean;
  byEmail: boolean;
  dailyReminder: Time | null;
  deviceTokens: string[];
}

/** An address other than the founder's that opens, or may open, the household account. */
export interface InvitedParent {
  id: string;
  email: string;
  status: 'invited' | 'joined';
  invitedAt: Instant;
}
