import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '@domain/days';
import { LIMITS } from '@domain/limits';

import { uniqueAddress } from '../support/inbox';
import { deviceFrom, FAMILY_PIN, familyFields, makeFamily, signIn } from './support/household';
import { outcomesOf, RACE_TIMEOUT } from './support/races';
import { createLoneServer, createServer } from './support/server';
import { everythingIn } from './support/snapshot';

const server = createServer();

const request = (email) => ({ email, attemptId: randomUUID(), language: 'en' });
const otherThan = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');

async function ask(email = uniqueAddress(), caller = server.caller()) {
  const sent = request(email);
  await caller.run('requestCode', sent);
  const { attemptId } = sent;
  const enter = (code, changes = {}) =>
    caller.send('verifyCode', { email, attemptId, code, deviceLabel: 'Tablet', ...changes });
  return { email, code: server.codeFor(email), enter, resend: () => caller.send('requestCode', sent) };
}

async function guessWrong(times, email, caller = server.caller()) {
  for (let left = times; left > 0; left -= 5) {
    const { code, enter } = await ask(email, caller);
    for (let step = 1; step <= 5; step++) {
      expect((await enter(otherThan(code, step))).refused.reason).toBe('wrongCode');
    }
  }
}

test('a mailed code opens an account on a locked, shared device', async () => {
  const { email, code, enter } = await ask();
  const device = deviceFrom(server, (await enter(code)).result, email);

  expect(await server.read(`accounts/${device.uid}`)).toEqual({ id: device.uid, familyId: null });
  expect(await device.record()).toEqual({
    id: device.deviceId,
    label: 'Tablet',
    email,
    founder: true,
    role: 'shared',
    childId: null,
    parentUntil: 0,
    createdAt: server.now,
  });
  expect((await server.auth.getUser(device.uid)).email).toBeUndefined();
  expect((await signIn(server, email)).uid).toBe(device.uid);
});

test('case, spaces, hyphens and full-width digits make no difference', async () => {
  const { email, code, enter } = await ask();
  const fullWidth = code.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)));
  const typed = ` ${fullWidth.slice(0, 3)}-${code.slice(3)}`;

  expect((await enter(typed, { email: ` ${email.toUpperCase()} ` })).ok).toBe(true);
});

test('a user who merely claims the address in Auth is not its account', async () => {
  const squatter = await server.auth.createUser({ email: uniqueAddress() });
  expect((await signIn(server, squatter.email)).uid).not.toBe(squatter.uid);
});

test('asking stores neither code nor address, and answers the same for a known address', async () => {
  const lone = createLoneServer();
  const email = uniqueAddress();
  const unknown = await lone.caller().send('requestCode', request(email));

  const stored = JSON.stringify(await everythingIn(lone));
  expect(stored).toContain('codeHash');
  expect(stored).not.toContain(email);
  expect(stored).not.toMatch(new RegExp(`\\b${lone.codeFor(email)}\\b`));

  await makeFamily(lone, { email });
  expect(await lone.caller().send('requestCode', request(email))).toEqual(unknown);
});

test('a code works only where it was asked for, and a stranger’s request does not void it', async () => {
  const parent = await ask();
  await ask(parent.email);

  expect((await parent.enter(parent.code, { attemptId: randomUUID() })).refused.reason).toBe('codeExpired');
  expect((await parent.enter(parent.code, { email: uniqueAddress() })).refused.reason).toBe('codeExpired');
  expect((await parent.enter(parent.code)).ok).toBe(true);
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [await ask(), await ask()];
  server.advance(10 * MINUTE - 1);
  expect((await early.enter(early.code)).ok).toBe(true);
  server.advance(1);
  expect((await late.enter(late.code)).refused.reason).toBe('codeExpired');
});

test('a code allows five tries', async () => {
  const { code, enter } = await ask();
  for (const triesLeft of [4, 3, 2, 1, 0]) {
    expect((await enter(otherThan(code))).refused).toEqual({ reason: 'wrongCode', triesLeft });
  }
  expect((await enter(code)).refused.reason).toBe('codeExpired');
});

test('a repeat gives the same device, and cannot bring back one that was signed out', async () => {
  const { email, code, enter } = await ask();
  const first = deviceFrom(server, (await enter(code)).result, email);

  expect(deviceFrom(server, (await enter(code)).result, email).deviceId).toBe(first.deviceId);
  expect(await server.list(`accounts/${first.uid}/devices`)).toHaveLength(1);

  await first.run('signOut');
  expect((await enter(code)).refused.reason).toBe('codeExpired');
});

