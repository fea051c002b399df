import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';

import { HOUR } from '@domain/days';

import { createServer } from '../../functions/support/server';

const RULES = readFileSync('firestore.rules', 'utf8');

export const [MIA, LEO, REWARD] = [randomUUID(), randomUUID(), randomUUID()];
export const FAMILY = 'families/ours';

const child = { name: 'Mia', icon: 'fox', color: '#E4572E', pictureView: false, goalRewardId: null };
const family = { name: 'The Parkers', palette: 'meadow', language: 'en', pinLockedUntil: 1 };
const device = (fields = {}) => ({
  role: 'shared',
  childId: null,
  parentUntil: 0,
  founder: false,
  ...fields,
});
const unlocked = { parentUntil: Date.now() + HOUR };

export const READABLE = {
  'accounts/owner': { familyId: 'ours' },
  'accounts/owner/devices/spare': device(),
  [FAMILY]: { ...family, ownerIdentity: 'owner' },
  [`${FAMILY}/children/${MIA}`]: { ...child, pointsBalance: 5, heldPoints: 5 },
  [`${FAMILY}/children/${LEO}`]: { ...child, name: 'Leo', pointsBalance: 0, heldPoints: 0 },
  [`${FAMILY}/rewards/${REWARD}`]: {
    title: 'Ice cream',
    icon: 'iceCream',
    cost: 10,
    active: true,
    childIds: null,
    limit: null,
  },
  [`${FAMILY}/prefs/notifications`]: {
    onReport: false,
    onRequest: false,
    byEmail: false,
    dailyReminder: null,
    deviceTokens: [],
  },
  [`${FAMILY}/tasks/one`]: { title: 'Make bed', points: 5, trusted: false },
  [`${FAMILY}/occurrences/one`]: { status: 'reported' },
  [`${FAMILY}/summaries/one`]: { marks: {} },
  [`${FAMILY}/requests/one`]: { status: 'pending', cost: 5 },
  [`${FAMILY}/ledger/one`]: { delta: 5 },
  [`${FAMILY}/moments/one`]: { seen: false },
  [`${FAMILY}/parents/one`]: { email: 'sam@example.com', status: 'invited' },
};

export const SERVER_ONLY = {
  [`${FAMILY}/private/pin`]: { parentPinHash: 'hash', pinFailCount: 4 },
  [`${FAMILY}/private/digest`]: { sentAt: 1 },
  [`${FAMILY}/tombstones/one`]: { id: 'one' },
  'addresses/one': { uid: 'owner' },
  'codes/one': { codeHash: 'hash' },
  'usage/one': { count: 1 },
  'transfers/ours': { codeHash: 'hash' },
  'closings/owner': { emails: [] },
};

const CALLERS_RECORDS = {
  'accounts/owner/devices/parent': device(unlocked),
  'accounts/owner/devices/locked': device(),
  'accounts/owner/devices/lapsed': device({ role: 'parent', parentUntil: Date.now() - 1 }),
  'accounts/owner/devices/mias': device({ role: 'child', childId: MIA }),
  'accounts/owner/devices/miasUnlocked': device({ role: 'child', childId: MIA, ...unlocked }),
  'accounts/stranger': { familyId: 'theirs' },
  'accounts/stranger/devices/parent': device(unlocked),
  'families/theirs': { ...family, ownerIdentity: 'stranger' },
};

/** Any failure other than the rules' refusal is the test's own fault, and throws. */
export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/** A project of its own under the real rules, with one family and a client for each kind of caller. */
export async function openWorld() {
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules: RULES } });
  const server = createServer({ projectId });
  afterAll(() => environment.cleanup());
  setLogLevel('silent');

  const clientFor = ({ uid, ...claims }) => environment.authenticatedContext(uid, claims).firestore();
  const client = (uid, deviceId, provider = 'custom') =>
    clientFor({ uid, device: deviceId, firebase: { sign_in_provider: provider } });

  const callers = {
    signedOut: environment.unauthenticatedContext().firestore(),
    stranger: client('stranger', 'parent'),
    ended: client('owner', 'ended'),
    noDevice: client('owner', undefined),
    otherProvider: client('owner', 'parent', 'password'),
    locked: client('owner', 'locked'),
    lapsed: client('owner', 'lapsed'),
    mias: client('owner', 'mias'),
    miasUnlocked: client('owner', 'miasUnlocked'),
    parent: client('owner', 'parent'),
  };

  async function reset() {
    const batch = server.db.batch();
    for (const [path, data] of Object.entries({ ...READABLE, ...SERVER_ONLY, ...CALLERS_RECORDS })) {
      batch.set(server.db.doc(path), data);
    }
    await batch.commit();
  }

  /** The names of the callers whom the rules let through, each starting from the same data. */
  async function whoMay(request) {
    const allowed = [];
    for (const [name, db] of Object.entries(callers)) {
      if (!(await isAllowed(request(db)))) continue;
      allowed.push(name);
      await reset();
    }
    return allowed;
  }

  return { server, callers, clientFor, reset, whoMay };
}

export const PARENTS = ['miasUnlocked', 'parent'];
export const OWNERS = ['locked', 'lapsed', 'mias', ...PARENTS];
