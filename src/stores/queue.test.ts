import { describe, expect, test } from 'vitest';

import { LOST_REPLY, SOUND } from '../../test/soak/support/link';
import { openInMemory } from '../../test/soak/support/memoryWorld';

test('an undo removes a report that was never sent', async () => {
  const { app, link, disk, clock, received } = await openInMemory({ trusted: true });
  link.set('down');
  await app.tap('report');
  await app.tap('undo');
  expect([app.statuses(), disk.keysOf('queue')]).toEqual([['open', 'open'], []]);

  link.set('up');
  await clock.pass(10_000);
  expect(received()).toEqual([]);
});

test('it does after a restart too, and spares a report made elsewhere since', async () => {
  const { home, mia, device, app, link, clock, received, stored } = await openInMemory();
  link.set('down');
  await app.tap('report');
  const reopened = await device.relaunch();
  await reopened.tap('undo');
  expect(reopened.statuses()).toEqual(['open', 'open']);
  await home.report(reopened.cards()[0].taskId, mia);

  link.set('up');
  await clock.pass(10_000);
  expect([received(), stored(), reopened.state().queue]).toEqual([['undo'], ['reported'], []]);
});

test('a second undo takes back the report that the first one spared', async () => {
  const { home, mia, device, app, link, clock, stored } = await openInMemory();
  link.set('down');
  await app.tap('report');
  const reopened = await device.relaunch();
  await home.report(reopened.cards()[0].taskId, mia);
  await reopened.tap('undo');
  await reopened.tap('undo');

  link.set('up');
  await clock.pass(10_000);
  expect(stored()).toEqual(['open']);
});

test.each([Infinity, 0])('an undo follows a report whose reply was lost (room: %d)', async (room) => {
  const { device, app, link, disk, clock, stored } = await openInMemory();
  link.set('down');
  await app.tap('report');
  Object.assign(disk, { room, refusesRemovals: room === 0 });
  link.fateOf = ({ name }) => (name === 'actOnTask' ? LOST_REPLY : SOUND);
  link.set('up');
  await clock.pass(1000);
  expect(stored()).toEqual(['reported']);

  app.kill();
  disk.mend();
  const reopened = await device.relaunch();
  await reopened.tap('undo');
  link.fateOf = () => SOUND;
  await clock.pass(20_000);
  expect([stored(), reopened.state().queue]).toEqual([['open'], []]);
});

test('a double tap is one action', async () => {
  const { app, link } = await openInMemory();
  link.set('down');
  await app.finish(Promise.all([1, 2].map(() => app.queue.act('report', app.cards()[0]))));
  expect(app.state().queue).toHaveLength(1);
});

test('a card that was undone elsewhere can be reported again while the first reply is missing', async () => {
  const { home, app, link, clock, stored } = await openInMemory();
  link.fateOf = () => LOST_REPLY;
  await app.tap('report');
  await clock.pass(100);
  await home.send('actOnTask', { ...app.state().queue[0].action, id: app.newId(), kind: 'undo' });
  await clock.pass(100);
  expect(app.statuses()).toEqual(['open', 'open']);

  await app.tap('report');
  link.fateOf = () => SOUND;
  await clock.pass(20_000);
  expect(stored()).toEqual(['reported']);
});

test('a refusal holds up nothing, and stays through a restart until it is dismissed', async () => {
  const { home, device, app, link, disk, clock, stored } = await openInMemory();
  link.set('down');
  for (const card of app.cards()) await app.tap('report', card);
  await home.send('deleteTask', { id: app.cards()[0].taskId });
  link.set('up');
  await clock.pass(1000);

  const reopened = await device.relaunch();
  expect([stored(), reopened.state().queue]).toMatchObject([
    ['reported'],
    [{ refused: { reason: 'taskGone' } }],
  ]);
  await reopened.finish(reopened.queue.dismiss(reopened.state().queue[0]));
  expect(disk.keysOf('queue')).toEqual([]);
});

describe('two browser tabs on one storage', () => {
  test('lose nothing: the one left open sends what both queued', async () => {
    const { device, app, link, disk, clock, stored } = await openInMemory();
    const second = device.launch();
    await clock.pass(200);
    link.set('down');
    await second.tap('report', second.cards()[1]);
    await app.tap('report');
    app.kill();

    link.set('up');
    await clock.pass(1000);
    expect([stored(), disk.keysOf('queue')]).toEqual([['reported', 'reported'], []]);
  });

  test('do not send a report that the other has taken back', async () => {
    const { device, app, link, clock, received } = await openInMemory();
    link.set('down');
    await app.tap('report');
    const second = device.launch();
    await clock.pass(200);
    await second.tap('undo');

    link.set('up');
    await clock.pass(10_000);
    expect(received()).not.toContain('report');
    expect(app.statuses()).toEqual(['open', 'open']);
  });

  test('send the undo of a report that the other has sent', async () => {
    const { device, app, link, clock, stored } = await openInMemory();
    link.set('down');
    await app.tap('report');
    // This tab hears nothing until the first has had its try.
    const second = device.launch({
      adapt: (backend) => new Promise((load) => clock.after(2000, () => load(backend))),
    });
    await clock.pass(200);
    link.fateOf = () => LOST_REPLY;
    link.set('up');
    await clock.pass(200);
    app.kill();

    await second.tap('undo');
    link.fateOf = () => SOUND;
    await clock.pass(20_000);
    expect(stored()).toEqual(['open']);
  });
});
