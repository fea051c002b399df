import { expect, test } from 'vitest';

import { SOUND } from '../../test/soak/support/link';
import { openInMemory } from '../../test/soak/support/memoryWorld';
import { selectPhase } from './selectors';
import { OFFLINE } from './server';

test('Sign out does not pretend when the sign-in cannot be reached', async () => {
  const { device, link } = await openInMemory();
  link.set('down');
  const app = await device.relaunch({ adapt: () => Promise.reject(new Error('The download failed.')) });
  expect([await app.finish(app.session.signOut()), app.isReady()]).toEqual([OFFLINE, true]);
});

test('a refusal that arrives after Sign out leaves nothing behind', async () => {
  const { home, app, link, disk, clock } = await openInMemory();
  const [card] = app.cards();
  await home.send('deleteTask', { id: card.taskId });
  link.fateOf = ({ name }) => (name === 'actOnTask' ? { ...SOUND, reply: 2000 } : SOUND);
  await app.tap('report', card);
  await app.finish(app.session.signOut());
  await clock.pass(10_000);
  expect(disk.values.size).toBe(0);
});

test('a lost sign-in wipes the copy, and the queue goes out when the family is back', async () => {
  const { device, app, link, disk, clock, stored } = await openInMemory();
  const { signIn } = device;
  link.set('down');
  await app.tap('report');
  device.setSignIn(null);
  link.set('up');
  await clock.pass(10_000);
  expect([app.state().signedOutBecause, disk.keysOf('copy'), stored()]).toEqual(['lost', [], []]);

  device.setSignIn(signIn);
  await clock.pass(10_000);
  expect(stored()).toEqual(['reported']);
});

test('a sign-in is finished when the network drops right after it and comes back', async () => {
  const { device, app, link, clock } = await openInMemory();
  const { signIn } = device;
  await app.finish(app.session.signOut());
  device.setSignIn(signIn);
  link.set('dead');
  await clock.pass(10_000);
  link.set('up');
  await clock.pass(20_000);
  expect([app.isReady(), app.state().offline]).toEqual([true, false]);
});

test.each(['closeAccount', 'leaveFamily'])(
  '%s does not pass for done on a device that was ended',
  async (way) => {
    const { device, clock } = await openInMemory();
    const refusal = { ok: false, refused: { reason: 'deviceEnded' } };
    const app = await device.relaunch({
      adapt: (backend) => ({
        ...backend,
        call: async (sent) => (sent.name === way ? { now: clock.now, ...refusal } : backend.call(sent)),
      }),
    });
    expect(await app.finish(app.session[way]('DELETE'))).toEqual(refusal);
  },
);

test('without a copy, only a browser that was signed in waits for Firebase', async () => {
  const { device, disk, clock } = await openInMemory();
  const phaseWithoutFirebase = async () =>
    selectPhase((await device.relaunch({ adapt: () => new Promise(() => {}) })).state());

  device.app.kill();
  for (const key of disk.keysOf('copy')) disk.values.delete(key);
  expect(await phaseWithoutFirebase()).toBe('loading');
  disk.values.clear();
  expect(await phaseWithoutFirebase()).toBe('signedOut');

  // Firebase still has the last word.
  const app = await device.relaunch();
  await clock.pass(10_000);
  expect(app.isReady()).toBe(true);
});
