import { expect, onTestFinished, test } from 'vitest';

import { DAY, MINUTE } from '@domain/days';

import { createDice } from '../../dev/sample/dice';
import { auditBooks, expectAgreement } from './support/audit';
import { createWorld } from './support/emulatedWorld';
import { createFaults, LONGEST_DELAY } from './support/faults';
import { createOracle } from './support/oracle';
import { createPeople } from './support/people';
import { SCALE, TIME_LIMIT } from './support/scale';
import { createTally } from './support/tally';

const START = Date.parse('2027-03-08T13:00:00Z');
const ACTIONS_A_SITTING = 20;
const SITTINGS_BETWEEN_AGREEMENTS = 10;
const SITTINGS_BETWEEN_AUDITS = 50;

/** In New York, seconds before each clock change and before the end of its day. */
const DELICATE_TIMES = ['03-14T06:59', '03-15T03:59', '11-07T05:59', '11-08T04:59'].map((time) =>
  Date.parse(`2027-${time}:45Z`),
);

/** The times at which the family is at its devices. */
function planSittings({ pick, chance }) {
  const end = START + SCALE.days * DAY;
  const fixed = [...DELICATE_TIMES.filter((time) => time < end), end];
  const below = (count) => pick([...Array(count).keys()]);
  const nearMidnight = () => pick([15, 16, 17, 18, 19]) * 60 * MINUTE - 15_000;
  const random = () =>
    START + below(SCALE.days) * DAY + (chance(0.3) ? nearMidnight() : below(1440) * MINUTE);
  const length = Math.ceil(SCALE.actions / ACTIONS_A_SITTING) - fixed.length;
  return [...fixed, ...Array.from({ length }, random)].sort((a, b) => a - b);
}

async function furnish(family) {
  const children = [await family.addChild('Mia'), await family.addChild('Ben'), await family.addChild('Sam')];
  await family.addTask('Make bed', children);
  await family.addTask('Pack bag', children);
  await family.addTask('Brush teeth', children, { trusted: true });
  await family.addTask('Lay table', children, { sharing: 'turns' });
  await family.addTask('Feed cat', children, { sharing: 'anyone' });
  await family.addReward('Ice cream', 10);
}

test(
  'three devices under every fault lose nothing, pay once and agree',
  { timeout: TIME_LIMIT },
  async () => {
    const world = await createWorld(START);
    const { clock } = world;
    const family = await world.addFamily();
    const [dice, oracle, tally] = [createDice(SCALE.seed), createOracle(), createTally()];
    const faults = createFaults({ dice, family, oracle, tally });
    const people = createPeople({ dice, oracle, tally });
    onTestFinished(() => tally.print(`Three devices, ${SCALE.days} days, seed ${SCALE.seed}`));

    world.onServed = (envelope, reply) => {
      tally.count('Server answers', reply.ok ? 'ok' : reply.refused.reason);
      oracle.noteServed(envelope, reply);
    };
    await furnish(family);
    const devices = [];
    while (devices.length < 3) devices.push(await world.openDevice(family, { newId: people.newId }));
    devices.forEach(oracle.watch);

    /** As a person would: open the app if it is closed, and sign in if it asks. */
    async function pickUp(device) {
      if (!device.app.isAlive) {
        device.launch();
        oracle.watch(device);
        await clock.pass(20);
      }
      device.app.setInFront(true);
      if (!device.signIn && device.link.state === 'up') device.setSignIn(await world.signIn(family.email));
    }

    async function sit() {
      devices.forEach(faults.spoilCalls);
      for (let actions = 0; actions < ACTIONS_A_SITTING;) {
        const device = dice.pick(devices);
        faults.ease(device);
        await pickUp(device);
        if (dice.chance(0.15)) await faults.strike(device);
        if (device.app.isReady()) {
          await people.act(device);
          actions += 1;
        }
        await clock.pass(dice.pick([0, 30, 500, 2000, 6000]));
      }
      for (const { app } of devices) app.setInFront(dice.chance(0.3));
    }

    async function comeToRest() {
      devices.forEach(faults.mend);
      // The app may take two minutes to notice that its clock was moved.
      await clock.pass(LONGEST_DELAY + 2 * MINUTE);
      await expectAgreement(world, family, devices, pickUp);
      tally.count('Checks passed', 'all devices agree');
    }

    async function audit() {
      await family.send('sync', {});
      const home = await auditBooks(world, family);
      const { fates, breaches } = oracle.judge(home);
      for (const fate of fates) tally.count('Taps', fate);
      expect(breaches).toEqual([]);
      tally.count('Checks passed', 'books and taps add up');
    }

    const sittings = planSittings(dice);
    for (const [index, time] of sittings.entries()) {
      await clock.sleepUntil(time);
      await sit();
      const left = sittings.length - 1 - index;
      if (left % SITTINGS_BETWEEN_AGREEMENTS === 0) await comeToRest();
      if (left % SITTINGS_BETWEEN_AUDITS > 0) continue;
      await audit();
      if (left > 0) console.log(`${(index + 1) * ACTIONS_A_SITTING} actions, no breach so far.`);
    }
    expect(tally.groups.Taps.delivered).toBeGreaterThan(SCALE.actions / 10);
  },
);
