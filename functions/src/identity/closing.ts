import type { Query, Transaction } from 'firebase-admin/firestore';

import type { VisitorCall } from '../call';
import { lookUp } from '../store/lookups';
import type { Closing } from '../store/records';
import { accountRef, addressRef, closingRef, devicesOf, familyRef, root } from '../store/refs';
import { removeAuthUser } from './authUsers';
import { addressTag } from './secrets';

type Backend = Pick<VisitorCall, 'db' | 'auth' | 'hashKey'>;

export function beginClosing(tx: Transaction, { db }: Backend, uid: string, closing: Closing) {
  tx.update(accountRef(db, uid), { closing: true });
  tx.set(closingRef(db, uid), closing);
}

/** For an account whose family or address now belongs to `successor`: only its shell is left to remove. */
export function retireAccount(tx: Transaction, backend: Backend, uid: string, successor: string) {
  beginClosing(tx, backend, uid, { familyId: null, emails: [], successor });
}

// The family's own document stays to the end, so that nobody can claim its id and inherit leftover rows.
async function emptyFamily({ db }: Backend, familyId: string) {
  for (const rows of await familyRef(db, familyId).listCollections()) await db.recursiveDelete(rows);
}

async function removeTracesOf(backend: Backend, email: string) {
  const { db } = backend;
  const tag = addressTag(backend, email);
  const found = await Promise.all([
    lookUp(db, 'codesOfAddress', tag).get(),
    lookUp(db, 'usageOfAddress', tag).get(),
    lookUp(db, 'invitationsTo', email).get(),
  ]);
  const batch = db.batch();
  for (const { docs } of found) for (const { ref } of docs) batch.delete(ref);
  await batch.commit();
}

/** What a retry, a sign-in and the sweep find the closing by. It all goes in one commit, or none does. */
const removeHandles = ({ db }: Backend, uid: string, { familyId, emails }: Closing) =>
  db.runTransaction(async (tx) => {
    const [closing, devices] = await Promise.all([tx.get(closingRef(db, uid)), tx.get(devicesOf(db, uid))]);
    if (!closing.exists) return;

    if (familyId) tx.delete(familyRef(db, familyId));
    for (const email of emails) tx.delete(addressRef(db, email));
    for (const { ref } of devices.docs) tx.delete(ref);
    tx.delete(accountRef(db, uid));
    tx.delete(closing.ref);
  });

/** Every step can be run again, so it may be cut off anywhere. */
export async function finishClosing(backend: Backend, uid: string) {
  const closing = (await closingRef(backend.db, uid).get()).data();
  if (!closing) return;

  if (closing.familyId) await emptyFamily(backend, closing.familyId);
  for (const email of closing.emails) await removeTracesOf(backend, email);
  await finishPredecessorsOf(backend, uid);
  await removeAuthUser(backend.auth, uid);
  await removeHandles(backend, uid, closing);
}

/** One that fails does not hold up the rest. */
async function finishEach(backend: Backend, closings: Query<Closing>) {
  const faults: unknown[] = [];
  for (const { id } of (await closings.get()).docs) {
    await finishClosing(backend, id).catch((fault) => faults.push(fault));
  }
  if (faults.length > 0) throw new AggregateError(faults, 'Some accounts are not yet fully closed');
}

export const finishClosingsOf = (backend: Backend, email: string) =>
  finishEach(backend, lookUp(backend.db, 'closingsOfAddress', email));

export const finishPredecessorsOf = (backend: Backend, uid: string) =>
  finishEach(backend, lookUp(backend.db, 'closingsSucceededBy', uid));

export const finishAllClosings = (backend: Backend) => finishEach(backend, root(backend.db, 'closings'));
