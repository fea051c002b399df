import { subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Backend, Stop } from '@/services/backend';
import type { Platform } from '@/services/platform';
import type { Services } from '@/services/services';
import { signInNoteIn } from '@/services/signInNote';

import { createCopyKeeper } from './copyKeeper';
import { createDecide } from './decisions';
import { runFeeds } from './feeds';
import { createOfflinePin } from './offlinePin';
import { createParentMode } from './parentMode';
import { createQueue } from './queue';
import { createServer } from './server';
import { createSession } from './session';
import { initialState, type Core } from './state';
import { runSyncing } from './syncing';

/** One device's state and all that can be done with it. It knows nothing of React or Expo. */
export function createClient({ loadBackend, pushNotifier }: Services, platform: Platform) {
  const store = createStore(subscribeWithSelector(() => initialState(platform.now())));
  const stops: Stop[] = [];
  let loading: Promise<Backend> | undefined;
  let syncing: ReturnType<typeof runSyncing> | undefined;
  let isListening = false;

  async function load() {
    try {
      return await loadBackend();
    } catch (error) {
      // On web the backend is a download, which the next call tries again.
      loading = undefined;
      throw error;
    }
  }

  async function backend() {
    const loaded = await (loading ??= load());
    if (syncing && !isListening) {
      isListening = true;
      const events = { deviceEnded: session.noteEnded, inDoubt: syncing.syncIfIdle };
      stops.push(session.run(loaded), runFeeds(core, loaded, events));
    }
    return loaded;
  }

  const core: Core = {
    store,
    platform,
    backend,
    serverNow: () => platform.now() + store.getState().copy.clockOffset,
    watch: store.subscribe,
  };

  const server = createServer(core);
  const copyKeeper = createCopyKeeper(core);
  const offlinePin = createOfflinePin(core);
  const queue = createQueue(core, server, copyKeeper);
  const parentMode = createParentMode(core, server, offlinePin);
  const session = createSession(core, { server, copyKeeper, queue, offlinePin });

  return {
    store,
    server,
    queue,
    session,
    parentMode,
    decide: createDecide(core, server),
    pushNotifier,
    newId: platform.newId,
    serverNow: core.serverNow,

    /** Fills the store from what the device has saved. The first screen needs no more. */
    async open() {
      const copy = await copyKeeper.read();
      if (!copy) {
        // Not on a phone, where a sign-in can outlive the note and Firebase is no download.
        const isVisitor = !platform.vault && (await signInNoteIn(platform.storage).isAbsent());
        return store.setState({ session: isVisitor ? 'signedOut' : 'unknown' });
      }
      store.setState({ copy, now: platform.now() + copy.clockOffset });
      await Promise.all([queue.load(), offlinePin.refresh()]);
      store.setState({ session: 'signedIn' });
    },

    /** Starts everything that talks to the server. */
    connect() {
      syncing = runSyncing(core, { server, queue, session });
      stops.push(
        syncing.stop,
        copyKeeper.run(),
        parentMode.run(),
        core.watch((state) => state.identity, queue.flush),
        core.watch(
          (state) => state.copy.family?.id,
          (familyId) => familyId && queue.load().then(queue.flush),
        ),
      );
      backend().catch(() => store.setState({ offline: true }));
      // Parent mode ends on a relaunch, on the server too.
      if ((store.getState().copy.device?.parentUntil ?? 0) > core.serverNow()) void parentMode.giveBackRole();
    },

    disconnect() {
      stops.splice(0).forEach((stop) => stop());
      syncing = undefined;
      isListening = false;
    },
  };
}

export type Client = ReturnType<typeof createClient>;
