import type { Stop } from '@/services/backend';
import { MINUTE } from '@domain/days';

import type { Queue } from './queue';
import { selectPhase, selectToday } from './selectors';
import type { Server } from './server';
import type { Session } from './session';
import type { Core } from './state';

const RETRY_EVERY = 5000;

/**
 * Syncs at launch, on each new day, on return to the front and, while offline, every few seconds. The
 * answer closes past days, sets the clock, and is the proof of a connection that lets the queue go.
 */
export function runSyncing(
  { store, platform, backend, serverNow, watch }: Core,
  { server, queue, session }: { server: Server; queue: Queue; session: Session },
) {
  let underWay = 0;
  let cancelTick: Stop | undefined;
  let cancelSync: Stop | undefined;
  let cancelRetry = platform.after(RETRY_EVERY, retry);

  /** The device has slept or its clock has been set, and only the server can tell which. */
  const isFarFrom = (expected: number) => Math.abs(platform.now() - expected) > MINUTE;

  async function sync() {
    if (!store.getState().identity) void session.identify();
    if (store.getState().session === 'signedOut') return;
    cancelSync?.();
    underWay += 1;
    const { identity } = store.getState();
    const startedAt = platform.now();
    const outcome = await server.attempt('sync', {});
    underWay -= 1;
    const isEnded = !outcome.ok && outcome.refused.reason === 'deviceEnded';
    if (isEnded && identity === store.getState().identity) return session.noteEnded();
    void queue.flush();
    if (isFarFrom(startedAt)) syncIfIdle();
  }

  const syncIfIdle = (): void => void (underWay === 0 && sync());

  /** Every open device in a time zone meets midnight together, and no screen waits for that sync. */
  function syncWithinAMinute() {
    if (underWay > 0) return;
    cancelSync?.();
    cancelSync = platform.after(Math.floor(Math.random() * MINUTE), syncIfIdle);
  }

  function tick() {
    store.setState({ now: serverNow() });
    const wait = MINUTE - (serverNow() % MINUTE);
    const due = platform.now() + wait;
    cancelTick?.();
    cancelTick = platform.after(wait, () => {
      if (store.getState().inFront && isFarFrom(due)) syncWithinAMinute();
      tick();
      // Storage may hold more than the store does: another tab's actions, or ones it could not read before.
      void queue.flush();
    });
  }

  async function onOffline(offline: boolean) {
    if (offline || !store.getState().identity) return;
    void queue.flush();
    // Failing that, the streams come back after the SDK's own back-off.
    await (await backend()).reconnect().catch(() => {});
  }

  function retry() {
    const { offline, identity, inFront, queue: actions } = store.getState();
    const isWaiting = selectPhase(store.getState()) === 'loading' || actions.some(({ refused }) => !refused);
    if (inFront && (offline || !identity || isWaiting)) syncIfIdle();
    cancelRetry = platform.after(RETRY_EVERY, retry);
  }

  const stops = [
    platform.watchNetwork((connected) => {
      if (connected !== store.getState().offline) return;
      store.setState({ offline: !connected });
      if (connected) void sync();
    }),
    platform.watchForeground((inFront) => {
      if (inFront === store.getState().inFront) return;
      store.setState({ inFront });
      if (!inFront) return;
      tick();
      syncIfIdle();
    }),
    watch((state) => state.offline, onOffline),
    watch((state) => state.copy.clockOffset, tick),
    watch(
      (state) => (state.copy.family ? selectToday(state) : null),
      (today, before) => today && (before ? syncWithinAMinute() : syncIfIdle()),
    ),
  ];
  tick();
  if (store.getState().copy.family) syncIfIdle();

  return {
    syncIfIdle,
    stop() {
      cancelRetry();
      cancelSync?.();
      cancelTick?.();
      stops.forEach((stop) => stop());
    },
  };
}
