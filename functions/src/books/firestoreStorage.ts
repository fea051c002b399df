import type { DocumentReference, Firestore, Query as FirestoreQuery } from 'firebase-admin/firestore';

import type { CollectionName, Query } from '@domain/model/collections';

import type { Shelf, Shelves, Storage, StoredFamily } from './storage';

/** Twice the default: a whole family tapping at once meets on the same few documents. */
const MAX_ATTEMPTS = 10;

function toFirestore<C extends CollectionName>(family: DocumentReference, query: Query<C>) {
  let built: FirestoreQuery = family.collection(query.from);
  for (const [field, operator, value] of query.where ?? []) built = built.where(field, operator, value);
  if (query.orderBy) built = built.orderBy(...query.orderBy);
  return query.limit ? built.limit(query.limit) : built;
}

export function firestoreStorage(db: Firestore, familyId: string, uid: string): Storage {
  const family = db.doc(`families/${familyId}`);
  const devices = db.collection(`accounts/${uid}/devices`);
  const refOf = (shelf: Shelf, id: string) => family.collection(shelf).doc(id);

  return (work) =>
    db.runTransaction(
      (transaction) =>
        work({
          family: async () => (await transaction.get(family)).data() as StoredFamily | undefined,
          async getMany<S extends Shelf>(shelf: S, ids: string[]) {
            const docs = await transaction.getAll(...ids.map((id) => refOf(shelf, id)));
            return docs.filter((doc) => doc.exists).map((doc) => doc.data() as Shelves[S]);
          },
          async list<C extends CollectionName>(query: Query<C>) {
            const { docs } = await transaction.get(toFirestore(family, query));
            return docs.map((doc) => doc.data() as Shelves[C]);
          },
          async deviceIdsOf(childId) {
            const { docs } = await transaction.get(devices.where('childId', '==', childId));
            return docs.map((doc) => doc.id);
          },
          write(changes) {
            if (changes.family) transaction.set(family, changes.family);
            for (const { shelf, id, doc } of changes.writes) {
              if (doc) transaction.set(refOf(shelf, id), doc);
              else transaction.delete(refOf(shelf, id));
            }
            for (const id of changes.freedDeviceIds) {
              transaction.update(devices.doc(id), { role: 'shared', childId: null });
            }
          },
        }),
      { maxAttempts: MAX_ATTEMPTS },
    );
}
