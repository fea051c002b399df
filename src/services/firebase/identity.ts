import { onIdTokenChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';

import type { Backend } from '../backend';
import { keptSignIn } from './keptSignIn';

const REOPEN_AFTER = 10_000;

interface Options {
  auth: () => Auth;
  /** Starts the SDK afresh, which makes it read the kept sign-in again. */
  reopen: () => Promise<void>;
  tokenUrl: string;
}

export function firebaseIdentity({
  auth,
  reopen,
  tokenUrl,
}: Options): Pick<Backend, 'watchUser' | 'deviceId' | 'signIn' | 'signOut'> {
  /** The SDK drops its user after an outage and after a revocation alike. Only the second gets a 400. */
  async function isReallySignedOut() {
    const refreshToken = await keptSignIn.refreshToken();
    if (!refreshToken) return true;
    const response = await fetch(`${tokenUrl}?key=${auth().config.apiKey}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
    });
    return response.status === 400;
  }

  return {
    watchUser(listener) {
      let timer: ReturnType<typeof setTimeout>;
      // Tokens are watched rather than users: after a transfer the same user has a new device record.
      const watch = () =>
        onIdTokenChanged(auth(), async (user) => {
          if (user) return listener(user.uid);
          if (await isReallySignedOut().catch(() => false)) return listener(null);
          stop();
          timer = setTimeout(() => reopen().then(() => (stop = watch())), REOPEN_AFTER);
        });
      let stop: () => void = watch();
      return () => {
        clearTimeout(timer);
        stop();
      };
    },

    async deviceId() {
      const token = await auth().currentUser?.getIdTokenResult();
      if (!token) throw new Error('Nobody is signed in.');
      return String(token.claims.device);
    },

    async signIn(token) {
      await signInWithCustomToken(auth(), token);
    },

    async signOut() {
      await keptSignIn.forget();
      await signOut(auth());
    },
  };
}
