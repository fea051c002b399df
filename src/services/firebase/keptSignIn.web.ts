import { indexedDBLocalPersistence } from 'firebase/auth';

/** The sign-in in Firebase's own browser storage, which keeps nothing once the SDK drops the user. */
export const keptSignIn = {
  persistence: indexedDBLocalPersistence,
  refreshToken: async (): Promise<string | null> => null,
  forget: async () => {},
};
