import {
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  startAfter,
  where,
  type Firestore,
  type FirestoreError,
  type QueryConstraint,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';

import type { Backend, Observer, Source } from '../backend';

function toQuery(firestore: Firestore, source: Source, after?: Record<string, unknown>) {
  const constraints: QueryConstraint[] = (source.where ?? []).map((filter) => where(...filter));
  const [field, direction] = source.orderBy ?? [];
  if (field) constraints.push(orderBy(field, direction));
  // Rows written in one transaction share their time, so a page also ends on an id.
  if (after)
    constraints.push(
      orderBy(documentId(), direction),
      startAfter(...(field ? [after[field]] : []), after.id),
    );
  if (source.limit) constraints.push(limit(source.limit));
  return query(collection(firestore, source.path), ...constraints);
}

const documentsOf = <Doc>(snapshot: QuerySnapshot) => snapshot.docs.map((entry) => entry.data() as Doc);

/** The network and the rules refuse as a matter of course. Anything else, a missing index say, is a fault. */
function reportIfFault(error: FirestoreError) {
  if (!['unavailable', 'permission-denied', 'unauthenticated', 'aborted'].includes(error.code))
    console.error(error);
}

/** Offline, the SDK answers from its empty cache. That must never pass for "the family has nothing". */
const confirmed = <Snapshot extends { metadata: SnapshotMetadata }, Value>(
  observer: Observer<Value>,
  read: (snapshot: Snapshot) => Value,
) => ({
  next: (snapshot: Snapshot) =>
    snapshot.metadata.fromCache ? observer.stalled() : observer.next(read(snapshot)),
  error(error: FirestoreError) {
    reportIfFault(error);
    observer.ended();
  },
});

const WITH_METADATA = { includeMetadataChanges: true };

export function firestoreDocuments(
  firestore: () => Firestore,
): Pick<Backend, 'update' | 'watchDocument' | 'watchList' | 'readList' | 'reconnect'> {
  let lastRestart = Promise.resolve();

  /** Restarting the connection fails every read under way, which must not pass for being offline again. */
  const readList: Backend['readList'] = async (source, after) => {
    const restart = lastRestart;
    await restart;
    try {
      return documentsOf(await getDocsFromServer(toQuery(firestore(), source, after)));
    } catch (error) {
      reportIfFault(error as FirestoreError);
      if (restart === lastRestart) throw error;
      return readList(source, after);
    }
  };

  return {
    async update(path, fields) {
      try {
        // A plain write would wait in memory while offline and die with the app. A transaction fails.
        await runTransaction(
          firestore(),
          async (write) => write.update(doc(firestore(), path), { ...fields }),
          {
            maxAttempts: 1,
          },
        );
        return true;
      } catch (error) {
        if (['permission-denied', 'not-found'].includes((error as FirestoreError).code)) return false;
        throw error;
      }
    },

    watchDocument: <Doc>(path: string, observer: Observer<Doc | null>) =>
      onSnapshot(
        doc(firestore(), path),
        WITH_METADATA,
        confirmed(observer, (snapshot) => (snapshot.data() as Doc | undefined) ?? null),
      ),

    watchList: <Doc>(source: Source, observer: Observer<Doc[]>) =>
      onSnapshot(toQuery(firestore(), source), WITH_METADATA, confirmed(observer, documentsOf<Doc>)),

    readList,

    reconnect() {
      const restart = disableNetwork(firestore()).then(() => enableNetwork(firestore()));
      lastRestart = restart.catch(() => {});
      return restart;
    },
  };
}
