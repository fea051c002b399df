import { expect, test } from 'vitest';

import { selectWaiting } from '@/stores/selectors';
import { DAY } from '@domain/days';

import { FAMILY_PIN } from '../functions/support/household';
import { verdict } from '../support/books/plans';
import { auditBooks, expectAgreement } from './support/audit';
import { createWorld, newProject } from './support/emulatedWorld';
import { SCALE, TIME_LIMIT } from './support/scale';
import { createTally } from './support/tally';

const EVE = Date.parse('2027-01-10T12:00:00Z');
const ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

async function moveIn(project, place) {
  const world = await createWorld(EVE, { project, patience: TIME_LIMIT });
  const family = await world.addFamily();
  const points = (place % 100) + 1;
  const children = [await family.addChild('Mia'), await family.addChild('Ben')];
  const taskId = await family.addTask('Make bed', children, { points });
  const rewardId = await family.addReward('Ice cream', 1);
  return { world, family, points, children, taskId, rewardId };
}

/** The app opens and closes yesterday, both children report, a parent approves, and one child gets a reward. */
async function doMorning({ world, family, children, rewardId }) {
  const { clock } = world;
  await clock.sleepUntil(EVE + DAY);
  const device = world.addDevice({ signIn: world.connect(family.claims) });
  const app = device.launch();
  await clock.waitFor(() => expect(app.isReady()).toBe(true));

  async function approve(kind, count) {
    const waiting = () => selectWaiting(app.state())[kind];
    await clock.waitFor(() => expect(waiting()).toHaveLength(count));
    const outcome = await app.finish(app.decide(waiting().map((item) => verdict(item, true))));
    expect(outcome).toEqual({ ok: true, result: { refused: [] } });
  }

  for (const card of app.cards()) await app.tap('report', card);
  await app.finish(app.parentMode.unlock(FAMILY_PIN));
  await approve('reports', 2);
  await app.finish(
    app.server.send('applyForReward', { id: app.newId(), rewardId, childId: children[0], cost: 1 }),
  );
  await approve('requests', 1);
  await expectAgreement(world, family, [device]);
  await clock.pass(200);
  await world.close();
  return [...device.disk.values];
}

test(`${SCALE.families} families do their morning together`, { timeout: TIME_LIMIT }, async () => {
  const [project, tally, homes] = [await newProject(), createTally(), []];
  while (homes.length < SCALE.families) homes.push(await moveIn(project, homes.length));
  for (const { world } of homes) {
    world.onServed = ({ name }, reply) => tally.count(reply.ok ? 'Commands' : 'Refused', name);
  }

  const saved = await Promise.all(homes.map(doMorning));

  expect(tally.groups.Refused).toBeUndefined();
  for (const [place, { world, family, points, children, taskId, rewardId }] of homes.entries()) {
    const home = await auditBooks(world, family);
    expect(children.map((id) => home.points(id).balance)).toEqual([points - 1, points]);
    expect(children.map((id) => home.row(taskId, id, '2027-01-10').status)).toEqual(['missed', 'missed']);

    const [request] = home.all('requests');
    const own = [family.familyId, family.uid, family.deviceId, ...children, taskId, rewardId, request.id];
    const actions = home.all('occurrences').flatMap((row) => row.actionIds);
    const named = JSON.stringify([home.family, home.everything(), saved[place]]).match(ID);
    expect(actions).toHaveLength(2);
    expect(new Set(named)).toEqual(new Set([...own, ...actions]));
    tally.count('Families', 'right to the point, with no id but their own');
  }
  tally.print(`${SCALE.families} families at once`);
});
