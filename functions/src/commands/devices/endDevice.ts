import { confirmAccess } from '../../access';
import type { Handler } from '../../call';
import { devicesOf } from '../../store/refs';

export const endDevice: Handler<'endDevice'> = ({ deviceId }, call) =>
  call.db.runTransaction(async (tx) => {
    await confirmAccess(tx, call, 'parent');
    tx.delete(devicesOf(call.db, call.uid).doc(deviceId));
  });
