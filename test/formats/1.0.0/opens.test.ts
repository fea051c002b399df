import { describe, expect, test, vi } from 'vitest';

import { useAwaitedCodes } from '@/stores/awaitedCodes';
import { selectSummaries } from '@/stores/daySelectors';
import { usePreferences } from '@/stores/preferences';
import { selectWaiting } from '@/stores/selectors';
import { useShownMoments } from '@/stores/shownMoments';
import { DAY } from '@domain/days';
import { habitOn } from '@domain/summaries';
import { finishAllClosings } from '@functions/identity/closing';

import { deviceFrom, signIn } from '../../functions/support/household';
import { snapshotOf } from '../../functions/support/snapshot';
import { auditBooks, expectAgreement } from '../../soak/support/audit';
import { verdict } from '../../support/books/plans';
import { openSample } from '../openSample';
import facts from './facts.json';
import firestore from './firestore.json';
import secureStorage from './secureStorage.json';
import storage from './storage.json';

vi.mock('@react-native-async-storage/async-storage', async () => {
  const saved = (await import('./storage.json')).default;
  return { default: { getItem: async (key) => saved[key] ?? null, async setItem() {} } };
});

const open = () => openSample({ facts, firestore, storage, secureStorage });
const idOf = (name) =>
  Object.values(firestore).find((doc) => doc.familyId && (doc.name ?? doc.title) === name).id;
const [ZOE, HARUTO, BED] = ['Zoë', 'はると', 'Make bed'].map(idOf);

describe('on the server', () => {
  test.each(['parent@example.com', 'partner@example.com'])(
    '%s and the PIN open the family',
    async (email) => {
      const device = await signIn((await open()).server, email);
      expect(device.uid).toBe(facts.uid);
      expect(await device.refusal('unlock', { pin: '0000' })).toBe('wrongPin');
      expect(await device.unlock(facts.pin)).toEqual({ pinVersion: 1 });
    },
  );

  test('the books add up, and go on through a closing, decisions and an undo', async () => {
    const { world, server, family } = await open();
    const before = await auditBooks(world, family);
    expect(before.points(ZOE)).toEqual({ balance: 20, held: 10 });

    await world.clock.sleepUntil(facts.now + DAY);
    const parent = await signIn(server, 'parent@example.com');
    await parent.unlock(facts.pin);
    const [granted, pending] = ['granted', 'pending'].map((wanted) =>
      before.all('requests').find(({ status }) => status === wanted),
    );
    const decisions = [verdict(before.row(BED, ZOE), true), verdict(pending, false)];
    expect(await parent.run('decide', { decisions })).toEqual({ refused: [] });
    await parent.run('undoDecisions', {
      items: [{ kind: 'reward', id: granted.id, revision: granted.revision }],
    });

    const after = await auditBooks(world, family);
    expect(after.points(ZOE)).toEqual({ balance: 35, held: 10 });
    expect(after.habit(BED, ZOE).streak).toBe(3);
    const days = ['2026-12-30', '2026-12-31', '2027-01-01'];
    expect(days.map((day) => after.row(BED, HARUTO, day).status)).toEqual(['rejected', 'excused', 'missed']);
  });

  test('a mailed code, an invitation and a transfer code still work', async () => {
    const { server, family } = await open();
    const { email, attemptId } = useAwaitedCodes.getState().signIn;
    const input = { email, attemptId, code: facts.mailedCode, deviceLabel: 'Phone' };
    expect(deviceFrom(server, await server.caller().run('verifyCode', input), email).uid).toBe(facts.uid);

    const guest = await signIn(server, 'grandma@example.com');
    expect(await guest.run('findInvitations')).toMatchObject([{ familyId: facts.familyId }]);
    await guest.run('redeemTransfer', { code: facts.transferCode });
    expect((await server.read(family.path)).ownerIdentity).toBe(guest.uid);
  });

  test('a closing that was cut off is finished, and takes nothing else', async () => {
    const { server, family } = await open();
    const kept = await snapshotOf(server.db.doc(family.path));
    expect(JSON.stringify(firestore)).toMatch(/leaver/i);

    await finishAllClosings(server);
    expect(JSON.stringify(await snapshotOf(server.db))).not.toMatch(/leaver/i);
    expect(await snapshotOf(server.db.doc(family.path))).toEqual(kept);
  });
});

describe('on a device', () => {
  test('the copy, the queue and the offline PIN open with no network', async () => {
    const { phone } = await open();
    phone.link.set('down');
    const app = await phone.relaunch();

    expect(app.cards().filter(({ childId }) => childId === ZOE)).toMatchObject([
      { title: 'Make bed', status: 'reported' },
      { title: 'Lay table', status: 'reported' },
    ]);
    expect(selectWaiting(app.state()).requests).toMatchObject([{ title: 'Ice cream', cost: 10 }]);
    expect(habitOn(selectSummaries(app.state()).get(ZOE), BED, '2027-01-01').streak).toBe(2);
    expect(app.state()).toMatchObject({
      queueUnreadable: false,
      queue: [{ refused: { reason: 'taskGone' } }, { sent: true }, { sent: false }],
    });
    expect((await app.parentMode.unlock('0000')).refused.reason).toBe('wrongPin');
    expect((await app.parentMode.unlock(facts.pin)).ok).toBe(true);
  });

  test('the queued reports arrive, once each', async () => {
    const { world, phone, family } = await open();
    const app = await phone.relaunch();
    await expectAgreement(world, family, [phone]);
    expect(selectWaiting(app.state()).reports).toMatchObject([
      { title: 'Make bed', revision: 1 },
      { title: 'Lay table', revision: 1 },
    ]);
  });

  test('preferences and shown moments are read', async () => {
    await Promise.all([usePreferences, useShownMoments].map(({ persist }) => persist.rehydrate()));
    expect(usePreferences.getState()).toMatchObject({ language: 'nl', scheme: 'dark' });
    expect(useShownMoments.getState().unconfirmed).toMatchObject([{ childId: ZOE }]);
  });
});
