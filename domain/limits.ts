import { DAY, MINUTE } from './days';

/** In characters as a person sees them. */
export const LENGTHS = {
  familyName: 40,
  childName: 20,
  title: 40,
  step: 60,
  note: 100,
  deviceLabel: 60,
} as const;

/** A joined emoji is one character and many code units. The rules hold this outer bound too. */
export const CODE_UNITS_PER_CHARACTER = 20;

export const LIMITS = {
  children: 12,
  tasks: 300,
  rewards: 100,
  batch: 200,
  steps: 10,
  taskPoints: 100,
  rewardCost: 10_000,
  rewardTimes: 20,
  adjustment: 10_000,
  interval: 52,
  pauses: 50,
  pauseDays: 366,
  /** How far back a pause may start, and how long an ended one is kept. */
  pauseReachDays: 60,
  /** Days without a sync that still count; any further ones are a break with nothing due. */
  unsyncedDays: 60,
  invitedParents: 3,
  devices: 20,
} as const;

export const PIN = { digits: 4, tries: 5, lockFor: 5 * MINUTE } as const;

export const PARENT_MODE = { lasts: 5 * MINUTE, inBackground: MINUTE } as const;

export const MAILED_CODE = { digits: 6, tries: 5, lasts: 10 * MINUTE, resendAfter: 30_000 } as const;

export const TRANSFER_CODE = { length: 8, lasts: DAY, alphabet: 'ABCDEFGHJKMNPQRSTUVWXYZ23456789' } as const;
