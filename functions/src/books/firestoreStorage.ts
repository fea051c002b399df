import { isDeepStrictEqual } from 'node:util';

import {
  FieldValue,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Query as FirestoreQuery,
  type Transaction,
} from 'firebase-admin/firestore';

import type { CollectionName, Query } from '@domain/model/collections';

import { devicesOf, familyRef } from '../store/refs';
import { batchedReads } from './batchedReads';
import type { Shelf, Shelves, Storage, StorageTransaction, StoredFamily } from './storage';

/** Twice the default: a whole family tapping at once meets on the same few documents. */
const MAX_ATTEMPTS = 10;

function toFirestore<C extends CollectionName>(family: DocumentReference, query: Query<C>) {
  let built: FirestoreQuery = family.collection(query.from);
  for (const [field, operator, value] of query.where ?? []) built = built.where(field, operator, value);
  if (query.orderBy) built = built.orderBy(...query.orderBy);
  return query.limit ? built.limit(query.limit) : built;
}

/** Writing only these leaves standing whatever the app has just edited directly, such as a child's name. */
const changedFields = (before: DocumentData, after: DocumentData) =>
  Object.fromEntries(
    Object.entries(after).filter(([field, value]) => !isDeepStrictEqual(value, before[field])),
  );

function open(tx: Transaction, family: DocumentReference, devices: CollectionReference): StorageTransaction {
  const refOf = (shelf: Shelf, id: string) => family.collection(shelf).doc(id);
  const read = batchedReads(tx);

  // Queries run beside the transaction, not in it, where the emulator would lock that collection for every
  // family. They stay true because every write also raises this counter, which is read (and so held) first.
  const version = family.collection('private').doc('books');
  let versionHeld: Promise<unknown> | undefined;

  return {
    family: async () => (await tx.get(family)).data() as StoredFamily | undefined,

    async getMany<S extends Shelf>(shelf: S, ids: string[]) {
      const docs = await read(...ids.map((id) => refOf(shelf, id)));
      return docs.filter((doc) => doc.exists).map((doc) => doc.data() as Shelves[S]);
    },

    async list<C extends CollectionName>(query: Query<C>) {
      await (versionHeld ??= read(version));
      const { docs } = await toFirestore(family, query).get();
      return docs.map((doc) => doc.data() as Shelves[C]);
    },

    async deviceIdsOf(childId) {
      const { docs } = await tx.get(devices.where('childId', '==', childId));
      return docs.map((doc) => doc.id);
    },

    write(changes) {
      if (changes.family) tx.set(family, changes.family);
      if (changes.writes.length > 0) tx.set(version, { version: FieldValue.increment(1) }, { merge: true });
      for (const { shelf, id, doc, before } of changes.writes) {
        if (!doc) tx.delete(refOf(shelf, id));
        else if (before) tx.update(refOf(shelf, id), changedFields(before, doc));
        else tx.set(refOf(shelf, id), doc);
      }
      for (const id of changes.freedDeviceIds) tx.update(devices.doc(id), { role: 'shared', childId: null });
    },
  };
}

export const firestoreStorage =
  (db: Firestore, familyId: string, uid: string): Storage =>
  (work) =>
    db.runTransaction((tx) => work(open(tx, familyRef(db, familyId), devicesOf(db, uid))), {
      maxAttempts: MAX_ATTEMPTS,
    });
