import { Timestamp } from 'firebase-admin/firestore';

import type { Instant } from '@domain/days';

// The documents that only the server reads.

/** Which account a proven address opens. */
export interface Address {
  email: string;
  uid: string;
  founder: boolean;
}

interface Expiring {
  expiresAt: Instant;
  /** The same instant, in the only type that Firestore's expiry policy reads. */
  purgeAt: Timestamp;
}

export const expiringAt = (expiresAt: Instant): Expiring => ({
  expiresAt,
  purgeAt: Timestamp.fromMillis(expiresAt),
});

export interface MailedCode extends Expiring {
  addressTag: string;
  codeHash: string;
  sentAt: Instant;
  wrongTries: number;
  /** The device that used it. */
  usedBy: string | null;
}

/** How much of an allowance is used, until it expires and starts afresh. */
export interface Usage extends Expiring {
  addressTag: string | null;
  count: number;
}

export interface Transfer extends Expiring {
  codeHash: string;
  /** The family's founding address: the issuer's, and once used the redeemer's. */
  founder: string;
  usedAt: Instant | null;
  /** The device that redeemed it. */
  usedBy: string | null;
}

export interface StoredPin {
  salt: string;
  parentPinHash: string;
  pinFailCount: number;
  /** A keyed hash of the command that replaced the last PIN, to recognise its repeat. */
  setBy: string | null;
}

export interface Digest {
  sentAt: Instant;
}

/** An account on its way out, with all that is needed to finish the job. */
export interface Closing {
  familyId: string | null;
  emails: string[];
  /** The account that took its place, after a transfer or an accepted invitation. */
  successor: string | null;
}
