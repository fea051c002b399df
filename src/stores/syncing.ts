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
  let minuteTimer: ReturnType<typeof setTimeout> | undefined;

  async function sync() {
    if (store.getState().session === 'signedOut') return;
    underWay += 1;
    if (!store.getState().identity) void session.identify();
    const { identity } = store.getState();
    const outcome = await server.attempt('sync', {});
    underWay -= 1;
    if (outcome.ok) void queue.flush();
    else if (outcome.refused.reason === 'deviceEnded' && identity === store.getState().identity)
      session.noteEnded();
  }

  const syncIfIdle = () => void (underWay === 0 && sync());

  function tick() {
    store.setState({ now: serverNow() });
    clearTimeout(minuteTimer);
    minuteTimer = setTimeout(tick, MINUTE - (serverNow() % MINUTE));
  }

  async function onOffline(offline: boolean) {
    if (offline || !store.getState().identity) return;
    void queue.flush();
    await (await backend()).reconnect();
  }

  const retryTimer = setInterval(() => {
    const { offline, inFront, queue: actions } = store.getState();
    const isStuck =
      offline || selectPhase(store.getState()) === 'loading' || actions.some(({ refused }) => !refused);
    if (inFront && isStuck) syncIfIdle();
  }, RETRY_EVERY);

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
      (today) => today && syncIfIdle(),
    ),
  ];
  tick();
  if (store.getState().copy.family) syncIfIdle();

  return {
    syncIfIdle,
    stop() {
      clearInterval(retryTimer);
      clearTimeout(minuteTimer);
      stops.forEach((stop) => stop());
    },
  };
}
