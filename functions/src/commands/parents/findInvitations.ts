import type { Firestore } from 'firebase-admin/firestore';

import type { Invitation } from '@domain/model/account';

import type { Handler } from '../../call';
import { lookUp } from '../../store/lookups';
import { familyRef } from '../../store/refs';

const MOST_SHOWN = 10;

async function describe(db: Firestore, familyId: string): Promise<Invitation[]> {
  const family = (await familyRef(db, familyId).get()).data();
  if (!family?.ownerIdentity) return [];

  const addresses = await lookUp(db, 'addressesOfAccount', family.ownerIdentity).get();
  return addresses.docs
    .map((row) => row.data())
    .filter(({ founder }) => founder)
    .map(({ email }) => ({ familyId, familyName: family.name, invitedBy: email }));
}

export const findInvitations: Handler<'findInvitations'> = async (_input, { db, device }) => {
  const { docs } = await lookUp(db, 'invitationsTo', device.email).limit(MOST_SHOWN).get();
  const familyIds = docs
    .filter((row) => row.data().status === 'invited')
    .flatMap(({ ref }) => ref.parent.parent?.id ?? []);
  return (await Promise.all(familyIds.map((familyId) => describe(db, familyId)))).flat();
};
