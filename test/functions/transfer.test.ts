import { describe, expect, test } from 'vitest';

import { DAY, HOUR } from '@domain/days';

import { uniqueAddress } from '../support/inbox';
import { deviceFrom, invite, joinFamily, makeFamily, signIn } from './support/household';
import { outcomesOf, RACE_TIMEOUT } from './support/races';
import { createLoneServer, createServer } from './support/server';
import { everythingIn } from './support/snapshot';

const server = createServer();

const issue = async (founder) => ({ code: (await founder.run('issueTransfer', { language: 'en' })).code });

test('a code has eight unambiguous characters, is mailed to the founder and is stored hashed', async () => {
  const founder = await makeFamily(server);
  const { code, ...rest } = await founder.run('issueTransfer', { language: 'en' });

  expect(code).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
  expect(rest).toEqual({ expiresAt: server.now + DAY, mailed: true });
  expect(server.mailsTo(founder.email).at(-1).text).toContain(code);
  expect(JSON.stringify(await server.read(`transfers/${founder.familyId}`))).not.toContain(code);
});

describe.each(['founding', 'invited', 'new'])('redeemed with the %s address', (kind) => {
  test('leaves one founder on one locked device, and nobody else', async () => {
    const old = await makeFamily(server);
    const second = await joinFamily(server, old);
    await invite(old, uniqueAddress());
    await server.db.doc(`${old.path}/prefs/notifications`).update({ deviceTokens: ['old phone'] });
    const email = { founding: old.email, invited: second.email, new: uniqueAddress() }[kind];
    const spare = await signIn(server, email);
    const caller = await signIn(server, email);

    const next = deviceFrom(server, await caller.run('redeemTransfer', await issue(old)), email);

    expect((await server.read(old.path)).ownerIdentity).toBe(next.uid);
    expect(await next.record()).toMatchObject({ founder: true, parentUntil: 0 });
    expect(await server.list(`${old.path}/parents`)).toEqual([]);
    expect((await server.read(`${old.path}/prefs/notifications`)).deviceTokens).toEqual([]);
    for (const device of [old, second, spare]) expect(await device.refusal('sync')).toBe('deviceEnded');
    for (const dropped of [old.email, second.email].filter((address) => address !== email)) {
      expect(await (await signIn(server, dropped)).refusal('sync')).toBe('noFamily');
    }

    const later = await signIn(server, email);
    await later.unlock();
    expect(await later.refusal('issueTransfer', { language: 'en' })).toBeNull();
  });
});

test('a move to another address leaves nothing of the former account', async () => {
  const lone = createLoneServer();
  const old = await makeFamily(lone);
  await (await signIn(lone)).run('redeemTransfer', await issue(old));

  const stored = JSON.stringify(await everythingIn(lone));
  expect(stored).toContain(old.familyId);
  expect(stored).not.toContain(old.uid);
  expect(stored).not.toContain(old.email);
});

test('a code works once, though the device that used it may ask again', async () => {
  const { code } = await issue(await makeFamily(server));
  const next = await signIn(server);
  await next.run('redeemTransfer', { code: ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase() });
  const later = await signIn(server, next.email);

  expect(await next.refusal('redeemTransfer', { code })).toBeNull();
  expect(await later.refusal('redeemTransfer', { code })).toBe('badTransferCode');
  expect(await (await signIn(server)).refusal('redeemTransfer', { code })).toBe('badTransferCode');
});

test('a wrong, a replaced and an expired code get the same answer', async () => {
  const founder = await makeFamily(server);
  const [replaced, expired] = [await issue(founder), await issue(founder)];
  const second = await joinFamily(server, founder);

  expect(await second.refusal('redeemTransfer', { code: 'nonsense!' })).toBe('badTransferCode');
  expect(await second.refusal('redeemTransfer', replaced)).toBe('badTransferCode');
  server.advance(DAY);
  expect(await second.refusal('redeemTransfer', expired)).toBe('badTransferCode');
  expect((await second.record()).founder).toBe(false);
});

test('someone with another family is told so, and the code stays unused', async () => {
  const transfer = await issue(await makeFamily(server));

  expect(await (await makeFamily(server)).refusal('redeemTransfer', transfer)).toBe('hasFamily');
  expect(await (await signIn(server)).refusal('redeemTransfer', transfer)).toBeNull();
});

test('an address has ten tries an hour, on however many devices', async () => {
  const transfer = await issue(await makeFamily(server));
  const guesser = await signIn(server);
  for (let count = 0; count < 10; count++) await guesser.send('redeemTransfer', { code: 'WRONG' });
  const other = await signIn(server, guesser.email);

  expect(await other.refusal('redeemTransfer', transfer)).toBe('tooManyTries');
  server.advance(HOUR);
  expect(await other.refusal('redeemTransfer', transfer)).toBeNull();
});

test('of several who redeem one code at once, one wins', { timeout: RACE_TIMEOUT }, async () => {
  const transfer = await issue(await makeFamily(server));
  const rivals = await Promise.all(Array.from({ length: 5 }, () => signIn(server)));

  const redeemed = await outcomesOf(rivals.map((rival) => rival.send('redeemTransfer', transfer)));
  expect(redeemed).toEqual({ ok: 1, badTransferCode: 4 });
  expect(await outcomesOf(rivals.map((rival) => rival.send('sync')))).toEqual({ ok: 1, noFamily: 4 });
});
