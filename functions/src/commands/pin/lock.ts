import { confirmAccess } from '../../access';
import type { Handler } from '../../call';
import { ownDeviceRef } from '../../identity/devices';

export const lock: Handler<'lock'> = (_input, call) =>
  call.db.runTransaction(async (tx) => {
    await confirmAccess(tx, call, 'device');
    tx.update(ownDeviceRef(call), { parentUntil: 0 });
  });
