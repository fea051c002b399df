import type { Transaction } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import { Refusal } from '@domain/refusals';

import { confirmAccess } from '../../access';
import type { DeviceCall, Handler } from '../../call';
import { spend } from '../../identity/allowances';
import { finishPredecessorsOf, retireAccount } from '../../identity/closing';
import { ownDeviceRef, signInAs } from '../../identity/devices';
import { joinedAddresses } from '../../identity/parents';
import { keyedHash } from '../../identity/secrets';
import { familyData } from '../../store/familyData';
import { lookUp } from '../../store/lookups';
import {
  accountRef,
  addressRef,
  devicesOf,
  familyRef,
  familyRows,
  prefsRef,
  transferRef,
} from '../../store/refs';

/** Leaves the caller's address as the family's only one, and the caller's device as its only device. */
async function takeOver(tx: Transaction, call: DeviceCall, familyId: string, formerFounder: string) {
  const { db, uid, device } = call;
  const formerUid = familyData(await tx.get(familyRef(db, familyId))).ownerIdentity;
  const parents = await tx.get(familyRows(db, familyId, 'parents'));
  const devices = await Promise.all([...new Set([formerUid, uid])].map((id) => tx.get(devicesOf(db, id))));

  for (const { ref } of devices.flatMap(({ docs }) => docs))
    if (!ref.isEqual(ownDeviceRef(call))) tx.delete(ref);
  for (const { ref } of parents.docs) tx.delete(ref);
  for (const email of [formerFounder, ...joinedAddresses(parents)]) {
    if (email !== device.email) tx.delete(addressRef(db, email));
  }
  if (formerUid !== uid) retireAccount(tx, call, formerUid, uid);

  tx.update(addressRef(db, device.email), { founder: true });
  tx.update(ownDeviceRef(call), { founder: true });
  tx.update(accountRef(db, uid), { familyId });
  tx.update(familyRef(db, familyId), { ownerIdentity: uid });
  tx.update(prefsRef(db, familyId), { deviceTokens: [] });
}

/** Resolves to whether the family moved now: it has already when the same device repeats the call. */
async function redeem(tx: Transaction, call: DeviceCall, familyId: string, codeHash: string) {
  const { db, device, now } = call;
  const { account } = await confirmAccess(tx, call, 'device');
  const transfer = (await tx.get(transferRef(db, familyId))).data();
  if (transfer?.codeHash !== codeHash || transfer.expiresAt <= now) throw new Refusal('badTransferCode');

  if (transfer.usedBy === device.id) return false;
  if (transfer.usedBy) throw new Refusal('badTransferCode');
  if (account.familyId && account.familyId !== familyId) throw new Refusal('hasFamily');

  await takeOver(tx, call, familyId, transfer.founder);
  tx.update(transferRef(db, familyId), { founder: device.email, usedAt: now, usedBy: device.id });
  return true;
}

export const redeemTransfer: Handler<'redeemTransfer'> = async ({ code }, call) => {
  const { db, auth, uid, device } = call;
  await db.runTransaction((tx) => spend(tx, call, 'transferTries', device.email));

  const codeHash = keyedHash(call, 'transfer', code);
  const [found] = (await lookUp(db, 'transfersWithCode', codeHash).get()).docs;
  if (!found) throw new Refusal('badTransferCode');
  const moved = await db.runTransaction((tx) => redeem(tx, call, found.id, codeHash));

  // Revoking ends the caller's own session too, hence the new token. A repeat must spare later sign-ins.
  if (moved) await auth.revokeRefreshTokens(uid);
  await finishPredecessorsOf(call, uid).catch(() => warn('The former account is left for the sweep'));
  return signInAs(call, uid, device.id);
};
