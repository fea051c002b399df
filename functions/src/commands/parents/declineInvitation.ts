import { Refusal } from '@domain/refusals';

import type { Handler } from '../../call';
import { parentRef } from '../../store/refs';

export const declineInvitation: Handler<'declineInvitation'> = ({ familyId }, { db, device }) =>
  db.runTransaction(async (tx) => {
    const invitation = await tx.get(parentRef(db, familyId, device.email));
    if (invitation.data()?.status !== 'invited') throw new Refusal('invitationGone');
    tx.delete(invitation.ref);
  });
