import type { Grant } from '@domain/commands/account';
import type { InputOf } from '@domain/commands/catalog';
import { MINUTE } from '@domain/days';
import { PARENT_MODE } from '@domain/limits';

import { inTurn } from './inTurn';
import type { OfflinePin } from './offlinePin';
import { OFFLINE, type Outcome, type Server } from './server';
import type { Core } from './state';

const RENEW_AFTER = MINUTE;
const CHECK_EVERY = 5000;

/** The device's side of the parent role: getting it, keeping it while in use, and letting it go. */
export function createParentMode({ store, platform, watch }: Core, server: Server, offlinePin: OfflinePin) {
  // A slow Lock must not land after the unlock that followed it.
  const next = inTurn();
  let pinVersion = 0;
  let activeAt = 0;
  let renewedAt = 0;
  let leftAt = 0;
  let locks = 0;

  const isUnlocked = () => store.getState().parentMode === 'unlocked';

  function enter(familyId: string | undefined, pin: string, ask: () => Promise<Outcome<Grant>>) {
    const locksBefore = locks;
    return next(async () => {
      const outcome = await ask();
      if (!outcome.ok) return outcome;
      pinVersion = outcome.result.pinVersion;
      activeAt = renewedAt = platform.now();
      // A parent who left before a slow answer came must not leave the door open for a child.
      if (locks === locksBefore) store.setState({ parentMode: 'unlocked' });
      else void giveBackRole();
      if (familyId) await offlinePin.keep(familyId, pin, outcome.result);
      return outcome;
    });
  }

  const enterWith = (pin: string, ask: () => Promise<Outcome<Grant>>) =>
    enter(store.getState().copy.family?.id, pin, ask);

  function leave(parentMode: 'locked' | 'lapsed') {
    const held = isUnlocked();
    store.setState({ parentMode });
    if (held) void giveBackRole();
  }

  const giveBackRole = () => next(() => server.send('lock', {}));

  function check() {
    const { copy, inFront } = store.getState();
    if (!isUnlocked()) return;
    const now = platform.now();
    if (inFront && copy.device?.role === 'parent') activeAt = now;
    const isAway = !inFront && now - leftAt >= PARENT_MODE.inBackground;
    if (isAway || now - activeAt >= PARENT_MODE.lasts) return leave('lapsed');
    if (activeAt <= renewedAt || now - renewedAt < RENEW_AFTER) return;
    renewedAt = now;
    void next(() => server.send('renewParentMode', {}));
  }

  function onForeground(inFront: boolean) {
    if (!inFront) leftAt = platform.now();
    // Timers sleep in the background, so the time away is judged on return too.
    else if (isUnlocked() && platform.now() - leftAt >= PARENT_MODE.inBackground) leave('lapsed');
  }

  /** Waits its turn, as the listener can bring this device's own new PIN before the answer does. */
  const onPinVersion = (version = 0) =>
    next(async () => {
      if (isUnlocked() && version > pinVersion) store.setState({ parentMode: 'lapsed' });
      await offlinePin.refresh();
    });

  return {
    giveBackRole,

    unlock: (pin: string) =>
      enterWith(pin, async () => {
        const outcome = await server.send('unlock', { pin });
        return outcome === OFFLINE ? offlinePin.check(pin) : outcome;
      }),
    createFamily: (input: InputOf<'createFamily'>) =>
      enter(input.id, input.pin, () => server.send('createFamily', input)),
    changePin: (input: InputOf<'changePin'>) => enterWith(input.pin, () => server.send('changePin', input)),
    resetPin: (input: InputOf<'resetPin'>) => enterWith(input.pin, () => server.send('resetPin', input)),

    lock() {
      locks += 1;
      leave('locked');
    },

    /** A parent has touched the screen or a key. */
    noteActivity() {
      check();
      activeAt = platform.now();
    },

    run() {
      const timer = setInterval(check, CHECK_EVERY);
      const stops = [
        watch((state) => state.inFront, onForeground),
        watch((state) => state.copy.family?.pinVersion, onPinVersion),
      ];
      return () => {
        clearInterval(timer);
        stops.forEach((stop) => stop());
      };
    },
  };
}
