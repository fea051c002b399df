import { Refusal } from '@domain/refusals';

import { confirmAccess } from '../../access';
import type { Handler } from '../../call';
import { checkPin } from '../../identity/pin';
import { devicesOf, familyRows } from '../../store/refs';

export const setDeviceRole: Handler<'setDeviceRole'> = async (input, call) => {
  const { db, familyId, uid } = call;
  const { role } = input;
  const childId = role === 'child' ? input.childId : null;
  if (role === 'child' && !childId) throw new Refusal('badInput');
  await checkPin(call, input.pin);

  await db.runTransaction(async (tx) => {
    await confirmAccess(tx, call, 'parent');
    const device = await tx.get(devicesOf(db, uid).doc(input.deviceId));
    if (!device.exists) throw new Refusal('deviceGone');
    if (childId && !(await tx.get(familyRows(db, familyId, 'children').doc(childId))).exists) {
      throw new Refusal('childGone');
    }
    tx.update(device.ref, { role, childId });
  });
};
