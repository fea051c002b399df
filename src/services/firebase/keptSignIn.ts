import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

import { secureStorage } from '../secureStorage';

declare module 'firebase/auth' {
  // Only in the SDK's React Native build, whose typings TypeScript does not pick.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/**
 * The SDK's own key is `firebase:authUser:<apiKey>:[DEFAULT]`. Secure storage refuses those signs, and with
 * the API key in the name an update that changed it would sign everyone out.
 */
const USER_KEY = 'firebase.authUser';

/** Its only other key is a probe. Were that write to fail once, the SDK would keep the sign-in in memory. */
const isUser = (key: string) => key.startsWith('firebase:authUser:');

/** The sign-in in the phone's secure storage. */
export const keptSignIn = {
  persistence: getReactNativePersistence({
    getItem: async (key) => (isUser(key) ? secureStorage.getItem(USER_KEY) : null),
    async setItem(key, value) {
      if (isUser(key)) await secureStorage.setItem(USER_KEY, value);
    },
    // The SDK also erases the user when its server answers 503 at launch, so only `forget` may.
    async removeItem() {},
  }),

  /** Still there when the SDK has dropped the user on its own. Null when nothing usable is kept. */
  async refreshToken(): Promise<string | null> {
    const user = await secureStorage.getItem(USER_KEY);
    try {
      return (JSON.parse(user ?? '') as { stsTokenManager: { refreshToken: string } }).stsTokenManager
        .refreshToken;
    } catch {
      return null;
    }
  },

  forget: () => secureStorage.removeItem(USER_KEY),
};
