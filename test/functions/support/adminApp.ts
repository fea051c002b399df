import { getApps, initializeApp } from 'firebase-admin/app';
import { Firestore, getFirestore, GrpcStatus } from 'firebase-admin/firestore';

/** The emulator has words of its own for a transaction that lost a lock. The SDK retries only Firestore's. */
function asAborted(error) {
  if (/Transaction is invalid or closed/.test(error.message)) error.code = GrpcStatus.ABORTED;
  throw error;
}

function open(projectId) {
  const app = initializeApp({ projectId }, projectId);
  const db = getFirestore(app);
  db.runTransaction = (work, options) =>
    Firestore.prototype.runTransaction.call(db, (tx) => work(tx).catch(asAborted), options);
  return app;
}

export const adminApp = (projectId) => getApps().find(({ name }) => name === projectId) ?? open(projectId);
