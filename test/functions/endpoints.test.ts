import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createEndpoints } from '@functions/endpoints';

import { FUNCTIONS_URL, LOOPBACK, PORTS, PROJECT_ID } from '../../dev/localServices';
import { mailsTo, uniqueAddress } from '../support/inbox';
import { familyFields, makeFamily, signIn } from './support/household';
import { createLoneServer, createServer, uniqueIp } from './support/server';

async function post(endpoint, data, headers = {}) {
  const response = await fetch(`${FUNCTIONS_URL}/${endpoint}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': uniqueIp(), ...headers },
    body: JSON.stringify({ data }),
  });
  expect(response.status).toBe(200);
  return (await response.json()).result;
}

function clientAuth() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulated' }, randomUUID());
  onTestFinished(() => deleteApp(app));
  connectAuthEmulator(getAuth(app), `http://${LOOPBACK}:${PORTS.auth}`, { disableWarnings: true });
  return getAuth(app);
}

const bearer = async ({ user }) => ({ authorization: `Bearer ${await user.getIdToken(true)}` });
const codeRequest = (email) => ({
  name: 'requestCode',
  input: { email, attemptId: randomUUID(), language: 'en' },
});

test('a mailed code leads to a token that works after a refresh, and stops at sign-out', async () => {
  const request = codeRequest(uniqueAddress());
  const { email, attemptId } = request.input;
  await post('visitor', request);
  await expect.poll(() => mailsTo(email), { timeout: 30_000 }).toHaveLength(1);
  const [code] = /\d{6}/.exec((await mailsTo(email))[0].subject);

  const { result } = await post('visitor', {
    name: 'verifyCode',
    input: { email, attemptId, code, deviceLabel: 'Phone' },
  });
  const headers = await bearer(await signInWithCustomToken(clientAuth(), result.token));

  const created = await post('household', { name: 'createFamily', input: familyFields() }, headers);
  expect(created).toEqual({ ok: true, now: expect.any(Number), result: { pinVersion: 1 } });
  await post('household', { name: 'signOut', input: {} }, headers);
  expect((await post('household', { name: 'sync', input: {} }, headers)).refused.reason).toBe('deviceEnded');
});

test('a password sign-in is refused, even as the same user and with a live device’s claim', async () => {
  const server = createServer();
  const { uid, email, deviceId } = await makeFamily(server);
  await server.auth.updateUser(uid, { email, password: 'password' });
  await server.auth.setCustomUserClaims(uid, { device: deviceId });
  const headers = await bearer(await signInWithEmailAndPassword(clientAuth(), email, 'password'));

  expect((await post('household', { name: 'sync', input: {} }, headers)).refused.reason).toBe('deviceEnded');
});

test.each([
  ['household', { name: 'sync', input: {} }, 'signedOut'],
  ['visitor', { name: 'sync', input: {} }, 'badInput'],
  ['household', codeRequest('sam@example.com'), 'badInput'],
  ['visitor', codeRequest('not an address'), 'badInput'],
  ['visitor', 'requestCode', 'badInput'],
  ['household', null, 'badInput'],
])('a refusal by %s is an ordinary reply (%#)', async (endpoint, data, reason) => {
  expect(await post(endpoint, data)).toEqual({ ok: false, now: expect.any(Number), refused: { reason } });
});

test('a caller is known by the last forwarded address, which is not theirs to choose', async () => {
  const [email, caller] = [uniqueAddress(), uniqueIp()];
  const ask = (from) => post('visitor', codeRequest(email), { 'x-forwarded-for': `${uniqueIp()}, ${from}` });
  for (let count = 0; count < 10; count++) await ask(caller);

  expect((await ask(caller)).refused.reason).toBe('tooManyTries');
  expect((await ask(uniqueIp())).ok).toBe(true);
});

test('the sweep finishes every closing that it can, and reports one that it cannot', async () => {
  const server = createLoneServer();
  const leavers = [await signIn(server), await signIn(server)];
  const deleteUser = vi.spyOn(Object.getPrototypeOf(server.auth), 'deleteUser');
  for (let count = 0; count <= leavers.length; count++) deleteUser.mockRejectedValueOnce(new Error('down'));
  for (const leaver of leavers)
    await expect(leaver.send('closeAccount', { confirmation: 'DELETE' })).rejects.toThrow('down');

  vi.stubEnv('FIREBASE_CONFIG', JSON.stringify({ projectId: server.auth.app.options.projectId }));
  const { sweep } = createEndpoints({
    mailer: () => server.mailer,
    hashKey: () => server.hashKey,
    clock: Date.now,
  });

  await expect(sweep.run({})).rejects.toThrow('not yet fully closed');
  expect(await server.list('accounts')).toHaveLength(1);
  await sweep.run({});
  expect(await server.list('accounts')).toEqual([]);
});
