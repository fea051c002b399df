/** Firebase treats a project whose id starts with `demo-` as one that exists only in the emulators. */
export const PROJECT_ID = 'demo-tidyfinch';
export const REGION = 'us-central1';
export const LOOPBACK = '127.0.0.1';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 1025,
  inbox: 1080,
  expo: 8081,
};

export const INBOX_URL = `http://${LOOPBACK}:${PORTS.inbox}`;
export const FUNCTIONS_URL = `http://${LOOPBACK}:${PORTS.functions}/${PROJECT_ID}/${REGION}`;

/** Milliseconds that the emulated functions add to the real time, for one call. */
export const CLOCK_OFFSET_HEADER = 'x-clock-offset';

/** Points firebase-admin at the emulators. Without the last two, Google's auth library looks for a cloud. */
export const ADMIN_ENV = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK}:9`,
};
