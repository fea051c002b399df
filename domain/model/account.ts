import type { Instant } from '../days';

/** `accounts/{uid}`: one for a household, whichever of its addresses signs in. */
export interface Account {
  id: string;
  familyId: string | null;
  /** Set once its removal has begun. It can then start nothing new. */
  closing?: true;
}

export const DEVICE_ROLES = ['shared', 'child', 'parent'] as const;

/** `accounts/{uid}/devices/{id}`. The token's `device` claim names it; deleting it signs the device out. */
export interface Device {
  id: string;
  label: string;
  /** The address that signed in here. */
  email: string;
  founder: boolean;
  role: (typeof DEVICE_ROLES)[number];
  /** Whose it is, when the role is `child`. */
  childId: string | null;
  /** When the parent role lapses; 0 while locked. */
  parentUntil: Instant;
  createdAt: Instant;
}

export interface Invitation {
  familyId: string;
  familyName: string;
  invitedBy: string;
}
