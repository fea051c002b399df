import { Firestore, GrpcStatus, type Transaction } from 'firebase-admin/firestore';

function asAborted(error: Error & { code?: number }): never {
  if (/Transaction is invalid or closed/.test(error.message)) error.code = GrpcStatus.ABORTED;
  throw error;
}

/** The emulator has words of its own for a transaction that lost a lock. The SDK retries only Firestore's. */
export function retryLostLocks(db: Firestore) {
  db.runTransaction = <Result>(work: (tx: Transaction) => Promise<Result>, options?: object) =>
    (Firestore.prototype.runTransaction<Result>).call(db, (tx) => work(tx).catch(asAborted), options);
}
