import { keychain } from './support/keychain';
import { memoryBackend } from './support/memoryBackend';
import { expoPlatform } from '@/services/expoPlatform';
import { createClient } from '@/stores/client';
import { selectPinLockedUntil } from '@/stores/selectors';
import { MINUTE } from '@domain/days';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => jest.requireActual('./support/keychain').keychain);

let home, client, setInFront, online;

const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);
const mode = () => client.store.getState().parentMode;
const timesSent = (command) => home.backend.call.mock.calls.filter(([{ name }]) => name === command).length;
const refusalOf = async (pin) => (await client.parentMode.unlock(pin)).refused;

async function launch() {
  client?.disconnect();
  async function call(envelope) {
    if (!online) throw new Error('Network request failed');
    home.books.now = Date.now();
    return home.backend.call(envelope);
  }
  const watchForeground = (listener) => ((setInFront = listener), () => {});
  client = createClient(
    { loadBackend: async () => ({ ...home.backend, call }) },
    { ...expoPlatform, watchForeground },
  );
  await client.open();
  client.connect();
  await pass(5000);
}

async function changeFamily(fields) {
  home.books.family = { ...home.books.family, ...fields };
  home.publish();
  await pass(5000);
}

beforeEach(async () => {
  home = memoryBackend();
  jest.useFakeTimers({ now: home.books.now, doNotFake: ['queueMicrotask'] });
  online = true;
  await launch();
  await client.parentMode.unlock('1234');
});
afterEach(() => client.disconnect());

describe('parent mode', () => {
  test('outlasts a short look at another app, but not a minute away with its timers asleep', async () => {
    for (const [away, expected] of [
      [MINUTE - 1000, 'unlocked'],
      [MINUTE, 'lapsed'],
    ]) {
      setInFront(false);
      jest.setSystemTime(Date.now() + away);
      setInFront(true);
      expect(mode()).toBe(expected);
    }
    await pass(1);
    expect(timesSent('lock')).toBe(1);
  });

  test('is renewed by activity, and lapses after five idle minutes', async () => {
    await pass(4 * MINUTE);
    client.parentMode.noteActivity();
    await pass(5 * MINUTE - 1000);
    expect([mode(), timesSent('renewParentMode')]).toEqual(['unlocked', 1]);
    await pass(6000);
    expect([mode(), timesSent('lock')]).toEqual(['lapsed', 1]);
  });

  test("stays open on a parent's own device, but only while that is in front", async () => {
    home.books.devices = [{ ...home.books.devices[0], role: 'parent' }];
    home.publish();
    await pass(20 * MINUTE);
    expect([mode(), timesSent('renewParentMode')]).toEqual(['unlocked', 20]);
    setInFront(false);
    await pass(MINUTE + 5000);
    expect(mode()).toBe('lapsed');
  });

  test('stays locked when the answer comes after the parent has left the pad', async () => {
    client.parentMode.lock();
    const answer = client.parentMode.unlock('1234');
    client.parentMode.lock();
    await answer;
    await pass(1);
    expect(mode()).toBe('locked');
    expect(home.backend.call).toHaveBeenLastCalledWith({ name: 'lock', input: {} });
  });
});

describe('the offline PIN', () => {
  beforeEach(async () => {
    online = false;
    await launch();
    expect([...keychain.values.keys()]).toEqual(['tidyfinch.pin']);
  });

  test('opens parent mode after a restart, from a hash', async () => {
    expect(mode()).toBe('locked');
    expect(await refusalOf('1234')).toBeUndefined();
    expect(mode()).toBe('unlocked');
    expect(keychain.values.get('tidyfinch.pin')).not.toContain('"1234"');
    expect(keychain.values.get('tidyfinch.pin').length).toBeLessThan(2048);
  });

  test('locks for five minutes after five wrong tries, whatever restarts come between', async () => {
    for (const triesLeft of [4, 3, 2, 1]) {
      expect(await refusalOf('0000')).toEqual({ reason: 'wrongPin', triesLeft });
      await launch();
    }
    const until = client.serverNow() + 5 * MINUTE;
    expect(await refusalOf('0000')).toEqual({ reason: 'pinLocked', until });
    await launch();
    expect(selectPinLockedUntil(client.store.getState())).toBe(until);
    expect(await refusalOf('1234')).toEqual({ reason: 'pinLocked', until });
    await pass(5 * MINUTE);
    expect(await refusalOf('1234')).toBeUndefined();
  });

  test("keeps to the server's lock", async () => {
    const until = Date.now() + MINUTE;
    await changeFamily({ pinLockedUntil: until });
    expect(await refusalOf('1234')).toEqual({ reason: 'pinLocked', until });
  });

  test('is dropped when the PIN is changed elsewhere', async () => {
    await changeFamily({ pinVersion: 2 });
    expect(keychain.values.size).toBe(0);
    expect(await refusalOf('1234')).toEqual({ reason: 'offline' });
  });

  test('is dropped when a wrong try cannot be counted', async () => {
    keychain.setValueWithKeyAsync.mockRejectedValueOnce(new Error('The disk is full.'));
    await refusalOf('0000');
    expect(await refusalOf('1234')).toEqual({ reason: 'offline' });
  });

  test('is dropped on signing out', async () => {
    await client.session.signOut();
    expect(keychain.values.size).toBe(0);
  });
});
