import { expect, test } from 'vitest';

import { familyFields, makeFamily, signIn } from './support/household';
import { outcomesOf, RACE_TIMEOUT } from './support/races';
import { createServer } from './support/server';
import { snapshotOf } from './support/snapshot';

const server = createServer({ now: '2027-01-12T03:00:00Z' });

test('a family starts on its own zone’s day, with notifications off and its founder unlocked', async () => {
  const founder = await makeFamily(server, { name: '  はると’s  ', timeZone: 'America/New_York' });

  expect(await server.read(founder.path)).toMatchObject({
    name: 'はると’s',
    ownerIdentity: founder.uid,
    closedThrough: '2027-01-10',
    lastSyncDay: '2027-01-11',
  });
  expect(await server.read(`${founder.path}/prefs/notifications`)).toEqual({
    id: 'notifications',
    familyId: founder.familyId,
    onReport: false,
    onRequest: false,
    byEmail: false,
    dailyReminder: null,
    deviceTokens: [],
  });
  expect((await server.read(`accounts/${founder.uid}`)).familyId).toBe(founder.familyId);
  expect(await founder.refusal('renewParentMode')).toBeNull();
});

test('a repeat changes nothing, and is no way past the PIN', async () => {
  const founder = await makeFamily(server);
  const again = familyFields({ id: founder.familyId, pin: '0000' });
  const before = await snapshotOf(server.db.doc(founder.path));

  expect(await founder.run('createFamily', again)).toEqual({ pinVersion: 1 });
  await founder.run('lock');
  expect(await founder.refusal('createFamily', again)).toBe('hasFamily');
  expect(await founder.refusal('renewParentMode')).toBe('parentModeNeeded');
  expect(await snapshotOf(server.db.doc(founder.path))).toEqual(before);
});

test('another family’s id cannot be taken', async () => {
  const founder = await makeFamily(server);
  const stranger = await signIn(server);

  expect(await stranger.refusal('createFamily', familyFields({ id: founder.familyId }))).toBe('badInput');
  expect((await server.read(founder.path)).ownerIdentity).toBe(founder.uid);
});

test('two devices that set up at once make one family', { timeout: RACE_TIMEOUT }, async () => {
  const one = await signIn(server);
  const devices = [one, await signIn(server, one.email)];
  const replies = devices.map((device) => device.send('createFamily', familyFields()));

  expect(await outcomesOf(replies)).toEqual({ ok: 1, hasFamily: 1 });
});