test('a resend waits thirty seconds, and brings fresh tries', async () => {
  const { email, code, enter, resend } = await ask();
  expect((await resend()).refused).toEqual({ reason: 'resendTooSoon', until: server.now + 30_000 });
  for (let step = 1; step <= 5; step++) await enter(otherThan(code, step));

  server.advance(30_000);
  expect((await resend()).ok).toBe(true);
  expect(server.mailsTo(email)).toHaveLength(2);
  expect((await enter(server.codeFor(email))).ok).toBe(true);
});

test('one caller runs out of codes for an address before the address does', async () => {
  const email = uniqueAddress();
  for (const caller of [server.caller(), server.caller(), server.caller()]) {
    for (let count = 0; count < 10; count++) await ask(email, caller);
    expect(await caller.refusal('requestCode', request(email))).toBe('tooManyTries');
  }

  const { refused } = await server.caller().send('requestCode', request(email));
  expect(refused).toEqual({ reason: 'tooManyTries', until: server.now + HOUR });
  expect(server.mailsTo(email)).toHaveLength(30);
  server.advance(HOUR);
  expect(await server.caller().refusal('requestCode', request(email))).toBeNull();
});

test('one caller cannot mail endless addresses', async () => {
  const caller = server.caller();
  for (let count = 0; count < 120; count++) await ask(uniqueAddress(), caller);
  expect(await caller.refusal('requestCode', request(uniqueAddress()))).toBe('tooManyTries');
});

test('wrong tries stop at 15 a day for one caller, and at 50 for the address', async () => {
  const email = uniqueAddress();
  const stranger = server.caller();
  await guessWrong(15, email, stranger);
  const stopped = await ask(email, stranger);
  expect((await stopped.enter(stopped.code)).refused.reason).toBe('tooManyTries');
  const parent = await signIn(server, email);

  for (const times of [15, 15, 5]) await guessWrong(times, email);
  const { code, enter } = await ask(email);
  expect((await enter(code)).refused).toEqual({ reason: 'tooManyTries', until: server.now + DAY });
  server.advance(DAY);
  expect((await signIn(server, email)).uid).toBe(parent.uid);
});

test('simultaneous guesses get no extra tries', { timeout: RACE_TIMEOUT }, async () => {
  const { code, enter } = await ask();
  const guesses = Array.from({ length: 10 }, (_, index) => enter(otherThan(code, index + 1)));

  expect(await outcomesOf(guesses)).toEqual({ wrongCode: 5, codeExpired: 5 });
  expect((await enter(code)).refused.reason).toBe('codeExpired');
});

test('two first sign-ins at once share one account', { timeout: RACE_TIMEOUT }, async () => {
  const first = await ask();
  const second = await ask(first.email);
  const replies = await Promise.all([first.enter(first.code), second.enter(second.code)]);
  const [one, other] = replies.map(({ result }) => deviceFrom(server, result, first.email));

  expect(one.uid).toBe(other.uid);
});

test('families that sign up together do not hold each other up', { timeout: RACE_TIMEOUT }, async () => {
  const founders = await Promise.all(Array.from({ length: 20 }, () => makeFamily(server)));

  expect(new Set(founders.map(({ uid }) => uid)).size).toBe(20);
});

test('past the limit of devices, one that a parent has marked or lately unlocked stays', async () => {
  const founder = await makeFamily(server);
  const own = await signIn(server, founder.email);
  await founder.run('setDeviceRole', {
    deviceId: own.deviceId,
    role: 'parent',
    childId: null,
    pin: FAMILY_PIN,
  });
  const forgotten = await signIn(server, founder.email);
  server.advance(1);
  await founder.unlock();
  for (let count = 3; count <= LIMITS.devices; count++) await signIn(server, founder.email);

  const answers = await Promise.all([founder, own, forgotten].map((device) => device.refusal('sync')));
  expect(answers).toEqual([null, null, 'deviceEnded']);
});

test('past the limit of devices, the oldest makes way', async () => {
  const oldest = await signIn(server);
  for (let count = 0; count < LIMITS.devices; count++) {
    server.advance(1);
    await signIn(server, oldest.email);
  }

  expect(await server.list(`accounts/${oldest.uid}/devices`)).toHaveLength(LIMITS.devices);
  expect(await oldest.refusal('createFamily', familyFields())).toBe('deviceEnded');
});
