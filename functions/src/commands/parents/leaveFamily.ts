import { Refusal } from '@domain/refusals';

import { confirmAccess } from '../../access';
import type { Handler } from '../../call';
import { dropParent } from '../../identity/parents';

export const leaveFamily: Handler<'leaveFamily'> = (_input, call) =>
  call.db.runTransaction(async (tx) => {
    const { device } = await confirmAccess(tx, call, 'parent');
    if (device.founder) throw new Refusal('founderCannotLeave');
    await dropParent(tx, call, device.email);
  });
