import { onIdTokenChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';

import type { Backend } from '../backend';
import { keptSignIn } from './keptSignIn';

const REOPEN_AFTER = 10_000;

/** Storage that fails this often in a row is not coming back, and signing in afresh is the way on. */
const FAILED_READS_AT_MOST = 3;

/** The token server's words for a sign-in that is over. A bad API key gets a 400 too, with other words. */
const ENDED = /TOKEN_EXPIRED|USER_DISABLED|USER_NOT_FOUND|INVALID_REFRESH_TOKEN|PROJECT_NUMBER_MISMATCH/;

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
  let failedReads = 0;

  /** The SDK drops its user after an outage and after a revocation alike. The token server tells them apart. */
  async function isReallySignedOut() {
    const refreshToken = await keptSignIn.refreshToken().catch(() => false as const);
    failedReads = refreshToken === false ? failedReads + 1 : 0;
    if (refreshToken === false) return failedReads >= FAILED_READS_AT_MOST;
    if (!refreshToken) return true;
    const response = await fetch(`${tokenUrl}?key=${auth().config.apiKey}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
    });
    return response.status === 400 && ENDED.test(await response.text());
  }

  return {
    watchUser(listener) {
      let timer: ReturnType<typeof setTimeout>;
      let watching = true;
      // Tokens are watched rather than users: after a transfer the same user has a new device record.
      const watch = () =>
        onIdTokenChanged(auth(), async (user) => {
          if (user) return listener(user.uid);
          const signedOut = await isReallySignedOut().catch(() => false);
          if (!watching || auth().currentUser) return;
          if (signedOut) return listener(null);
          stop();
          timer = setTimeout(() => reopen().then(() => (stop = watch())), REOPEN_AFTER);
        });
      let stop: () => void = watch();
      return () => {
        watching = false;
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
