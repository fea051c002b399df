import { deleteApp, getApps } from 'firebase/app';
import { keychain } from './support/keychain';
import facts from '../formats/1.0.0/facts.json';
import secureStorage from '../formats/1.0.0/secureStorage.json';
import { connectFirebase } from '@/services/firebase/connect';
import { DAY } from '@domain/days';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => jest.requireActual('./support/keychain').keychain);
jest.mock('firebase/firestore', () => ({ getFirestore() {}, setLogLevel() {} }));
jest.mock('firebase/firestore/lite', () => ({ getFirestore() {}, setLogLevel() {} }));

afterEach(() => Promise.all(getApps().map(deleteApp)));

test('the sign-in that 1.0.0 stored opens offline, and is later refreshed with its own token', async () => {
  jest.useFakeTimers({ now: facts.now });
  globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  for (const [key, value] of Object.entries(secureStorage)) keychain.values.set(key, value);

  const backend = connectFirebase({
    apiKey: 'key',
    projectId: 'demo-tidyfinch',
    appId: 'app',
    region: 'region',
  });
  const listener = jest.fn();
  const stop = backend.watchUser(listener);
  await jest.advanceTimersByTimeAsync(1);
  stop();
  expect(listener.mock.calls).toEqual([[facts.uid]]);
  expect(await backend.deviceId()).toBe(facts.deviceId);

  jest.advanceTimersByTime(DAY);
  await expect(backend.deviceId()).rejects.toThrow('network-request-failed');
  expect(fetch.mock.lastCall[1].body).toContain('refresh_token=sample-refresh-token');
});
