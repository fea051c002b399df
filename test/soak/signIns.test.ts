import { expect, test } from 'vitest';

import { expectAgreement } from './support/audit';
import { createWorld } from './support/emulatedWorld';

/** A device that is offline, with two reports in its queue. */
async function withTwoQueued() {
  const world = await createWorld('2027-01-11T13:00:00Z');
  const family = await world.addFamily();
  await family.addTask('Make bed', [await family.addChild('Mia'), await family.addChild('Ben')]);
  const device = await world.openDevice(family);
  device.link.set('down');
  for (const card of device.app.cards()) await device.app.tap('report', card);

  const stored = async () => (await family.list('occurrences')).map(({ status }) => status);
  return { world, clock: world.clock, family, device, disk: device.disk, stored };
}

test('Update: a start on a damaged copy stays signed in, and both queued reports arrive', async () => {
  const { world, clock, family, device, disk, stored } = await withTwoQueued();
  const { signIn } = device;
  disk.damage('tidyfinch.copy.tasks');
  await device.relaunch();
  await clock.pass(60_000);

  device.link.set('up');
  await clock.waitFor(async () => expect(await stored()).toEqual(['reported', 'reported']));
  await expectAgreement(world, family, [device]);
  expect(device.signIn).toBe(signIn);
});

test('an ended device wipes its copy and keeps its queue for the same family, never another', async () => {
  const { world, clock, family, device, disk, stored } = await withTwoQueued();
  const { app } = device;
  async function end(owner) {
    await owner.send('endDevice', { deviceId: device.signIn.deviceId });
    device.link.set('up');
    await clock.waitFor(() => expect([device.signIn, disk.keysOf('copy')]).toEqual([null, []]));
    expect(app.state()).toMatchObject({ session: 'signedOut', signedOutBecause: 'ended', queue: [] });
    expect(Object.keys(app.state().copy)).toEqual(['clockOffset']);
    expect(disk.keysOf('queue')).toHaveLength(2);
  }

  await end(family);
  expect([...disk.values].join()).not.toMatch(/Mia|Make bed|Parkers|@/);

  const neighbours = await world.addFamily();
  const sent = [];
  world.onServed = ({ name }) => sent.push(name);
  device.setSignIn(await world.signIn(neighbours.email));
  await expectAgreement(world, neighbours, [device]);
  await clock.pass(60_000);
  expect(new Set(sent)).toEqual(new Set(['sync']));
  await end(neighbours);

  device.setSignIn(await world.signIn(family.email));
  await clock.waitFor(() => expect(disk.keysOf('queue')).toEqual([]));
  expect(await stored()).toEqual(['reported', 'reported']);
});

test("a copy left behind under another family's sign-in is wiped, and its queue stays unsent", async () => {
  const { world, clock, device, disk } = await withTwoQueued();
  const neighbours = await world.addFamily();
  const sent = [];
  world.onServed = ({ name }) => sent.push(name);
  device.app.kill();
  device.setSignIn(await world.signIn(neighbours.email));
  device.link.set('up');

  await device.relaunch();
  await expectAgreement(world, neighbours, [device]);
  await clock.pass(60_000);
  expect(sent).not.toContain('actOnTask');
  expect([...disk.values].join()).not.toMatch(/Mia|Make bed/);
  expect(disk.keysOf('queue')).toHaveLength(2);
});

test('Sign out wipes the copy and the queue, also offline', async () => {
  const { clock, device, disk, stored } = await withTwoQueued();
  expect(await device.app.finish(device.app.session.signOut())).toMatchObject({ ok: true });
  device.link.set('up');
  await clock.pass(60_000);

  expect([device.signIn, disk.values.size, await stored()]).toEqual([null, 0, []]);
  expect(device.app.state()).toMatchObject({ session: 'signedOut', signedOutBecause: null });
});
