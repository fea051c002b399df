import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, setLogLevel } from 'firebase/app';
import { keychain } from './support/keychain';
import { connectFirebase } from '@/services/firebase/connect';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => jest.requireActual('./support/keychain').keychain);
jest.mock('firebase/firestore', () => ({ getFirestore() {}, setLogLevel() {} }));
jest.mock('firebase/firestore/lite', () => ({ getFirestore() {}, setLogLevel() {} }));

const UID = randomUUID();
const DEVICE = randomUUID();
const PROJECT = 'a-project-id-of-thirty-letters';
const REFRESH_TOKEN = 'r'.repeat(320);
const HOUR = 3_600_000;

/** With the claims and the lengths of a real one. */
function idToken() {
  const iat = Math.floor(Date.now() / 1000);
  const header = { alg: 'RS256', kid: 'k'.repeat(40), typ: 'JWT' };
  const claims = {
    ...{
      device: DEVICE,
      iss: `https://securetoken.google.com/${PROJECT}`,
      aud: PROJECT,
      user_id: UID,
      sub: UID,
    },
    ...{ auth_time: iat, iat, exp: iat + 3600, firebase: { identities: {}, sign_in_provider: 'custom' } },
  };
  const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encode(header)}.${encode(claims)}.${'s'.repeat(342)}`;
}

const ANSWERS = {
  'accounts:signInWithCustomToken': () => ({
    idToken: idToken(),
    refreshToken: REFRESH_TOKEN,
    expiresIn: '3600',
  }),
  'accounts:lookup': () => ({
    users: [{ localId: UID, createdAt: '1799312400000', lastLoginAt: '1799312400000' }],
  }),
  token: () => ({ access_token: idToken(), refresh_token: REFRESH_TOKEN, expires_in: '3600' }),
};

const reply = (status, body) => ({
  status,
  ok: status === 200,
  json: async () => body,
  text: async () => JSON.stringify(body),
});
const healthy = async (url) => reply(200, ANSWERS[/v1\/([^?]+)/.exec(url)[1]]());
const refusing = (code, message) => async () => reply(code, { error: { code, message } });
const serverIs = (answer) => (globalThis.fetch = jest.fn(answer));

let stopWatching;

async function quit() {
  stopWatching?.();
  await Promise.all(getApps().map(deleteApp));
}

/** Starts the real SDK afresh on the same keychain. `heard` is who the app has been told is signed in. */
async function launch(apiKey = 'A'.repeat(39)) {
  await quit();
  const backend = connectFirebase({ apiKey, projectId: PROJECT, appId: 'app', region: 'europe-west1' });
  const heard = [];
  stopWatching = backend.watchUser((uid) => heard.push(uid));
  await jest.advanceTimersByTimeAsync(1);
  return { backend, heard };
}

async function signIn() {
  const { backend } = await launch();
  await backend.signIn('custom token');
  return backend;
}

beforeEach(() => {
  jest.useFakeTimers();
  setLogLevel('silent');
  serverIs(healthy);
});
afterEach(quit);

test('the sign-in survives a restart, an expired token and an update with another API key', async () => {
  expect((await launch()).heard).toEqual([null]);
  await signIn();
  expect((await launch()).heard).toEqual([UID]);

  jest.advanceTimersByTime(2 * HOUR);
  const { backend, heard } = await launch('another-key');
  expect(heard).toEqual([UID]);
  expect(await backend.deviceId()).toBe(DEVICE);
  expect(fetch).toHaveBeenCalledWith(expect.stringContaining('/token?key=another-key'), expect.anything());
});

test('it is kept under one legal key, in less than 2,048 bytes', async () => {
  await signIn();
  expect([...keychain.values.keys()]).toEqual(['firebase.authUser']);
  expect(keychain.values.get('firebase.authUser')).toContain(REFRESH_TOKEN);
  expect(Buffer.byteLength(keychain.values.get('firebase.authUser'))).toBeLessThan(2048);
});

test('a launch without a network keeps it', async () => {
  await signIn();
  serverIs(() => Promise.reject(new TypeError('Network request failed')));
  expect((await launch()).heard).toEqual([UID]);
});

test.each([
  [503, 'UNAVAILABLE'],
  [400, 'QUOTA_EXCEEDED'],
  [400, 'API key not valid. Please pass a valid API key.'],
])('a %i "%s" at launch signs nobody out', async (status, message) => {
  await signIn();
  serverIs(refusing(status, message));
  const { heard } = await launch();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(heard).toEqual([]);

  serverIs(healthy);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(heard).toEqual([UID]);
});

test.each([[[1]], [[2]], [[1, 2, 3]]])('it survives when reads %j of a launch throw', async (failing) => {
  await signIn();
  let reads = 0;
  keychain.getValueWithKeyAsync.mockImplementation(async (key) => {
    if (failing.includes(++reads)) throw new Error('The keychain is busy.');
    return keychain.values.get(key);
  });
  const { heard } = await launch();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(heard).toEqual([UID]);
});

test('storage that takes no writes at launch still keeps a later sign-in', async () => {
  const write = keychain.setValueWithKeyAsync.getMockImplementation();
  keychain.setValueWithKeyAsync.mockRejectedValue(new Error('The keychain is busy.'));
  const { backend } = await launch();
  keychain.setValueWithKeyAsync.mockImplementation(write);
  await backend.signIn('custom token');
  expect((await launch()).heard).toEqual([UID]);
});

test('storage that never reads again leads to a fresh sign-in, not to an endless wait', async () => {
  await signIn();
  keychain.getValueWithKeyAsync.mockRejectedValue(new Error('Could not decrypt the value.'));
  const { heard } = await launch();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(heard).toEqual([null]);
});

test('so does a kept sign-in that was cut short', async () => {
  await signIn();
  keychain.values.set('firebase.authUser', keychain.values.get('firebase.authUser').slice(0, -20));
  expect((await launch()).heard).toEqual([null]);
});

test.each(['TOKEN_EXPIRED', 'USER_DISABLED', 'USER_NOT_FOUND'])(
  '%s signs out, while running and at a launch',
  async (message) => {
    await signIn();
    const { backend, heard } = await launch();
    serverIs(refusing(400, message));
    jest.advanceTimersByTime(2 * HOUR);
    await expect(backend.deviceId()).rejects.toThrow();
    await jest.advanceTimersByTimeAsync(1);
    expect(heard).toEqual([UID, null]);
    expect((await launch()).heard).toEqual([null]);
  },
);

test('signing out leaves nothing in the keychain', async () => {
  await (await signIn()).signOut();
  expect(keychain.values.size).toBe(0);
  expect((await launch()).heard).toEqual([null]);
});
