import { confirmAccess } from '../../access';
import type { Handler } from '../../call';
import { grantParentRole } from '../../identity/devices';

export const renewParentMode: Handler<'renewParentMode'> = (_input, call) =>
  call.db.runTransaction(async (tx) => {
    await confirmAccess(tx, call, 'parent');
    grantParentRole(tx, call);
  });
