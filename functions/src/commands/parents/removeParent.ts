import { confirmAccess } from '../../access';
import type { Handler } from '../../call';
import { dropParent } from '../../identity/parents';

export const removeParent: Handler<'removeParent'> = ({ email }, call) =>
  call.db.runTransaction(async (tx) => {
    await confirmAccess(tx, call, 'founder');
    await dropParent(tx, call, email);
  });
