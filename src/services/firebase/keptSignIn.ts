import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

import { secureStorage } from '../secureStorage';

declare module 'firebase/auth' {
  // Only in the SDK's React Native build, whose typings TypeScript does not pick.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/**
 * `firebase:authUser:<apiKey>:[DEFAULT]` becomes `firebase.authUser`. Secure storage refuses those signs,
 * and with the API key in the name an update that changed it would sign everyone out.
 */
const secureKey = (key: string) => key.split(':').slice(0, 2).join('.');

const USER_KEY = 'firebase.authUser';

/** The sign-in in the phone's secure storage. */
export const keptSignIn = {
  persistence: getReactNativePersistence({
    getItem: (key) => secureStorage.getItem(secureKey(key)),
    setItem: (key, value) => secureStorage.setItem(secureKey(key), value),
    // The SDK also erases the user when its server answers 503 at launch, so only `forget` may.
    async removeItem(key) {
      if (secureKey(key) !== USER_KEY) await secureStorage.removeItem(secureKey(key));
    },
  }),

  /** Still there when the SDK has dropped the user on its own. */
  async refreshToken(): Promise<string | null> {
    const user = await secureStorage.getItem(USER_KEY);
    return (user && /"refreshToken":"([^"]+)"/.exec(user)?.[1]) || null;
  },

  forget: () => secureStorage.removeItem(USER_KEY),
};
