import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { retryLostLocks } from '../../../dev/functions/retryLostLocks';

function open(projectId) {
  const app = initializeApp({ projectId }, projectId);
  retryLostLocks(getFirestore(app));
  return app;
}

export const adminApp = (projectId) => getApps().find(({ name }) => name === projectId) ?? open(projectId);
