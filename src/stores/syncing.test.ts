import { expect, onTestFinished, test, vi } from 'vitest';

import { HOUR, MINUTE } from '@domain/days';

import { LOST_REQUEST, SOUND } from '../../test/soak/support/link';
import { openInMemory } from '../../test/soak/support/memoryWorld';
import { OFFLINE } from './server';

test('dead Wi-Fi counts as offline, and the app recovers with no word from the system', async () => {
  const { app, link, clock, stored } = await openInMemory();
  link.set('dead');
  await app.tap('report');
  await clock.pass(10_000);
  expect([app.state().offline, app.statuses()]).toEqual([true, ['reported', 'open']]);
  expect(await app.server.send('sync', {})).toBe(OFFLINE);

  link.set('up');
  await clock.pass(15_000);
  expect([app.state().offline, stored()]).toEqual([false, ['reported']]);
});

test('at midnight the day turns at once, and the sync follows at a random moment of the next minute', async () => {
  const { home, app, clock } = await openInMemory();
  await clock.sleepUntil('2027-01-07T23:58:00Z');
  await clock.pass(1.5 * MINUTE);
  const random = vi.spyOn(Math, 'random').mockReturnValue(0.5);
  onTestFinished(() => random.mockRestore());

  await clock.pass(MINUTE - 1000);
  expect([app.cards()[0].date, home.books.family.closedThrough]).toEqual(['2027-01-08', '2027-01-06']);
  await clock.pass(2000);
  expect(home.books.family.closedThrough).toBe('2027-01-07');
});

test('one lost request does not make a working connection offline', async () => {
  const { app, link } = await openInMemory();
  link.fateOf = ({ name }) => (name === 'lock' ? LOST_REQUEST : SOUND);
  const [lost] = await app.finish(Promise.all([app.server.send('lock', {}), app.server.send('sync', {})]));
  expect([lost, app.state().offline]).toEqual([OFFLINE, false]);
});

test('a sign-in that could not be confirmed at launch is tried until it is', async () => {
  const { device, clock } = await openInMemory();
  const worksFrom = clock.now + 12_000;
  const app = await device.relaunch({
    adapt: (backend) => ({
      ...backend,
      deviceId: () => (clock.now < worksFrom ? Promise.reject(new Error('503')) : backend.deviceId()),
    }),
  });
  await clock.pass(20_000);
  expect(app.state()).toMatchObject({ identity: { uid: 'owner' }, offline: false });
});

test.each([-5, 5])('a clock moved by %d hours under the open app is corrected', async (hours) => {
  const { device, app, clock } = await openInMemory();
  device.skew = hours * HOUR;
  await clock.pass(2 * MINUTE + 1000);
  expect(app.serverNow()).toBeCloseTo(clock.now, -3);
});

test.each([-5, 5])('so is one moved by %d hours while a sync waits for its answer', async (hours) => {
  const { device, app, clock } = await openInMemory();
  app.setInFront(false);
  app.setInFront(true);
  await clock.pass(10);
  device.skew = hours * HOUR;
  await clock.pass(1000);
  expect(app.serverNow()).toBeCloseTo(clock.now, -3);
});

test('a command goes through when the system wrongly says that there is no network', async () => {
  const { app } = await openInMemory();
  app.store.setState({ offline: true });
  expect((await app.finish(app.server.send('sync', {}))).ok).toBe(true);
  expect(app.state().offline).toBe(false);
});
