import { expect, test } from 'vitest';

import { LIMITS } from '@domain/limits';

import { uniqueAddress } from '../support/inbox';
import {
  deviceFrom,
  FAMILY_PIN,
  familyFields,
  invite,
  joinFamily,
  makeFamily,
  signIn,
} from './support/household';
import { outcomesOf, RACE_TIMEOUT } from './support/races';
import { createServer } from './support/server';

const server = createServer();

const inviting = (email) => ({ email, pin: FAMILY_PIN, language: 'en' });

async function invitedGuest() {
  const founder = await makeFamily(server);
  const guest = await signIn(server);
  await invite(founder, guest.email);
  return { founder, guest, invitation: { familyId: founder.familyId } };
}

test('an invited address sees the invitation, and once it accepts opens the household’s account', async () => {
  const { founder, guest, invitation } = await invitedGuest();
  expect(await guest.run('findInvitations')).toEqual([
    { ...invitation, familyName: 'The Parkers', invitedBy: founder.email },
  ]);
  expect(await guest.refusal('sync')).toBe('noFamily');

  const joined = deviceFrom(server, await guest.run('acceptInvitation', invitation), guest.email);

  for (const device of [joined, await signIn(server, guest.email)]) {
    expect(device.uid).toBe(founder.uid);
    expect(await device.record()).toMatchObject({ email: guest.email, founder: false, parentUntil: 0 });
  }
  expect(await server.list(`${founder.path}/parents`)).toMatchObject([
    { email: guest.email, status: 'joined' },
  ]);
  expect(await joined.run('findInvitations')).toEqual([]);
});

test('after a lost reply the former token can accept again, and cannot harm the family', async () => {
  const { founder, guest, invitation } = await invitedGuest();
  const first = deviceFrom(server, await guest.run('acceptInvitation', invitation), guest.email);
  const again = deviceFrom(server, await guest.run('acceptInvitation', invitation), guest.email);
  expect(again.claims).toEqual(first.claims);

  expect(await guest.refusal('createFamily', familyFields())).toBe('deviceEnded');
  await founder.run('endDevice', { deviceId: first.deviceId });
  expect(await guest.refusal('acceptInvitation', invitation)).toBe('deviceEnded');
  await guest.run('closeAccount', { confirmation: 'DELETE' });
  expect((await signIn(server, guest.email)).uid).toBe(founder.uid);
  expect(await founder.refusal('sync')).toBeNull();
});

test('an invitation that was never made, declined or withdrawn cannot be accepted', async () => {
  const { founder, guest, invitation } = await invitedGuest();
  const stranger = await signIn(server);
  expect(await stranger.refusal('acceptInvitation', invitation)).toBe('invitationGone');
  expect(await stranger.refusal('declineInvitation', invitation)).toBe('invitationGone');
  expect(await guest.run('findInvitations')).toHaveLength(1);

  await guest.run('declineInvitation', invitation);
  expect(await server.list(`${founder.path}/parents`)).toEqual([]);
  expect(await guest.refusal('acceptInvitation', invitation)).toBe('invitationGone');

  await invite(founder, guest.email);
  await founder.run('removeParent', { email: guest.email });
  expect(await guest.refusal('acceptInvitation', invitation)).toBe('invitationGone');
});

test('someone with a family cannot accept, and inviting them gives no hold on it', async () => {
  const [founder, other] = [await makeFamily(server), await makeFamily(server)];

  expect(await invite(founder, other.email)).toEqual({ mailed: true });
  expect(await other.refusal('acceptInvitation', { familyId: founder.familyId })).toBe('hasFamily');
  await founder.run('removeParent', { email: other.email });
  await invite(founder, other.email);
  await founder.run('closeAccount', { confirmation: 'DELETE' });

  expect(await other.refusal('sync')).toBeNull();
  expect((await signIn(server, other.email)).uid).toBe(other.uid);
});

test.each(['is removed', 'leaves'])(
  'a parent who %s is signed out, and next opens a fresh account',
  async (way) => {
    const founder = await makeFamily(server);
    const phone = await joinFamily(server, founder);
    const tablet = await signIn(server, phone.email);
    await phone.unlock();

    await (way === 'leaves' ? phone.run('leaveFamily') : founder.run('removeParent', { email: phone.email }));

    for (const device of [phone, tablet]) expect(await device.refusal('sync')).toBe('deviceEnded');
    expect(await founder.refusal('sync')).toBeNull();
    const fresh = await signIn(server, phone.email);
    expect(fresh.uid).not.toBe(founder.uid);
    expect(await fresh.refusal('acceptInvitation', { familyId: founder.familyId })).toBe('invitationGone');
    expect(await fresh.refusal('createFamily', familyFields())).toBeNull();
  },
);

test('another family’s parent cannot be removed', async () => {
  const [founder, stranger] = [await makeFamily(server), await makeFamily(server)];
  const phone = await joinFamily(server, founder);

  expect(await stranger.refusal('removeParent', { email: phone.email })).toBe('invitationGone');
  expect(await phone.refusal('sync')).toBeNull();
});

test('the founder can neither leave nor be removed', async () => {
  const founder = await makeFamily(server);

  expect(await founder.refusal('leaveFamily')).toBe('founderCannotLeave');
  expect(await founder.refusal('removeParent', { email: founder.email })).toBe('invitationGone');
  expect(await founder.refusal('sync')).toBeNull();
  expect((await signIn(server, founder.email)).uid).toBe(founder.uid);
});

test('invitations stop at a parent’s own address and at the limit', async () => {
  const founder = await makeFamily(server);
  const second = await joinFamily(server, founder);
  const pending = Array.from({ length: LIMITS.invitedParents - 1 }, () => uniqueAddress());
  for (const email of [...pending, pending[0]]) await invite(founder, email);

  for (const { email } of [founder, second]) {
    expect(await founder.refusal('inviteParent', inviting(email.toUpperCase()))).toBe('alreadyParent');
  }
  const { refused } = await founder.send('inviteParent', inviting(uniqueAddress()));
  expect(refused).toEqual({ reason: 'tooManyParents', limit: LIMITS.invitedParents });
});

test('a founder sends ten invitations a day at most', async () => {
  const founder = await makeFamily(server);
  const email = uniqueAddress();
  for (let count = 0; count < 10; count++) await invite(founder, email);

  expect(await founder.refusal('inviteParent', inviting(email))).toBe('tooManyTries');
  expect(server.mailsTo(email)).toHaveLength(10);
});

test('accepting twice and setting up, all at once, has one winner', { timeout: RACE_TIMEOUT }, async () => {
  const { guest, invitation } = await invitedGuest();
  const other = await makeFamily(server);
  await invite(other, guest.email);

  const { ok } = await outcomesOf([
    guest.send('acceptInvitation', invitation),
    guest.send('acceptInvitation', { familyId: other.familyId }),
    guest.send('createFamily', familyFields()),
  ]);
  expect(ok).toBe(1);
});
