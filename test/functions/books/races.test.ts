import { describe, expect, test } from 'vitest';

import { firestoreStorage } from '@functions/books/firestoreStorage';
import { allChildren } from '@functions/books/queries';

import { childFields, refOf, verdict } from '../../support/books/plans';
import { signIn } from '../support/household';
import { outcomesOf, RACE_TIMEOUT } from '../support/races';
import { openBooks } from './openBooks';

const times = (length, call) => Array.from({ length }, call);
const waiting = (rows) => rows.filter(({ status }) => status === 'reported');

// Each race has a family of its own, and spends most of its time waiting for locks.
describe.concurrent('at the same moment', { timeout: RACE_TIMEOUT }, () => {
  test('Double pay: two phones approve one report and one retries: +5, one ledger row, no error', async () => {
    const { server, parent, mia, all, report, pointsOf } = await openBooks();
    const otherPhone = await signIn(server, parent.email);
    await otherPhone.unlock();
    const approval = { decisions: [verdict(await report(mia), true)] };

    const replies = await Promise.all([parent, otherPhone].map((phone) => phone.run('decide', approval)));
    expect([...replies, await parent.run('decide', approval)]).toEqual(times(3, () => ({ refused: [] })));
    expect(await pointsOf(mia)).toEqual({ balance: 5, held: 0 });
    expect(await all('ledger')).toHaveLength(1);
  });

  test('20 approvals of one report pay once', async () => {
    const { parent, mia, report, pointsOf } = await openBooks();
    const approval = { decisions: [verdict(await report(mia), true)] };
    expect(await outcomesOf(times(20, () => parent.send('decide', approval)))).toEqual({ ok: 20 });
    expect(await pointsOf(mia)).toEqual({ balance: 5, held: 0 });
  });

  test('20 applications never overspend', async () => {
    const { parent, mia, give, application, pointsOf } = await openBooks();
    await give(mia, 17);
    const replies = times(20, () => parent.send('applyForReward', application(mia)));
    expect(await outcomesOf(replies)).toEqual({ ok: 3, notEnoughPoints: 17 });
    expect(await pointsOf(mia)).toEqual({ balance: 17, held: 15 });
  });

  test('of two children on a trusted chore for anyone, one is paid', async () => {
    const { parent, mia, sam, all, action } = await openBooks({ sharing: 'anyone', trusted: true });
    const replies = [mia, sam].map((child) => parent.send('actOnTask', action(child)));
    expect(await outcomesOf(replies)).toEqual({ ok: 1, taken: 1 });
    expect(await all('ledger')).toHaveLength(1);
  });

  test("an undone rejection and a sibling's report cannot both claim a chore", async () => {
    const { parent, mia, sam, all, action, report } = await openBooks({ sharing: 'anyone' });
    const mias = await report(mia);
    await parent.run('decide', { decisions: [verdict(mias, false)] });
    const replies = [
      parent.send('undoDecisions', { items: [{ ...refOf(mias), revision: 2 }] }),
      parent.send('actOnTask', action(sam)),
    ];
    expect(await outcomesOf(replies)).toEqual({ ok: 1, taken: 1 });
    expect(waiting(await all('occurrences'))).toHaveLength(1);
  });

  test('points are either taken back or spent, not both', async () => {
    const { parent, mia, report, application, pointsOf } = await openBooks({ trusted: true });
    const paid = await report(mia);
    const replies = [
      parent.send('undoDecisions', { items: [refOf(paid)] }),
      parent.send('applyForReward', application(mia)),
    ];
    expect(await outcomesOf(replies)).toEqual({ ok: 1, notEnoughPoints: 1 });
    expect(await pointsOf(mia)).toEqual(
      (await replies[1]).ok ? { balance: 5, held: 5 } : { balance: 0, held: 0 },
    );
  });

  test("approving all and a child's undo have one winner, and the sibling is paid either way", async () => {
    const { parent, mia, sam, action, report, pointsOf } = await openBooks();
    const reports = [await report(mia), await report(sam)];
    const [{ refused }, undoRefusal] = await Promise.all([
      parent.run('decide', { decisions: reports.map((row) => verdict(row, true)) }),
      parent.refusal('actOnTask', action(mia, 'undo')),
    ]);
    expect([
      [[], 'alreadyDecided', 5],
      [[{ id: reports[0].id, reason: 'changed' }], null, 0],
    ]).toContainEqual([refused, undoRefusal, (await pointsOf(mia)).balance]);
    expect((await pointsOf(sam)).balance).toBe(5);
  });

  test('three syncs and a late report close each day once', async () => {
    const { server, parent, mia, task, all, action } = await openBooks();
    server.setTime('2027-01-14T07:00-05:00');
    const replies = [...times(3, () => parent.send('sync')), parent.send('actOnTask', action(mia))];
    expect(await outcomesOf(replies)).toEqual({ ok: 4 });
    expect(await all('occurrences')).toHaveLength(6);
    expect((await all('summaries')).map(({ marks }) => marks[task].slice(10, 14)).sort()).toEqual([
      'mmm.',
      'rmm.',
    ]);
  });
});

test('twenty families close their day and approve together', async () => {
  const families = [];
  while (families.length < 20) families.push(await openBooks({ sharing: 'turns' }));
  const mornings = families.map(async ({ server, parent, mia, report, pointsOf }) => {
    server.setTime('2027-01-12T07:00-05:00');
    await parent.unlock();
    await parent.run('decide', { decisions: [verdict(await report(mia), true)] });
    return pointsOf(mia);
  });
  expect(await Promise.all(mornings)).toEqual(times(20, () => ({ balance: 5, held: 0 })));
});

test('what a transaction has listed holds until it ends, and no other family waits for it', async () => {
  const [{ server, parent, all }, neighbours] = [await openBooks(), await openBooks()];
  const addKim = (family) => family.run('addChild', { id: crypto.randomUUID(), fields: childFields('Kim') });
  const transact = firestoreStorage(server.db, parent.familyId, parent.uid);
  let adding;

  await transact(async ({ list }) => {
    await list(allChildren());
    adding = addKim(parent);
    await addKim(neighbours.parent);
    await addKim(neighbours.parent);
    expect(await list(allChildren())).toHaveLength(2);
  });
  await adding;
  expect(await all('children')).toHaveLength(3);
});

test('a name that the app changes during a transaction is kept', async () => {
  const { server, parent, all } = await openBooks();
  const transact = firestoreStorage(server.db, parent.familyId, parent.uid);

  await transact(async ({ list, write }) => {
    const [before] = await list(allChildren());
    await server.db.doc(`${parent.path}/children/${before.id}`).update({ name: 'Mimi' });
    const doc = { ...before, pointsBalance: 5 };
    write({ writes: [{ shelf: 'children', id: doc.id, doc, before }], freedDeviceIds: [] });
  });
  expect((await all('children'))[0]).toMatchObject({ name: 'Mimi', pointsBalance: 5 });
});
