import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { expect, onTestFinished } from 'vitest';

import { firestoreDocuments } from '@/services/firebase/documents';
import { wallClock } from '@domain/zones';

import { LOOPBACK, PORTS } from '../../../dev/localServices';
import { makeFamily, signIn } from '../../functions/support/household';
import { createServer } from '../../functions/support/server';
import { planning } from '../../support/planning';
import { createClock } from './clock';
import { createDevice } from './device';
import { watchForLapses } from './emulatorLapses';

// The SDK logs each refusal by the rules, and these tests cause many.
setLogLevel('silent');

/** An empty database under the real rules. */
export async function newProject() {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  await initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  return projectId;
}

/** The real commands in this process, and the real Firestore SDK under the rules, on one simulated clock. */
export async function createWorld(start, { project = undefined, patience = undefined } = {}) {
  const projectId = project ?? (await newProject());
  const [devices, sdks, menders] = [[], [], []];
  const clock = createClock(start, {
    patience,
    onLongWait: () => Promise.all(menders.map((mend) => mend())),
  });
  const server = Object.defineProperty(createServer({ projectId }), 'now', { get: () => clock.now });

  const world = {
    clock,
    server,
    /** Hears each call that a device gets through to the server. */
    onServed(_envelope, _reply) {},

    /** A sign-in with the claims of an ID token. */
    connect({ uid, ...claims }) {
      const sdk = initializeApp({ projectId }, randomUUID());
      sdks.push(sdk);
      const firestore = getFirestore(sdk);
      connectFirestoreEmulator(firestore, LOOPBACK, PORTS.firestore, {
        mockUserToken: { sub: uid, ...claims },
      });
      const { post } = server.caller({ uid, ...claims });
      async function call(envelope) {
        const reply = await post(envelope);
        world.onServed(envelope, reply);
        return reply;
      }
      const { documents, mend } = watchForLapses(
        firestoreDocuments(() => firestore),
        server.db,
      );
      menders.push(mend);
      return { uid, deviceId: claims.device, backend: { ...documents, call } };
    },

    signIn: async (email) => world.connect((await signIn(server, email)).claims),

    addDevice(options) {
      devices.push(createDevice(clock, options));
      return devices.at(-1);
    },

    /** A device that is signed in, shows the family and has saved its copy. */
    async openDevice({ email }, options = {}) {
      const device = world.addDevice({ ...options, signIn: await world.signIn(email) });
      device.launch();
      await clock.waitFor(() => expect(device.app.isReady()).toBe(true));
      await clock.pass(200);
      return device;
    },

    /** With a founder whose commands meet no fault, and who unlocks whenever that is needed. */
    async addFamily(timeZone = 'America/New_York') {
      const founder = await makeFamily(server, { timeZone });
      async function send(name, input) {
        const reply = await founder.send(name, input);
        if (reply.ok) return reply.result;
        await founder.unlock();
        return founder.run(name, input);
      }
      const today = () => wallClock(timeZone, clock.now).day;
      const list = (shelf) => server.list(`${founder.path}/${shelf}`);
      return { ...founder, list, ...planning({ send, today, now: () => clock.now }) };
    },

    async close() {
      devices.forEach(({ app }) => app?.kill());
      await Promise.all(sdks.splice(0).map(deleteApp));
    },
  };
  onTestFinished(world.close);
  return world;
}
