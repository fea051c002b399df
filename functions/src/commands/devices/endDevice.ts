import { Refusal } from '@domain/refusals';

import { confirmAccess } from '../../access';
import type { Handler } from '../../call';
import { devicesOf } from '../../store/refs';

export const endDevice: Handler<'endDevice'> = ({ deviceId }, call) =>
  call.db.runTransaction(async (tx) => {
    await confirmAccess(tx, call, 'parent');
    const device = await tx.get(devicesOf(call.db, call.uid).doc(deviceId));
    if (!device.exists) throw new Refusal('deviceGone');
    tx.delete(device.ref);
  });
