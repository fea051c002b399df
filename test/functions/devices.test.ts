import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { FAMILY_PIN, makeFamily, signIn } from './support/household';
import { createServer } from './support/server';

const server = createServer();

const marking = ({ deviceId }, role, childId = null) => ({ deviceId, role, childId, pin: FAMILY_PIN });

test('a parent marks a device as one child’s, and later as their own', async () => {
  const founder = await makeFamily(server);
  const tablet = await signIn(server, founder.email);
  const childId = randomUUID();
  await founder.run('addChild', {
    id: childId,
    fields: { name: 'Mia', icon: 'fox', color: '#E4572E', pictureView: false },
  });

  await founder.run('setDeviceRole', marking(tablet, 'child', childId));
  expect(await tablet.record()).toMatchObject({ role: 'child', childId });

  await founder.run('setDeviceRole', marking(tablet, 'parent', childId));
  expect(await tablet.record()).toMatchObject({ role: 'parent', childId: null });
  expect(await tablet.refusal('renewParentMode')).toBe('parentModeNeeded');
});

test('a child’s device needs a child of the family', async () => {
  const founder = await makeFamily(server);

  expect(await founder.refusal('setDeviceRole', marking(founder, 'child'))).toBe('badInput');
  expect(await founder.refusal('setDeviceRole', marking(founder, 'child', randomUUID()))).toBe('childGone');
});

test('ending a device stops it at once, and a repeat says so', async () => {
  const founder = await makeFamily(server);
  const tablet = await signIn(server, founder.email);
  await founder.run('endDevice', { deviceId: tablet.deviceId });

  expect(await founder.refusal('endDevice', { deviceId: tablet.deviceId })).toBe('deviceGone');
  expect(await tablet.refusal('sync')).toBe('deviceEnded');
  expect(await founder.refusal('setDeviceRole', marking(tablet, 'shared'))).toBe('deviceGone');
});

test('another family’s device is out of reach', async () => {
  const [founder, stranger] = [await makeFamily(server), await makeFamily(server)];
  const before = await founder.record();

  expect(await stranger.refusal('endDevice', { deviceId: founder.deviceId })).toBe('deviceGone');
  expect(await stranger.refusal('setDeviceRole', marking(founder, 'parent'))).toBe('deviceGone');
  expect(await founder.record()).toEqual(before);
});
