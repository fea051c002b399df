import * as z from 'zod/mini';

import type { Instant } from '../days';
import * as field from '../input/fields';
import { familyName } from '../input/forms';
import { LENGTHS } from '../limits';
import { DEVICE_ROLES, type Invitation } from '../model/account';
import { command } from './declare';

const { id, email, pin, language, mailedCode } = field;

const MAILING = ['resendTooSoon', 'tooManyTries', 'mailFailed'] as const;
const CODE_CHECK = ['wrongCode', 'codeExpired', 'tooManyTries'] as const;
const PIN_CHECK = ['wrongPin', 'pinLocked'] as const;

/** A custom token for the device to sign in with. */
interface SignIn {
  token: string;
}

/** The calling device now holds the parent role. */
export interface Grant {
  pinVersion: number;
}

/** Signing in, the PIN, and who and what belongs to the household. */
export const accountCommands = {
  // `attemptId` is a secret of the device that asks: the code works nowhere else.
  requestCode: command('visitor', { email, attemptId: id, language }, MAILING),
  verifyCode: command(
    'visitor',
    { email, attemptId: id, code: mailedCode, deviceLabel: field.text(LENGTHS.deviceLabel) },
    CODE_CHECK,
  ).returns<SignIn>(),
  signOut: command('device', {}),

  createFamily: command(
    'device',
    { id, name: familyName, pin, timeZone: field.timeZone, weekStart: field.weekday, language },
    ['hasFamily'],
  ).returns<Grant>(),
  /** With a family, it needs the founder in parent mode. */
  closeAccount: command('device', { confirmation: field.confirmation }),

  unlock: command('family', { pin }, PIN_CHECK).returns<Grant>(),
  renewParentMode: command('parent', {}),
  lock: command('device', {}),
  changePin: command('parent', { currentPin: pin, pin }, PIN_CHECK).returns<Grant>(),
  requestPinReset: command('family', { attemptId: id, language }, MAILING),
  resetPin: command('family', { attemptId: id, code: mailedCode, pin }, CODE_CHECK).returns<Grant>(),

  issueTransfer: command('founder', { language }, ['tooManyTries']).returns<{
    code: string;
    expiresAt: Instant;
    mailed: boolean;
  }>(),
  redeemTransfer: command('device', { code: field.transferCode }, [
    'badTransferCode',
    'hasFamily',
    'tooManyTries',
  ]).returns<SignIn>(),

  inviteParent: command('founder', { email, pin, language }, [
    ...PIN_CHECK,
    'alreadyParent',
    'tooManyParents',
    'tooManyTries',
  ]).returns<{ mailed: boolean }>(),
  findInvitations: command('device', {}).returns<Invitation[]>(),
  acceptInvitation: command('device', { familyId: id }, ['invitationGone', 'hasFamily']).returns<SignIn>(),
  declineInvitation: command('device', { familyId: id }, ['invitationGone']),
  removeParent: command('founder', { email }, ['invitationGone']),
  leaveFamily: command('parent', {}, ['founderCannotLeave']),

  setDeviceRole: command(
    'parent',
    { deviceId: id, role: z.enum(DEVICE_ROLES), childId: z.nullable(id), pin },
    [...PIN_CHECK, 'deviceGone', 'childGone'],
  ),
  endDevice: command('parent', { deviceId: id }, ['deviceGone']),
};
