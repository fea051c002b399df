import type { Transaction } from 'firebase-admin/firestore';

import { LIMITS, PARENT_MODE } from '@domain/limits';
import type { Device } from '@domain/model/account';

import type { DeviceCall, VisitorCall } from '../call';
import { devicesOf } from '../store/refs';

export const ownDeviceRef = ({ db, uid, device }: DeviceCall) => devicesOf(db, uid).doc(device.id);

/** Past the limit the oldest device makes way. It must be the transaction's last read. */
export async function addDevice(
  tx: Transaction,
  { db, now }: VisitorCall,
  uid: string,
  { id, label, email, founder }: Pick<Device, 'id' | 'label' | 'email' | 'founder'>,
) {
  const devices = devicesOf(db, uid);
  const newestFirst = (await tx.get(devices)).docs.sort((a, b) => b.data().createdAt - a.data().createdAt);
  for (const { ref } of newestFirst.slice(LIMITS.devices - 1)) tx.delete(ref);
  tx.set(devices.doc(id), {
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

export function grantParentRole(tx: Transaction, call: DeviceCall) {
  tx.update(ownDeviceRef(call), { parentUntil: call.now + PARENT_MODE.lasts });
}

/** The claim outlives every refresh, so it holds only what never changes. */
export const signInAs = async ({ auth }: VisitorCall, uid: string, deviceId: string) => ({
  token: await auth.createCustomToken(uid, { device: deviceId }),
});
