import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { LIMITS, PARENT_MODE } from '@domain/limits';
import type { Device } from '@domain/model/account';

import type { DeviceCall, VisitorCall } from '../call';
import { devicesOf } from '../store/refs';

export const ownDeviceRef = ({ db, uid, device }: DeviceCall) => devicesOf(db, uid).doc(device.id);

export function addDevice(
  tx: Transaction,
  { db, now }: VisitorCall,
  uid: string,
  { id, label, email, founder }: Pick<Device, 'id' | 'label' | 'email' | 'founder'>,
) {
  tx.set(devicesOf(db, uid).doc(id), {
    id,
    label,
    email,
    founder,
    role: 'shared',
    childId: null,
    parentUntil: 0,
    createdAt: now,
  });
}

const isMarked = (device: QueryDocumentSnapshot<Device>) => Number(device.data().role !== 'shared');

/**
 * Past the limit, the shared device goes whose PIN pad has been idle longest, since each unlock writes its
 * record. That need not be atomic, so sign-in holds no lock on the whole list.
 */
export async function makeWayFor({ db }: VisitorCall, uid: string, deviceId: string) {
  const { docs } = await devicesOf(db, uid).get();
  const surplus = docs
    .filter(({ id }) => id !== deviceId)
    .sort((a, b) => isMarked(b) - isMarked(a) || b.updateTime.toMillis() - a.updateTime.toMillis())
    .slice(LIMITS.devices - 1);
  await Promise.all(surplus.map(({ ref }) => ref.delete()));
}

export function grantParentRole(tx: Transaction, call: DeviceCall) {
  tx.update(ownDeviceRef(call), { parentUntil: call.now + PARENT_MODE.lasts });
}

/** The claim outlives every refresh, so it holds only what never changes. */
export const signInAs = async ({ auth }: VisitorCall, uid: string, deviceId: string) => ({
  token: await auth.createCustomToken(uid, { device: deviceId }),
});
