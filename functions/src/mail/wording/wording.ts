import type { Invitation } from '@domain/model/account';

/** All plain text. What a user typed goes in the body only, never in the subject. */
export interface Letter {
  subject: string;
  heading: string;
  body: string;
  code?: string;
  footnote: string;
}

export interface Wording {
  signIn(code: string, minutes: number): Letter;
  pinReset(code: string, minutes: number): Letter;
  transfer(code: string, hours: number): Letter;
  invitation(invitation: Omit<Invitation, 'familyId'>): Letter;
  waiting(count: number): Letter;
}
