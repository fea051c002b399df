import type { Backend } from '@/services/backend';
import { signInNoteIn } from '@/services/signInNote';
import type { InputOf } from '@domain/commands/catalog';

import type { CopyKeeper } from './copyKeeper';
import { inTurn } from './inTurn';
import type { OfflinePin } from './offlinePin';
import type { Queue } from './queue';
import { DONE, OFFLINE, type Outcome, type Server } from './server';
import { initialState, type ClientState, type Core } from './state';

interface Parts {
  server: Server;
  copyKeeper: CopyKeeper;
  queue: Queue;
  offlinePin: OfflinePin;
}

/** Who is signed in on this device, and what is wiped when that ends. */
export function createSession(core: Core, { server, copyKeeper, queue, offlinePin }: Parts) {
  const { store, backend, platform } = core;
  const note = signInNoteIn(platform.storage);
  // A transfer or a closing ends this device's own record before it answers. News of that waits its turn.
  const next = inTurn();
  let announcedUid: string | null = null;

  /** The queue stays in storage, for when the same family signs in here again. */
  async function wipe(
    session: ClientState['session'],
    signedOutBecause: ClientState['signedOutBecause'] = null,
  ) {
    store.setState(({ now, offline, inFront, copy: { clockOffset } }) => ({
      ...initialState(now),
      session,
      signedOutBecause,
      offline,
      inFront,
      copy: { clockOffset },
    }));
    await Promise.all([copyKeeper.erase(), offlinePin.forget()]);
  }

  async function end(because: ClientState['signedOutBecause']) {
    announcedUid = null;
    const to = await backend();
    // Side by side: storage that hangs or fails must not leave the device signed in, nor the reverse.
    await Promise.allSettled([wipe('signedOut', because), to.signOut(), note.erase()]);
  }

  /** Reading the device's id may need a fresh token, so this is tried again when the network returns. */
  async function identify() {
    const uid = announcedUid;
    if (!uid) return;
    const deviceId = await (await backend()).deviceId().catch(() => null);
    const { copy, identity, session } = store.getState();
    if (!deviceId) return store.setState({ offline: true });
    // A device that accepts an invitation keeps its id and changes account.
    const before = identity ?? { uid: copy.account?.id, deviceId: copy.device?.id };
    const isSameSignIn = session === 'signedIn' && before.uid === uid && before.deviceId === deviceId;
    if (uid !== announcedUid || (identity && isSameSignIn)) return;
    if (!isSameSignIn) await wipe('signedIn');
    store.setState({ identity: { uid, deviceId } });
    await note.write();
  }

  async function onUser() {
    const { session } = store.getState();
    if (announcedUid) await identify();
    else if (session !== 'signedOut') await end(session === 'signedIn' ? 'lost' : null);
  }

  const signInBy = (ask: () => Promise<Outcome<{ token: string }>>) =>
    next(async (): Promise<Outcome> => {
      const outcome = await ask();
      return outcome.ok ? server.reach((to) => to.signIn(outcome.result.token).then(() => DONE)) : outcome;
    });

  const leaveBy = (ask: () => Promise<Outcome>) =>
    next(async () => {
      // A browser that cannot download the backend cannot drop its sign-in either.
      if (!(await backend().catch(() => null))) return OFFLINE;
      const outcome = await ask();
      if (!outcome.ok) return outcome;
      await end(null);
      await queue.erase();
      return DONE;
    });

  return {
    verifyCode: (input: InputOf<'verifyCode'>) => signInBy(() => server.send('verifyCode', input)),
    redeemTransfer: (code: string) => signInBy(() => server.send('redeemTransfer', { code })),
    acceptInvitation: (familyId: string) => signInBy(() => server.send('acceptInvitation', { familyId })),

    /** Works offline too; the device's record then stays listed until a parent removes it. */
    signOut: () => leaveBy(() => server.send('signOut', {}).then(() => DONE)),
    leaveFamily: () => leaveBy(() => server.send('leaveFamily', {})),
    closeAccount: (confirmation: string) => leaveBy(() => server.send('closeAccount', { confirmation })),

    identify: () => next(identify),

    /** The server has said that the record this device is signed in with is gone. */
    noteEnded() {
      const ended = store.getState().identity;
      void next(async () => {
        const current = await (await backend()).deviceId().catch(() => ended?.deviceId);
        if (ended && store.getState().identity === ended && current === ended.deviceId) await end('ended');
      });
    },

    run: (to: Backend) =>
      to.watchUser((uid) => {
        announcedUid = uid;
        void next(onUser);
      }),
  };
}

export type Session = ReturnType<typeof createSession>;
