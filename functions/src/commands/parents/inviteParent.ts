import { LIMITS } from '@domain/limits';
import { Refusal } from '@domain/refusals';

import { confirmAccess } from '../../access';
import type { Handler } from '../../call';
import { spend } from '../../identity/allowances';
import { joinedAddresses } from '../../identity/parents';
import { checkPin } from '../../identity/pin';
import { sendLetter } from '../../mail/sendLetter';
import { familyData } from '../../store/familyData';
import { familyRef, familyRows, parentRef } from '../../store/refs';

/** Inviting an address again only mails it again. The answer never tells whether it has an account. */
export const inviteParent: Handler<'inviteParent'> = async ({ email, pin, language }, call) => {
  const { db, familyId, mailer, now } = call;
  const invitedBy = call.device.email;
  await checkPin(call, pin);

  const familyName = await db.runTransaction(async (tx) => {
    await confirmAccess(tx, call, 'founder');
    const family = familyData(await tx.get(familyRef(db, familyId)));
    const parents = await tx.get(familyRows(db, familyId, 'parents'));
    const ref = parentRef(db, familyId, email);

    if ([invitedBy, ...joinedAddresses(parents)].includes(email)) throw new Refusal('alreadyParent');
    if (parents.docs.filter(({ id }) => id !== ref.id).length >= LIMITS.invitedParents) {
      throw new Refusal('tooManyParents', { limit: LIMITS.invitedParents });
    }

    await spend(tx, call, 'invitationsSent', invitedBy);
    tx.set(ref, { id: ref.id, email, status: 'invited', invitedAt: now });
    return family.name;
  });

  return {
    mailed: await sendLetter(mailer, email, language, (say) => say.invitation({ familyName, invitedBy })),
  };
};
