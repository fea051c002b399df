import type { FirebaseApp } from 'firebase/app';
import * as lite from 'firebase/firestore/lite';

import type { Backend, Source } from '../backend';
import { toQuery } from './toQuery';

export type PrepareLite = (firestore: lite.Firestore) => void;

/** Reads with the lite SDK, which makes a plain request and keeps no cache. */
export function openBulkReads(app: FirebaseApp, prepare?: PrepareLite): Backend['readList'] {
  lite.setLogLevel('silent');
  const firestore = lite.getFirestore(app);
  prepare?.(firestore);

  return async <Doc extends { id: string }>(source: Source, after?: Doc) => {
    const { docs } = await lite.getDocs(toQuery(lite, firestore, source, after));
    return docs.map((entry) => entry.data() as Doc);
  };
}
