import { expect, test } from 'vitest';

import { openInMemory } from '../../test/soak/support/memoryWorld';

async function withTwoQueued() {
  const world = await openInMemory();
  world.link.set('down');
  for (const card of world.app.cards()) await world.app.tap('report', card);
  return world;
}

test('in full storage the copy makes way for a report', async () => {
  const { app, link, disk } = await openInMemory();
  link.set('down');
  disk.room = disk.used();
  await app.tap('report');
  expect([disk.keysOf('queue').length, app.state().unsavedActions]).toEqual([1, []]);
});

test('a report that storage refused is flagged, and saved with the copy once there is room', async () => {
  const { device, app, link, disk, clock } = await openInMemory();
  link.set('down');
  disk.room = 0;
  await app.tap('report');
  expect([app.statuses(), app.state().unsavedActions.length]).toEqual([['reported', 'open'], 1]);

  disk.mend();
  await clock.pass(6000);
  expect(app.state().unsavedActions).toEqual([]);
  expect((await device.relaunch()).statuses()).toEqual(['reported', 'open']);
});

test.each([
  ['damaged', (disk, key) => disk.damage(key)],
  ['unreadable', (disk, key) => (disk.unreadable = key)],
  ["another's double", (disk, key) => disk.values.set(key, disk.values.get(disk.keysOf('queue')[1]))],
])('a saved action that is %s gets a notice, and costs no other', async (_, spoil) => {
  const { device, link, disk, clock, received } = await withTwoQueued();
  spoil(disk, disk.keysOf('queue')[0]);
  const app = await device.relaunch();
  link.set('up');
  await clock.pass(10_000);
  expect([app.state().queueUnreadable, app.statuses(), received()]).toEqual([
    true,
    ['open', 'reported'],
    ['report'],
  ]);

  await app.finish(app.queue.dismissUnreadable());
  expect([app.state().queueUnreadable, disk.keysOf('queue')]).toEqual([false, []]);
});

test('damage to an action that the app still holds is repaired', async () => {
  const { device, disk, clock } = await withTwoQueued();
  disk.damage(disk.keysOf('queue')[0]);
  await clock.pass(6000);
  const app = await device.relaunch();
  expect([app.state().queueUnreadable, app.statuses()]).toEqual([false, ['reported', 'reported']]);
});

test('a queue that could not be read at launch is sent once it can be', async () => {
  const { device, link, disk, clock, stored } = await withTwoQueued();
  device.app.kill();
  disk.unreadable = true;
  link.set('up');
  const app = await device.relaunch();
  expect(app.state().queueUnreadable).toBe(true);

  disk.mend();
  await clock.pass(60_000);
  expect([app.state().queueUnreadable, stored()]).toEqual([false, ['reported', 'reported']]);
});

test('an action that storage will not remove is sent once, not for ever', async () => {
  const { app, link, disk, clock, received } = await withTwoQueued();
  disk.refusesRemovals = true;
  link.set('up');
  await clock.pass(120_000);
  expect([received(), app.state().queue]).toEqual([['report', 'report'], []]);
});

test('an undo follows an unsent report that storage will not remove', async () => {
  const { device, app, link, disk, clock } = await withTwoQueued();
  disk.refusesRemovals = true;
  await app.tap('undo');
  const reopened = await device.relaunch();
  link.set('up');
  await clock.pass(10_000);
  expect([reopened.statuses(), reopened.state().queue]).toEqual([['open', 'reported'], []]);
});
