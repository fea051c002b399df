import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { Refusal } from '@domain/refusals';

/** A throw discards a transaction's writes. Work that counts a wrong try returns its refusal instead. */
export async function commitThenRefuse<Result>(
  db: Firestore,
  work: (tx: Transaction) => Promise<Result | Refusal>,
) {
  const outcome = await db.runTransaction(work);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
