import { createDisk } from './disk';
import { launchApp } from './launch';
import { createLink } from './link';

/**
 * All that outlasts a run of the app: storage, network, clock and sign-in. A sign-in is
 * `{ uid, deviceId, backend }`, whose backend reaches the server with no fault in between.
 */
export function createDevice(clock, { signIn = null, saved = {}, ...platform } = {}) {
  const userWatchers = new Set<() => void>();

  const device = {
    clock,
    signIn,
    platform,
    disk: createDisk(saved),
    link: createLink(clock),
    /** How far its clock is ahead. */
    skew: 0,
    /** The latest run of the app. */
    app: null,

    setSignIn(next) {
      device.signIn = next;
      [...userWatchers].forEach((tell) => tell());
    },

    watchUser(listener) {
      const tell = () => userWatchers.has(tell) && listener(device.signIn?.uid ?? null);
      userWatchers.add(tell);
      queueMicrotask(tell);
      return () => void userWatchers.delete(tell);
    },

    /** Beside a run that is still going, this is a second browser tab. */
    launch: (options?) => (device.app = launchApp(device, options)),

    async relaunch(options?) {
      device.app?.kill();
      device.launch(options);
      await clock.pass(200);
      return device.app;
    },
  };
  return device;
}
