import { onTestFinished, vi } from 'vitest';

import { memoryBackend } from '../../native/support/memoryBackend';
import { createClock } from './clock';
import { createDevice } from './device';

/** For unit tests: Mia and her two tasks in memory, and a device on which the app is open and online. */
export async function openInMemory(fields = {}) {
  // The backend is shared with the native tests, and records its calls with `jest.fn`.
  vi.stubGlobal('jest', vi);
  const home = memoryBackend();
  const clock = createClock(home.books.now);
  const mia = await home.addChild('Mia');
  for (const title of ['Make bed', 'Feed cat']) await home.addTask(title, [mia], fields);

  const call = (envelope) => ((home.books.now = clock.now), home.backend.call(envelope));
  const signIn = {
    uid: 'owner',
    deviceId: await home.backend.deviceId(),
    backend: { ...home.backend, call },
  };
  const device = createDevice(clock, { signIn });
  const app = await device.relaunch();
  onTestFinished(() => [app, device.app].forEach(({ kill }) => kill()));

  return {
    ...{ home, clock, device, app, mia, disk: device.disk, link: device.link },
    /** The kinds of the child actions that reached the server, in order. */
    received: () =>
      home.backend.call.mock.calls.flatMap(([{ name, input }]) => (name === 'actOnTask' ? [input.kind] : [])),
    stored: () => home.books.all('occurrences').map(({ status }) => status),
  };
}
