import * as full from 'firebase/firestore';

import type { Backend, Observer, Source } from '../backend';
import { toQuery } from './toQuery';

const documentsOf = <Doc>(snapshot: full.QuerySnapshot) => snapshot.docs.map((entry) => entry.data() as Doc);

/** The network and the rules refuse as a matter of course. Anything else, a missing index say, is a fault. */
function reportIfFault(error: full.FirestoreError) {
  if (!['unavailable', 'permission-denied', 'unauthenticated', 'aborted'].includes(error.code))
    console.error(error);
}

/** Offline, the SDK answers from its empty cache. That must never pass for "the family has nothing". */
const confirmed = <Snapshot extends { metadata: full.SnapshotMetadata }, Value>(
  observer: Observer<Value>,
  read: (snapshot: Snapshot) => Value,
) => ({
  next: (snapshot: Snapshot) =>
    snapshot.metadata.fromCache ? observer.stalled() : observer.next(read(snapshot)),
  error(error: full.FirestoreError) {
    reportIfFault(error);
    observer.ended();
  },
});

const WITH_METADATA = { includeMetadataChanges: true };

export function firestoreDocuments(
  firestore: () => full.Firestore,
): Pick<Backend, 'update' | 'watchDocument' | 'watchList' | 'readList' | 'reconnect'> {
  let lastRestart = Promise.resolve();

  /** Restarting the connection fails every read under way, which must not pass for being offline again. */
  const readList: Backend['readList'] = async (source, after) => {
    const restart = lastRestart;
    await restart;
    try {
      return documentsOf(await full.getDocsFromServer(toQuery(full, firestore(), source, after)));
    } catch (error) {
      reportIfFault(error as full.FirestoreError);
      if (restart === lastRestart) throw error;
      return readList(source, after);
    }
  };

  return {
    async update(path, fields) {
      try {
        // A plain write would wait in memory while offline and die with the app. A transaction fails.
        await full.runTransaction(
          firestore(),
          async (write) => write.update(full.doc(firestore(), path), { ...fields }),
          {
            maxAttempts: 1,
          },
        );
        return true;
      } catch (error) {
        if (['permission-denied', 'not-found'].includes((error as full.FirestoreError).code)) return false;
        throw error;
      }
    },

    watchDocument: <Doc>(path: string, observer: Observer<Doc | null>) =>
      full.onSnapshot(
        full.doc(firestore(), path),
        WITH_METADATA,
        confirmed(observer, (snapshot) => (snapshot.data() as Doc | undefined) ?? null),
      ),

    watchList: <Doc>(source: Source, observer: Observer<Doc[]>) =>
      full.onSnapshot(
        toQuery(full, firestore(), source),
        WITH_METADATA,
        confirmed(observer, documentsOf<Doc>),
      ),

    readList,

    reconnect() {
      const restart = full.disableNetwork(firestore()).then(() => full.enableNetwork(firestore()));
      lastRestart = restart.catch(() => {});
      return restart;
    },
  };
}
