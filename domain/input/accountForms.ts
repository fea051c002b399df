import * as z from 'zod/mini';

import * as field from './fields';
import { familyName } from './forms';
import { problem } from './problems';

const pinTwice = { pin: field.pin, pinAgain: field.pin };

const pinsMatch = z.refine<{ pin: string; pinAgain: string }>(({ pin, pinAgain }) => pin === pinAgain, {
  path: ['pinAgain'],
  error: problem('pinsDiffer'),
});

export const codeFields = z.strictObject({ code: field.mailedCode });
export const setupFields = z.strictObject({ name: familyName, ...pinTwice }).check(pinsMatch);
export const pinChangeFields = z.strictObject({ currentPin: field.pin, ...pinTwice }).check(pinsMatch);
export const pinResetFields = z.strictObject({ code: field.mailedCode, ...pinTwice }).check(pinsMatch);
export const pinFields = z.strictObject({ pin: field.pin });
export const invitationFields = z.strictObject({ email: field.email, pin: field.pin });
export const transferFields = z.strictObject({ code: field.transferCode });
export const closingFields = z.strictObject({ confirmation: field.confirmation });
