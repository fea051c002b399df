import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';

import { FAMILY, LEO, MIA, openWorld, OWNERS, PARENTS, READABLE, REWARD, SERVER_ONLY } from './support/world';

const { reset, whoMay } = await openWorld();
beforeAll(reset);

const PATHS = {
  account: 'accounts/owner',
  lockedDevice: 'accounts/owner/devices/locked',
  childsDevice: 'accounts/owner/devices/mias',
  parentsDevice: 'accounts/owner/devices/parent',
  family: FAMILY,
  mia: `${FAMILY}/children/${MIA}`,
  leo: `${FAMILY}/children/${LEO}`,
  reward: `${FAMILY}/rewards/${REWARD}`,
  prefs: `${FAMILY}/prefs/notifications`,
  pin: `${FAMILY}/private/pin`,
};

const update = (target, fields) => (db) =>
  updateDoc(doc(db, PATHS[target] ?? `${FAMILY}/${target}/one`), fields);

test.each(Object.entries({ ...READABLE, ...SERVER_ONLY }))(
  'nobody creates, deletes or adds an unknown field to %s',
  async (path, data) => {
    expect(await whoMay((db) => setDoc(doc(db, `${path}-new`), data))).toEqual([]);
    expect(await whoMay((db) => deleteDoc(doc(db, path)))).toEqual([]);
    expect(await whoMay((db) => updateDoc(doc(db, path), { unknown: 1 }))).toEqual([]);
  },
);

test.each([
  ['mia', { pointsBalance: 500 }],
  ['mia', { heldPoints: 0 }],
  ['mia', { icon: 'owl', pointsBalance: 500 }],
  ['ledger', { delta: 500 }],
  ['occurrences', { status: 'approved' }],
  ['requests', { status: 'granted' }],
  ['tasks', { trusted: true }],
  ['tasks', { title: 'Nap' }],
  ['summaries', { marks: { one: 'A' } }],
  ['moments', { seen: true }],
  ['parents', { status: 'joined' }],
  ['reward', { familyId: 'theirs' }],
  ['family', { ownerIdentity: 'stranger' }],
  ['family', { paid: true }],
  ['family', { name: 'Ours', paid: true }],
  ['family', { pinLockedUntil: null }],
  ['family', { timeZone: 'Asia/Tokyo' }],
  ['pin', { pinFailCount: 0 }],
  ['account', { familyId: 'theirs' }],
  ['account', { paid: true }],
  ['lockedDevice', { parentUntil: 9e15 }],
  ['childsDevice', { role: 'parent' }],
  ['parentsDevice', { founder: true }],
])('only the server writes %s %j', async (target, fields) => {
  expect(await whoMay(update(target, fields))).toEqual([]);
});

test.each([
  ['family', { name: 'The Okafors', palette: 'honey', language: 'nl' }],
  ['mia', { name: 'Mimi' }],
  ['leo', { pictureView: true, icon: 'owl' }],
  [
    'reward',
    { title: 'Zoo', icon: 'zoo', cost: 1, active: false, childIds: [MIA], limit: { times: 1, per: 'week' } },
  ],
  ['prefs', { onReport: true, onRequest: true, byEmail: true, dailyReminder: '18:00', deviceTokens: ['a'] }],
])('it takes the parent role to write %s %j', async (target, fields) => {
  expect(await whoMay(update(target, fields))).toEqual(PARENTS);
});

test.each([{ icon: 'owl' }, { color: '#1F66B0' }, { goalRewardId: REWARD }])(
  'a child chooses %j without the PIN, but not from a sibling’s own device',
  async (fields) => {
    expect(await whoMay(update('mia', fields))).toEqual(OWNERS);
    expect(await whoMay(update('leo', fields))).toEqual(OWNERS.filter((name) => name !== 'mias'));
  },
);
