import { randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import type { Grant } from '@domain/commands/account';
import { PIN } from '@domain/limits';
import { Refusal } from '@domain/refusals';

import { confirmAccess } from '../access';
import type { FamilyCall } from '../call';
import { commitThenRefuse } from '../store/commitThenRefuse';
import { familyData } from '../store/familyData';
import type { StoredPin } from '../store/records';
import { devicesOf, familyRef, pinRef } from '../store/refs';
import { grantParentRole } from './devices';
import { sameHash } from './secrets';

const derive = promisify<string, string, number, Buffer>(scrypt);

const hashPin = async (pin: string, salt: string) => (await derive(pin, salt, 32)).toString('hex');

export const readPin = async ({ db, familyId }: FamilyCall) => familyData(await pinRef(db, familyId).get());

/** Slow on purpose: call it before a transaction, never inside one. */
export async function preparePin(pin: string, setBy: string | null): Promise<StoredPin> {
  const salt = randomBytes(16).toString('hex');
  return { salt, parentPinHash: await hashPin(pin, salt), pinFailCount: 0, setBy };
}

/**
 * The guess is hashed first and judged under the count's lock, so simultaneous guesses get no extra
 * tries. `onMatch` adds writes to the transaction that accepts it.
 */
export async function checkPin(
  call: FamilyCall,
  pin: string,
  onMatch?: (tx: Transaction) => void,
): Promise<Grant> {
  const { db, familyId, now } = call;
  const { salt } = await readPin(call);
  const guess = await hashPin(pin, salt);

  const grant = await commitThenRefuse(db, async (tx) => {
    const [familyRow, pinRow] = await Promise.all([
      tx.get(familyRef(db, familyId)),
      tx.get(pinRef(db, familyId)),
      confirmAccess(tx, call, 'family'),
    ]);
    const { pinLockedUntil, pinVersion } = familyData(familyRow);
    const stored = familyData(pinRow);
    if (pinLockedUntil && pinLockedUntil > now) throw new Refusal('pinLocked', { until: pinLockedUntil });
    if (stored.salt !== salt) return null;
    if (!sameHash(stored.parentPinHash, guess)) return countWrongPin(tx, call, stored.pinFailCount + 1);

    // Written even when unchanged, so that a right guess cannot overtake a crowd of wrong ones.
    tx.update(pinRow.ref, { pinFailCount: 0 });
    if (pinLockedUntil) tx.update(familyRow.ref, { pinLockedUntil: null });
    onMatch?.(tx);
    return { pinVersion };
  });

  // No verdict means that the PIN was replaced while the guess was being hashed.
  return grant ?? checkPin(call, pin, onMatch);
}

function countWrongPin(tx: Transaction, { db, familyId, now }: FamilyCall, failures: number) {
  tx.update(pinRef(db, familyId), { pinFailCount: failures % PIN.tries });
  if (failures < PIN.tries) return new Refusal('wrongPin', { triesLeft: PIN.tries - failures });

  const until = now + PIN.lockFor;
  tx.update(familyRef(db, familyId), { pinLockedUntil: until });
  return new Refusal('pinLocked', { until });
}

/** Lifts any lock, and leaves the caller as the only device in parent mode. */
export async function replacePin(tx: Transaction, call: FamilyCall, pin: StoredPin): Promise<Grant> {
  const { db, familyId, uid } = call;
  const [familyRow, devices] = await Promise.all([
    tx.get(familyRef(db, familyId)),
    tx.get(devicesOf(db, uid)),
  ]);
  const pinVersion = familyData(familyRow).pinVersion + 1;

  tx.set(pinRef(db, familyId), pin);
  tx.update(familyRow.ref, { pinVersion, pinLockedUntil: null });
  for (const { id, ref } of devices.docs) if (id !== call.device.id) tx.update(ref, { parentUntil: 0 });
  grantParentRole(tx, call);
  return { pinVersion };
}
