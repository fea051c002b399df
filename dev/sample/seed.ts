import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { addDays, type Instant } from '@domain/days';
import { wallClock } from '@domain/zones';
import { familyRef } from '@functions/store/refs';

import { ADMIN_ENV, PROJECT_ID } from '../localServices';
import { foundFamily } from './foundFamily';
import type { MemoryStorage } from './memoryStorage';
import { SHAPES } from './shapes';
import { midnightOf, simulate } from './simulate';

const PIN = '1234';
const BATCH = 500;

async function upload(db: Firestore, home: MemoryStorage) {
  const family = familyRef(db, home.family.id);
  const docs = home.everything();
  for (let start = 0; start < docs.length; start += BATCH) {
    const batch = db.batch();
    for (const { shelf, doc } of docs.slice(start, start + BATCH)) {
      batch.set(family.collection(shelf).doc(doc.id), doc);
    }
    await batch.commit();
  }
  await family.set(home.family);
}

interface Seeding {
  /** An address that has no family yet. */
  email: string;
  seed?: number;
  shape?: keyof typeof SHAPES;
  timeZone?: string;
  /** When the history ends. */
  now?: Instant;
}

/** Puts a family with a history on the emulators. `home` is the same family in memory, for looking things up. */
export async function seedFamily({
  email,
  seed = 1,
  shape = 'sample',
  timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone,
  now = Date.now(),
}: Seeding) {
  // Whoever calls, this can reach nothing but the emulators.
  Object.assign(process.env, ADMIN_ENV);
  const app = initializeApp({ projectId: PROJECT_ID }, 'sample');
  const db = getFirestore(app);

  const founded = midnightOf(timeZone, addDays(wallClock(timeZone, now).day, -SHAPES[shape].days));
  const family = await foundFamily({ db, auth: getAuth(app), now: founded }, email, {
    id: randomUUID(),
    name: 'The Parkers',
    pin: PIN,
    timeZone,
    weekStart: 1,
    language: 'en',
  });
  const home = await simulate(family, SHAPES[shape], seed, now);
  await upload(db, home);
  return { familyId: family.id, pin: PIN, home };
}

export const seedSample = () => seedFamily({ email: 'sample@example.com' });
