import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { Refusal } from '@domain/refusals';

import type { Handler, VisitorCall } from '../../call';
import { ensureAuthUser } from '../../identity/authUsers';
import { addDevice, makeWayFor, signInAs } from '../../identity/devices';
import { redeemCode } from '../../identity/mailedCodes';
import type { Address } from '../../store/records';
import { accountRef, addressRef, devicesOf } from '../../store/refs';

async function readAddress(tx: Transaction, { db }: VisitorCall, email: string) {
  const address = (await tx.get(addressRef(db, email))).data();
  // Codes end with their account. Asking for a new one finishes the closing.
  if (address && (await tx.get(accountRef(db, address.uid))).data()?.closing)
    throw new Refusal('codeExpired');
  return address;
}

/** A repeat gets the device it made the first time, and only while that is still signed in. */
async function findDevice(tx: Transaction, { db }: VisitorCall, deviceId: string, address?: Address) {
  if (!address || !(await tx.get(devicesOf(db, address.uid).doc(deviceId))).exists) {
    throw new Refusal('codeExpired');
  }
  return { uid: address.uid, deviceId };
}

export const verifyCode: Handler<'verifyCode'> = async ({ email, attemptId, code, deviceLabel }, call) => {
  const opened = await redeemCode(call, { purpose: 'signIn', email, attemptId }, code, async (tx, usedBy) => {
    const known = await readAddress(tx, call, email);
    if (usedBy) return findDevice(tx, call, usedBy, known);

    const { uid, founder } = known ?? { uid: randomUUID(), founder: true };
    const deviceId = randomUUID();
    addDevice(tx, call, uid, { id: deviceId, label: deviceLabel, email, founder });
    if (!known) {
      tx.create(addressRef(call.db, email), { email, uid, founder });
      tx.create(accountRef(call.db, uid), { id: uid, familyId: null });
    }
    return { uid, deviceId };
  });

  await Promise.all([ensureAuthUser(call.auth, opened.uid), makeWayFor(call, opened.uid, opened.deviceId)]);
  return signInAs(call, opened.uid, opened.deviceId);
};
