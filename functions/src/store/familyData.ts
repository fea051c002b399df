import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { Refusal } from '@domain/refusals';

/** For a document that every family has. */
export function familyData<Row>(row: DocumentSnapshot<Row>) {
  const data = row.data();
  if (!data) throw new Refusal('noFamily');
  return data;
}
