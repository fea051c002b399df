import { expect, test } from 'vitest';

import { SOUND } from '../../test/soak/support/link';
import { openInMemory } from '../../test/soak/support/memoryWorld';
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
