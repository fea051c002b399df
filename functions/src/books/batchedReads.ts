import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

/**
 * Sends a transaction's simultaneous reads as one request, and one request at a time. Side by side, one
 * read could abort the transaction while another fails first with "closed", which is never retried.
 */
export function batchedReads(tx: Pick<Transaction, 'getAll'>) {
  let latest: Promise<DocumentSnapshot[]> = Promise.resolve([]);
  let waiting: DocumentReference[] = [];

  function send() {
    const refs = waiting;
    waiting = [];
    return tx.getAll(...refs);
  }

  return async (...refs: DocumentReference[]) => {
    const from = waiting.length;
    if (from === 0) latest = latest.then(send);
    waiting.push(...refs);
    return (await latest).slice(from, from + refs.length);
  };
}
