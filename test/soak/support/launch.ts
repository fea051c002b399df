import { randomUUID } from 'node:crypto';

import { createClient } from '@/stores/client';
import { selectTodayRows } from '@/stores/daySelectors';
import { selectPhase } from '@/stores/selectors';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

/** One run of the real client on a simulated device. `adapt` may change the backend that it loads. */
export function launchApp(device, { adapt = (backend) => backend } = {}) {
  const { clock, disk, link } = device;
  let stepsLeft = Infinity;
  let tellForeground;

  /** A killed app gets no further: whatever it was waiting for never comes. */
  async function step() {
    if (--stepsLeft === 0) app.kill();
    if (!app.isAlive) await new Promise(() => {});
  }

  const killable =
    (work) =>
    (...args) =>
      step().then(() => work(...args).finally(step));

  // Storage takes a moment, in which other things can happen.
  const slowly =
    (work) =>
    (...args) =>
      new Promise((resolve) => clock.after(1, resolve)).then(() => work(...args));

  const watching = (method) => (target, observer) =>
    app.isAlive && device.signIn
      ? link.stream((through) => device.signIn.backend[method](target, through), observer)
      : () => {};

  const backend = {
    watchUser: device.watchUser,
    watchDocument: watching('watchDocument'),
    watchList: watching('watchList'),
    ...mapValues(
      {
        async deviceId() {
          if (link.state !== 'up') throw new Error('The token could not be refreshed.');
          return device.signIn.deviceId;
        },
        signOut: async () => device.setSignIn(null),
        call(envelope) {
          const signedOut = () => ({ now: clock.now, ok: false, refused: { reason: 'signedOut' } });
          return link.carry(envelope, device.signIn?.backend.call ?? signedOut);
        },
        async update(path, fields) {
          const { update } = device.signIn.backend;
          return link.carry(fields, (sent) => update(path, sent));
        },
        reconnect: async () => device.signIn?.backend.reconnect(),
      },
      killable,
    ),
  };

  const platform = {
    storage: mapValues(disk.storage, (work) => killable(slowly(work))),
    vault: null,
    now: () => clock.now + device.skew,
    after: (milliseconds, callback) => clock.after(milliseconds, () => void (app.isAlive && callback())),
    newId: randomUUID,
    watchNetwork(listener) {
      let told;
      function tell() {
        const connected = link.state !== 'down';
        if (connected !== told) listener((told = connected));
      }
      queueMicrotask(tell);
      return link.watch(tell);
    },
    watchForeground: (listener) => ((tellForeground = listener), () => (tellForeground = undefined)),
    ...device.platform,
  };

  const client = createClient({ loadBackend: async () => adapt(backend) }, platform);

  const app = {
    ...client,
    isAlive: true,
    onKill: new Set<() => void>(),
    state: client.store.getState,
    isReady: () => app.isAlive && selectPhase(app.state()) === 'ready',
    cards: () => selectTodayRows(app.state()),
    statuses: () => app.cards().map(({ status }) => status),
    setInFront: (inFront) => tellForeground?.(inFront),

    /** Waits for something that the app does, or for its death. */
    finish: (work) => clock.until(Promise.race([work, new Promise((resolve) => app.onKill.add(resolve))])),
    tap: (kind, card = app.cards()[0]) => app.finish(client.queue.act(kind, card)),

    /** The start and the end of each use of storage or the network count as steps. */
    killAfter: (steps) => void (stepsLeft = steps),
    kill() {
      if (!app.isAlive) return;
      app.onKill.forEach((tell) => tell());
      app.isAlive = false;
      client.disconnect();
    },
  };

  void client.open().then(() => app.isAlive && client.connect());
  return app;
}
