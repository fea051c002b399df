import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { MINUTE } from '@domain/days';

import { FAMILY_PIN, joinFamily, makeFamily, signIn } from './support/household';
import { outcomesOf, RACE_TIMEOUT } from './support/races';
import { createServer } from './support/server';
import { snapshotOf } from './support/snapshot';

const server = createServer();

async function lockedFamily() {
  const device = await makeFamily(server);
  await device.run('lock');
  return device;
}

async function guessWrong(device, times) {
  for (let count = 0; count < times; count++) await device.send('unlock', { pin: '0000' });
}

const isUnlocked = async (device) => (await device.record()).parentUntil > server.now;

test('the same PIN is stored differently for each family, and never as typed', async () => {
  const [one, other] = [await makeFamily(server), await makeFamily(server)];
  const hashOf = async ({ path }) => (await server.read(`${path}/private/pin`)).parentPinHash;

  expect(await hashOf(one)).not.toBe(await hashOf(other));
  expect(JSON.stringify(await snapshotOf(server.db.doc(one.path)))).not.toContain(`"${FAMILY_PIN}"`);
});

test('the PIN unlocks one device for five minutes, which activity renews', async () => {
  const device = await lockedFamily();
  const other = await signIn(server, device.email);

  expect(await device.unlock(' ２４ 68')).toEqual({ pinVersion: 1 });
  expect(await isUnlocked(other)).toBe(false);
  for (const minutes of [4, 4]) {
    server.advance(minutes * MINUTE);
    await device.run('renewParentMode');
  }
  server.advance(5 * MINUTE);
  expect(await device.refusal('renewParentMode')).toBe('parentModeNeeded');
});

test('five wrong PINs lock every device for five minutes, even to the right one', async () => {
  const device = await lockedFamily();
  const other = await signIn(server, device.email);
  const locked = { reason: 'pinLocked', until: server.now + 5 * MINUTE };

  for (const triesLeft of [4, 3, 2, 1]) {
    expect((await device.send('unlock', { pin: '0000' })).refused).toEqual({ reason: 'wrongPin', triesLeft });
  }
  expect((await other.send('unlock', { pin: '0000' })).refused).toEqual(locked);
  expect((await server.read(device.path)).pinLockedUntil).toBe(locked.until);

  server.advance(5 * MINUTE - 1);
  expect((await device.send('unlock', { pin: FAMILY_PIN })).refused).toEqual(locked);
  server.advance(1);
  expect((await device.send('unlock', { pin: '0000' })).refused.triesLeft).toBe(4);
  await device.unlock();
  expect((await server.read(device.path)).pinLockedUntil).toBeNull();
  expect((await device.send('unlock', { pin: '0000' })).refused.triesLeft).toBe(4);
});

test('every command that asks for the PIN again counts against the same five tries', async () => {
  const device = await makeFamily(server);
  const pin = '0000';
  const replies = [
    await device.send('changePin', { currentPin: pin, pin: FAMILY_PIN }),
    await device.send('inviteParent', { email: 'sam@example.com', pin, language: 'en' }),
    await device.send('setDeviceRole', { deviceId: device.deviceId, role: 'parent', childId: null, pin }),
  ];

  expect(replies.map(({ refused }) => refused.triesLeft)).toEqual([4, 3, 2]);
});

test('simultaneous guesses get no extra tries', { timeout: RACE_TIMEOUT }, async () => {
  const device = await lockedFamily();
  const guesses = Array.from({ length: 10 }, (_, index) => device.send('unlock', { pin: `000${index}` }));

  expect(await outcomesOf(guesses)).toEqual({ wrongPin: 4, pinLocked: 6 });
});

test('a renewal that races Lock cannot outlive it', { timeout: RACE_TIMEOUT }, async () => {
  const device = await makeFamily(server);
  await Promise.all([device.send('lock'), device.send('renewParentMode')]);

  expect(await isUnlocked(device)).toBe(false);
});

test('a change ends every other grant, and its repeat changes nothing more', async () => {
  const device = await makeFamily(server);
  const other = await signIn(server, device.email);
  await other.unlock();
  const change = { currentPin: FAMILY_PIN, pin: '1357' };

  expect(await device.run('changePin', change)).toEqual({ pinVersion: 2 });
  expect([await isUnlocked(device), await isUnlocked(other)]).toEqual([true, false]);
  expect(await other.refusal('unlock', { pin: FAMILY_PIN })).toBe('wrongPin');

  await other.unlock('1357');
  expect(await device.run('changePin', change)).toEqual({ pinVersion: 2 });
  expect(await isUnlocked(other)).toBe(true);
});

describe('a forgotten PIN', () => {
  async function askForReset(device) {
    const attemptId = randomUUID();
    await device.run('requestPinReset', { attemptId, language: 'en' });
    return { attemptId, code: server.codeFor(device.email), pin: '1357' };
  }

  test('is reset by a mailed code, which lifts the lock', async () => {
    const device = await lockedFamily();
    await guessWrong(device, 5);

    expect(await device.run('resetPin', await askForReset(device))).toEqual({ pinVersion: 2 });
    expect(await isUnlocked(device)).toBe(true);
    expect(await device.refusal('unlock', { pin: FAMILY_PIN })).toBe('wrongPin');
    expect(await device.refusal('unlock', { pin: '1357' })).toBeNull();
  });

  test('keeps its code out of the subject, which a lock screen would show to a child', async () => {
    const device = await lockedFamily();
    const { code } = await askForReset(device);

    expect(server.mailsTo(device.email).at(-1).subject).not.toContain(code);
  });

  test('is reset through an invited parent’s own address', async () => {
    const founder = await makeFamily(server);
    const second = await joinFamily(server, founder);
    await second.run('resetPin', await askForReset(second));

    expect([await isUnlocked(second), await isUnlocked(founder)]).toEqual([true, false]);
  });

  test('has a code that confirms a repeat, but sets no other PIN and unlocks nothing later', async () => {
    const device = await lockedFamily();
    const reset = await askForReset(device);
    await device.run('resetPin', reset);

    expect(await device.run('resetPin', reset)).toEqual({ pinVersion: 2 });
    expect(await device.refusal('resetPin', { ...reset, pin: '9999' })).toBe('codeExpired');
    await device.run('lock');
    expect(await device.refusal('resetPin', reset)).toBe('codeExpired');
  });

  test('is not reset by a sign-in code, nor hindered by a stranger’s sign-in attempts', async () => {
    const device = await lockedFamily();
    const { email } = device;
    let attemptId;
    for (let count = 0; count < 30; count++) {
      attemptId = randomUUID();
      await server.caller().run('requestCode', { email, attemptId, language: 'en' });
    }

    const signInCode = { attemptId, code: server.codeFor(email), pin: '9999' };
    expect(await device.refusal('resetPin', signInCode)).toBe('codeExpired');
    expect(await device.refusal('resetPin', await askForReset(device))).toBeNull();
  });
});
