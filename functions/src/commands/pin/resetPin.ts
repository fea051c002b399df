import type { Transaction } from 'firebase-admin/firestore';

import { Refusal } from '@domain/refusals';

import { confirmAccess, holdsParentRole } from '../../access';
import type { FamilyCall, Handler } from '../../call';
import { redeemCode } from '../../identity/mailedCodes';
import { preparePin, replacePin } from '../../identity/pin';
import { keyedHash } from '../../identity/secrets';
import { familyData } from '../../store/familyData';
import { familyRef, pinRef } from '../../store/refs';

/** A used code changes and grants nothing. It only confirms the very reset that it made. */
async function confirmRepeat(tx: Transaction, { db, familyId, device, now }: FamilyCall, thisReset: string) {
  const { setBy } = familyData(await tx.get(pinRef(db, familyId)));
  if (setBy !== thisReset || !holdsParentRole(device, now)) throw new Refusal('codeExpired');
  return familyData(await tx.get(familyRef(db, familyId)));
}

export const resetPin: Handler<'resetPin'> = async ({ attemptId, code, pin }, call) => {
  const { id: deviceId, email } = call.device;
  const thisReset = keyedHash(call, 'resetPin', deviceId, attemptId, code, pin);
  const storedPin = await preparePin(pin, thisReset);

  const reset = await redeemCode(
    call,
    { purpose: 'pinReset', email, attemptId },
    code,
    async (tx, usedBy) => {
      await confirmAccess(tx, call, 'family');
      const { pinVersion } = await (usedBy
        ? confirmRepeat(tx, call, thisReset)
        : replacePin(tx, call, storedPin));
      return { deviceId, pinVersion };
    },
  );
  return { pinVersion: reset.pinVersion };
};
