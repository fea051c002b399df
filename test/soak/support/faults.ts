import { DAY, HOUR, MINUTE } from '@domain/days';
import { LIMITS } from '@domain/limits';

import { LOST_REPLY, LOST_REQUEST, SOUND } from './link';

/** No call is under way for longer. */
export const LONGEST_DELAY = 70_000;

/** All that goes wrong in a soak, at random. */
export function createFaults({ dice: { pick, chance }, family, oracle, tally }) {
  const delay = () => pick([800, 4000, 12_000, LONGEST_DELAY]);

  const onTheWire = {
    'request lost': () => LOST_REQUEST,
    'reply lost': () => LOST_REPLY,
    'request repeated': () => ({ ...SOUND, requests: [20, delay()] }),
    'request delayed': () => ({ ...SOUND, requests: [delay()] }),
    'reply delayed': () => ({ ...SOUND, reply: delay() }),
  };

  function damage({ disk, app }, kind) {
    const key = pick(disk.keysOf(kind));
    if (!key) return false;
    if (kind === 'queue') oracle.noteDamage(key);
    if (chance(0.5)) disk.damage(key);
    else disk.values.set(key, disk.values.get(key).slice(0, pick([0, 5, 60])));
    if (chance(0.7)) app.kill();
  }

  function strand({ app, link, disk }) {
    link.set(pick(['down', 'dead']));
    disk.room = 0;
    app.killAfter(pick([40, 80, 160]));
  }

  const abandoned = [];

  /** Its record stays behind. A parent clears old ones, or the limit on devices would end the test's own. */
  async function loseSignIn(device) {
    if (!device.signIn) return false;
    abandoned.push(device.signIn.deviceId);
    device.setSignIn(null);
    if (abandoned.length > LIMITS.devices / 2)
      await family.send('endDevice', { deviceId: abandoned.shift() });
  }

  /** How often each comes up. One that finds nothing to spoil returns false. */
  const onTheDevice = {
    'network down': [8, ({ link }) => link.set('down')],
    'dead Wi-Fi': [6, ({ link }) => link.set('dead')],
    'killed at rest': [3, ({ app }) => app.kill()],
    'killed between steps': [10, ({ app }) => app.killAfter(pick([...Array(40).keys()]) + 1)],
    'storage full': [4, ({ disk }) => void (disk.room = pick([0, 0, 1000, disk.used()]))],
    'killed offline with storage full': [4, strand],
    'storage unreadable': [1, ({ disk }) => void (disk.unreadable = true)],
    'removals refused': [1, ({ disk }) => void (disk.refusesRemovals = true)],
    'queue damaged': [8, (device) => damage(device, 'queue')],
    'copy damaged': [2, (device) => damage(device, 'copy')],
    'clock wrong': [
      4,
      (device) => void (device.skew = pick([1, -1]) * pick([7 * MINUTE, 5 * HOUR, DAY, 400 * DAY])),
    ],
    'sign-in lost': [1, loseSignIn],
    'device ended': [
      1,
      ({ signIn }) => signIn !== null && family.send('endDevice', { deviceId: signIn.deviceId }),
    ],
  };
  const weighted = Object.entries(onTheDevice).flatMap(([name, [weight]]) => Array(weight).fill(name));

  return {
    spoilCalls({ link }) {
      link.fateOf = () => {
        if (!chance(0.15)) return SOUND;
        const name = pick(Object.keys(onTheWire));
        tally.count('Faults on the wire', name);
        return onTheWire[name]();
      };
    },

    async strike(device) {
      const name = pick(weighted);
      if ((await onTheDevice[name][1](device)) !== false) tally.count('Faults on devices', name);
    },

    /** Lets some of what is wrong pass. */
    ease({ link, disk }) {
      if (link.state !== 'up' && chance(0.2)) link.set('up');
      if (chance(0.15)) disk.mend();
    },

    /** Ends every fault but a wrong clock, which is the app's to deal with. */
    mend({ app, link, disk }) {
      app.killAfter(Infinity);
      disk.mend();
      link.fateOf = () => SOUND;
      if (link.state !== 'up') link.set('up');
    },
  };
}
