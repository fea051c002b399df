import {
  collection,
  collectionGroup,
  doc,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
} from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';

import { makeFamily, signIn } from '../functions/support/household';
import { isAllowed, openWorld, OWNERS, READABLE, SERVER_ONLY } from './support/world';

const { server, callers, clientFor, reset, whoMay } = await openWorld();
beforeAll(reset);

const get = (path) => (db) => getDocFromServer(doc(db, path));
const listBeside = (path) => (db) => getDocsFromServer(doc(db, path).parent);

test.each(Object.keys(READABLE))('only the owner’s live devices read %s', async (path) => {
  const isTopLevel = path.split('/').length === 2;
  expect(await whoMay(get(path))).toEqual(OWNERS);
  expect(await whoMay(listBeside(path))).toEqual(isTopLevel ? [] : OWNERS);
});

test.each(Object.keys(SERVER_ONLY))('nobody reads %s', async (path) => {
  expect(await whoMay(get(path))).toEqual([]);
  expect(await whoMay(listBeside(path))).toEqual([]);
});

test.each(['children', 'parents', 'devices', 'private'])('nobody reads %s across families', async (name) => {
  expect(await whoMay((db) => getDocsFromServer(collectionGroup(db, name)))).toEqual([]);
});

test('an ended device can see that its own record is gone', async () => {
  expect((await get('accounts/owner/devices/ended')(callers.ended)).exists()).toBe(false);
  expect(await whoMay(get('accounts/owner/devices/parent'))).toEqual(OWNERS);
});

test.each(['the same', 'another'])(
  'after a transfer to %s address, the old token reads nothing',
  async (kind) => {
    const old = await makeFamily(server);
    const db = clientFor(old.claims);
    const recordExists = [];
    const stop = onSnapshot(doc(db, `accounts/${old.uid}/devices/${old.deviceId}`), (row) =>
      recordExists.push(row.exists()),
    );
    await expect.poll(() => recordExists, { timeout: 30_000 }).toEqual([true]);
    expect(await isAllowed(get(old.path)(db))).toBe(true);

    const { code } = await old.run('issueTransfer', { language: 'en' });
    const next = await signIn(server, kind === 'the same' ? old.email : undefined);
    await next.run('redeemTransfer', { code });

    await expect.poll(() => recordExists, { timeout: 30_000 }).toEqual([true, false]);
    stop();
    expect(await isAllowed(get(old.path)(db))).toBe(false);
    expect(await isAllowed(get(`accounts/${old.uid}`)(db))).toBe(false);
    expect(await isAllowed(getDocsFromServer(collection(db, `${old.path}/children`)))).toBe(false);
    expect(await isAllowed(get(old.path)(clientFor(next.claims)))).toBe(true);
  },
);
