import * as lite from 'firebase/firestore/lite';

import type { Source } from '../backend';
import { toQuery } from './toQuery';

/** Past this many rows, the full SDK takes longer to sort them into its cache than a request of their own takes. */
const BULK = 100;

export const isBulk = ({ limit = 0 }: Source) => limit > BULK;

export async function readInBulk<Doc extends { id: string }>(
  firestore: lite.Firestore,
  source: Source,
  after?: Doc,
) {
  const { docs } = await lite.getDocs(toQuery(lite, firestore, source, after));
  return docs.map((entry) => entry.data() as Doc);
}
