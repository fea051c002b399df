import type { QuerySnapshot, Transaction } from 'firebase-admin/firestore';

import type { InvitedParent } from '@domain/model/family';
import { Refusal } from '@domain/refusals';

import type { FamilyCall } from '../call';
import { addressRef, devicesOf, parentRef } from '../store/refs';

export const joinedAddresses = (parents: QuerySnapshot<InvitedParent>) =>
  parents.docs
    .map((row) => row.data())
    .filter(({ status }) => status === 'joined')
    .map(({ email }) => email);

/** Withdraws an invitation. If it was accepted, the address is signed out and next opens a fresh account. */
export async function dropParent(tx: Transaction, { db, familyId, uid }: FamilyCall, email: string) {
  const [parent, devices] = await Promise.all([
    tx.get(parentRef(db, familyId, email)),
    tx.get(devicesOf(db, uid)),
  ]);

  if (!parent.exists) throw new Refusal('invitationGone');
  tx.delete(parent.ref);
  if (parent.data()?.status !== 'joined') return;
  tx.delete(addressRef(db, email));
  for (const device of devices.docs) if (device.data().email === email) tx.delete(device.ref);
}
