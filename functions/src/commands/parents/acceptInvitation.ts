import type { Transaction } from 'firebase-admin/firestore';

import { Refusal } from '@domain/refusals';

import { readCaller } from '../../access';
import type { DeviceCall, Handler } from '../../call';
import { retireAccount } from '../../identity/closing';
import { addDevice, makeWayFor, signInAs } from '../../identity/devices';
import { addressRef, devicesOf, familyRef, parentRef } from '../../store/refs';

/** Moves the caller's address and device to the household's account, and resolves to its uid. */
async function join(tx: Transaction, call: DeviceCall, familyId: string) {
  const { db, uid, device } = call;
  const { account } = await readCaller(tx, call, uid, device.id);
  const household = (await tx.get(familyRef(db, familyId))).data()?.ownerIdentity;
  const invitation = await tx.get(parentRef(db, familyId, device.email));
  const status = invitation.data()?.status;

  const hasMoved = household && (await tx.get(devicesOf(db, household).doc(device.id))).exists;
  if (hasMoved && status === 'joined') return household;
  if (account.closing) throw new Refusal('deviceEnded');
  if (account.familyId) throw new Refusal('hasFamily');
  if (!household || status !== 'invited') throw new Refusal('invitationGone');

  const formerDevices = await tx.get(devicesOf(db, uid));
  addDevice(tx, call, household, { ...device, founder: false });
  tx.update(addressRef(db, device.email), { uid: household, founder: false });
  tx.update(invitation.ref, { status: 'joined' });

  // The caller's former record stays until the sweep, so that a lost reply can be asked for again.
  for (const { id, ref } of formerDevices.docs) if (id !== device.id) tx.delete(ref);
  retireAccount(tx, call, uid, household);
  return household;
}

export const acceptInvitation: Handler<'acceptInvitation'> = async ({ familyId }, call) => {
  const household = await call.db.runTransaction((tx) => join(tx, call, familyId));
  await makeWayFor(call, household, call.device.id);
  return signInAs(call, household, call.device.id);
};
