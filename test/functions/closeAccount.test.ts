import { randomUUID } from 'node:crypto';

import { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { afterEach, expect, test, vi } from 'vitest';

import { HOUR } from '@domain/days';
import { finishAllClosings } from '@functions/identity/closing';

import { uniqueAddress } from '../support/inbox';
import { familyFields, invite, joinFamily, makeFamily, signIn } from './support/household';
import { RACE_TIMEOUT } from './support/races';
import { createLoneServer } from './support/server';
import { everythingIn, snapshotOf } from './support/snapshot';

const CONFIRMED = { confirmation: ' delete ' };

afterEach(() => vi.restoreAllMocks());

async function livedInFamily() {
  const server = createLoneServer();
  const founder = await makeFamily(server);
  const second = await joinFamily(server, founder);
  await invite(founder, uniqueAddress());
  const fields = { name: 'Mia', icon: 'fox', color: '#E4572E', pictureView: false };
  await founder.run('addChild', { id: randomUUID(), fields });
  const { code } = await founder.run('issueTransfer', { language: 'en' });
  await second.run('requestPinReset', { attemptId: randomUUID(), language: 'en' });
  return { server, founder, second, code };
}

/** All but the counts for a network address, which name no family and no e-mail address. */
async function whatIsLeft(server) {
  const { documents, users } = await everythingIn(server);
  const isAnonymous = (path) => path.startsWith('usage/') && documents[path].addressTag === null;
  return [...Object.keys(documents).filter((path) => !isAnonymous(path)), ...users];
}

/** Closes the account on a server that dies after so many steps. Resolves to whether it was cut off. */
async function closeUntilCutOff({ server, founder }, steps) {
  const stepsOfClosing = [
    [Firestore.prototype, 'runTransaction'],
    [Firestore.prototype, 'recursiveDelete'],
    [WriteBatch.prototype, 'commit'],
    [server.auth, 'deleteUser'],
  ];
  for (const [owner, method] of stepsOfClosing) {
    const original = owner[method];
    vi.spyOn(owner, method).mockImplementation(function (...args) {
      return steps-- > 0 ? original.apply(this, args) : Promise.reject(new Error('cut off'));
    });
  }

  const reply = await founder.send('closeAccount', CONFIRMED).catch(() => null);
  vi.restoreAllMocks();
  expect(reply === null).toBe(steps < 0);
  return steps < 0;
}

test('closing leaves nothing of the family or its addresses', async () => {
  const { server, founder, second } = await livedInFamily();
  const kinds = (await whatIsLeft(server)).map((path) => path.split('/')[0]);
  expect(kinds).toEqual(
    expect.arrayContaining([
      'accounts',
      'addresses',
      'codes',
      'closings',
      'families',
      'transfers',
      'usage',
      founder.uid,
    ]),
  );

  await founder.run('closeAccount', CONFIRMED);

  expect(await whatIsLeft(server)).toEqual([]);
  for (const device of [founder, second]) {
    expect(await device.refusal('createFamily', familyFields())).toBe('deviceEnded');
    expect(await (await signIn(server, device.email)).refusal('sync')).toBe('noFamily');
  }
});

test('someone with no family closes without a PIN, and takes only their own invitation along', async () => {
  const server = createLoneServer();
  const other = await makeFamily(server);
  const before = await snapshotOf(server.db.doc(other.path));
  const newcomer = await signIn(server);
  await invite(other, newcomer.email);

  await newcomer.run('closeAccount', CONFIRMED);

  const stored = JSON.stringify(await everythingIn(server));
  for (const trace of [newcomer.email, newcomer.uid]) expect(stored).not.toContain(trace);
  expect(await snapshotOf(server.db.doc(other.path))).toEqual(before);
  expect(await other.refusal('renewParentMode')).toBeNull();
});

test('its first step blocks the family for everyone', async () => {
  const family = await livedInFamily();
  const { server, founder, second, code } = family;
  const guest = await signIn(server);
  await invite(founder, guest.email);
  await closeUntilCutOff(family, 1);

  expect((await server.read(founder.path)).ownerIdentity).toBe('');
  for (const device of [founder, second]) expect(await device.refusal('sync')).toBe('deviceEnded');
  expect(await guest.run('findInvitations')).toEqual([]);
  expect(await guest.refusal('acceptInvitation', { familyId: founder.familyId })).toBe('invitationGone');
  expect(await guest.refusal('redeemTransfer', { code })).toBe('badTransferCode');
  expect(await guest.refusal('createFamily', familyFields({ id: founder.familyId }))).toBe('badInput');
});

async function signInAfresh({ server, founder, second }) {
  const fresh = await signIn(server, second.email);
  expect(await fresh.refusal('sync')).toBe('noFamily');
  expect((await whatIsLeft(server)).join()).not.toMatch(new RegExp(`${founder.uid}|${founder.familyId}`));
  await fresh.run('closeAccount', CONFIRMED);
}

test.each([
  ['a retry', ({ founder }) => founder.run('closeAccount', CONFIRMED)],
  ['the next sign-in', signInAfresh],
  ['the sweep', ({ server }) => finishAllClosings(server)],
])('cut off after any step, it is finished by %s', { timeout: RACE_TIMEOUT }, async (_way, resume) => {
  let steps = 1;
  for (; ; steps++) {
    const family = await livedInFamily();
    if (!(await closeUntilCutOff(family, steps))) break;

    family.server.advance(HOUR);
    await resume(family);
    expect(await whatIsLeft(family.server), `after ${steps} steps`).toEqual([]);
  }
  expect(steps).toBeGreaterThan(10);
});
