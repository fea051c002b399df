import { createHash } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { createDisk } from '../soak/support/disk';
import { createWorld } from '../soak/support/emulatedWorld';

const revived = ({ purgeAt, ...fields }) =>
  purgeAt ? { ...fields, purgeAt: new Timestamp(purgeAt._seconds, purgeAt._nanoseconds) } : fields;

/** Puts a release's frozen documents in an empty database, and its saved values on a phone. */
export async function openSample({ facts, firestore, storage, secureStorage }) {
  const world = await createWorld(facts.now);
  const { server } = world;
  const batch = server.db.batch();
  for (const [path, fields] of Object.entries(firestore)) batch.set(server.db.doc(path), revived(fields));
  await Promise.all([batch.commit(), server.auth.createUser({ uid: facts.uid })]);

  const digest = async (text) => createHash('sha256').update(text).digest('hex');
  const phone = world.addDevice({
    signIn: world.connect({
      uid: facts.uid,
      device: facts.deviceId,
      firebase: { sign_in_provider: 'custom' },
    }),
    saved: storage,
    vault: { ...createDisk(secureStorage).storage, digest },
  });

  const path = `families/${facts.familyId}`;
  return { world, server, phone, family: { path, list: (shelf) => server.list(`${path}/${shelf}`) } };
}
