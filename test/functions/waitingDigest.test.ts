import { expect, test, vi } from 'vitest';

import { HOUR } from '@domain/days';
import { mailWaitingDigest } from '@functions/mail/waitingDigest';

import { uniqueAddress } from '../support/inbox';
import { invite, joinFamily, makeFamily } from './support/household';
import { RACE_TIMEOUT } from './support/races';
import { createServer } from './support/server';

vi.mock('firebase-functions/logger', () => ({ warn: vi.fn() }));

const ALL_ON = { byEmail: true, onReport: true, onRequest: true };
const THREE_WAITING = { occurrences: ['reported', 'reported', 'approved'], requests: ['pending', 'granted'] };

async function familyWith(prefs, statuses: object = THREE_WAITING) {
  const server = createServer();
  const founder = await makeFamily(server);
  const { uid, familyId, path } = founder;
  await server.db.doc(`${path}/prefs/notifications`).update(prefs);
  for (const [collection, list] of Object.entries(statuses)) {
    for (const status of list) await server.db.collection(`${path}/${collection}`).add({ status });
  }
  server.mails = [];

  const notify = (event, changes = {}) => mailWaitingDigest({ ...server, uid, familyId, ...changes }, event);
  return { server, founder, notify };
}

test('the founder and joined parents hear how many things are waiting', async () => {
  const { server, founder, notify } = await familyWith(ALL_ON);
  const second = await joinFamily(server, founder);
  await invite(founder, uniqueAddress());
  server.mails = [];

  await notify('report');

  expect(server.mails.map(({ to }) => to).sort()).toEqual([founder.email, second.email].sort());
  expect(server.mails[0].subject).toBe('3 things are waiting in Tidyfinch');
});

test('it is written in the family’s language', async () => {
  const { server, founder, notify } = await familyWith(ALL_ON, { requests: ['pending'] });
  await server.db.doc(founder.path).update({ language: 'es' });
  await notify('request');

  expect(server.mails).toMatchObject([{ subject: 'Hay 1 cosa pendiente en Tidyfinch' }]);
});

test.each([
  ['report', { byEmail: false }],
  ['report', { onReport: false }],
  ['request', { onRequest: false }],
])('a %s sends none with %j', async (event, prefs) => {
  const { server, notify } = await familyWith({ ...ALL_ON, ...prefs });
  await notify(event);

  expect(server.mails).toEqual([]);
});

test('none is sent when nothing waits', async () => {
  const { server, notify } = await familyWith(ALL_ON, { occurrences: ['approved'] });
  await notify('report');

  expect(server.mails).toEqual([]);
});

test(
  'there is at most one an hour, however many events arrive at once',
  { timeout: RACE_TIMEOUT },
  async () => {
    const { server, notify } = await familyWith(ALL_ON);
    await Promise.all(['report', 'request', 'report', 'report', 'request'].map((event) => notify(event)));
    server.advance(HOUR - 1);
    await notify('report');
    expect(server.mails).toHaveLength(1);

    server.advance(1);
    await notify('report');
    expect(server.mails).toHaveLength(2);
  },
);

test('neither a failing mail server nor a failing database makes it throw', async () => {
  const { notify } = await familyWith(ALL_ON);
  const fail = vi.fn(() => {
    throw new Error('down');
  });

  await notify('report', { mailer: { send: fail } });
  await notify('report', { db: { collection: fail } });
  expect(fail).toHaveBeenCalledTimes(2);
});
