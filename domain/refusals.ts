/** Any command may give these, before its own work starts. */
export const COMMON_REFUSALS = [
  'badInput',
  /** No token came with the call. A failed refresh looks the same, so this alone signs nobody out. */
  'signedOut',
  'deviceEnded',
  'noFamily',
  'parentModeNeeded',
  'founderOnly',
] as const;

export type RefusalReason =
  | (typeof COMMON_REFUSALS)[number]
  // Codes and the PIN
  | 'wrongCode'
  | 'codeExpired'
  | 'resendTooSoon'
  | 'tooManyTries'
  | 'mailFailed'
  | 'wrongPin'
  | 'pinLocked'
  // The household
  | 'hasFamily'
  | 'badTransferCode'
  | 'invitationGone'
  | 'alreadyParent'
  | 'founderCannotLeave'
  | 'deviceGone'
  | 'notYourDevice'
  // Limits
  | 'tooManyChildren'
  | 'tooManyTasks'
  | 'tooManyRewards'
  | 'tooManyPauses'
  | 'tooManyParents'
  // Things that moved meanwhile
  | 'childGone'
  | 'taskGone'
  | 'rewardGone'
  | 'changed'
  | 'alreadyDecided'
  | 'taken'
  // Days
  | 'futureDay'
  | 'pastDay'
  | 'notDue'
  | 'tooLongAgo'
  // Points
  | 'notEnoughPoints'
  | 'rewardLimit';

/** Figures that the message may name. */
export interface RefusalFacts {
  limit?: number;
  available?: number;
  triesLeft?: number;
  until?: number;
}

export interface Refused<Reason = RefusalReason> extends RefusalFacts {
  reason: Reason;
}

/** A rule said no. The app words it; nothing was written. */
export class Refusal extends Error {
  readonly refused: Refused;

  constructor(reason: RefusalReason, facts: RefusalFacts = {}) {
    super(reason);
    this.refused = { reason, ...facts };
  }
}
