import type { Transaction } from 'firebase-admin/firestore';

import { readCaller, requireAccess } from '../../access';
import type { DeviceCall, Handler } from '../../call';
import { beginClosing, finishClosing } from '../../identity/closing';
import { joinedAddresses } from '../../identity/parents';
import { devicesOf, familyRef, familyRows, transferRef } from '../../store/refs';

const NOBODY = '';

/** After this commit nobody can read or change the family. The caller's device stays, to retry with. */
async function block(tx: Transaction, call: DeviceCall) {
  const { db, uid, device, now } = call;
  const caller = await readCaller(tx, call, uid, device.id);
  const { familyId, closing } = caller.account;
  if (closing) return;
  requireAccess(familyId ? 'founder' : 'device', caller, now);

  const devices = await tx.get(devicesOf(db, uid));
  const joined = familyId ? joinedAddresses(await tx.get(familyRows(db, familyId, 'parents'))) : [];

  beginClosing(tx, call, uid, { familyId, emails: [device.email, ...joined], successor: null });
  for (const { id, ref } of devices.docs) if (id !== device.id) tx.delete(ref);
  if (familyId) {
    tx.update(familyRef(db, familyId), { ownerIdentity: NOBODY });
    tx.delete(transferRef(db, familyId));
  }
}

export const closeAccount: Handler<'closeAccount'> = async (_input, call) => {
  await call.db.runTransaction((tx) => block(tx, call));
  await finishClosing(call, call.uid);
};
