import { beforeEach, expect, test } from 'vitest';

import { COMMANDS } from '@domain/commands/catalog';

import { setUpEveryCommand } from './support/everyCommand';
import { everythingIn, snapshotOf } from './support/snapshot';

const { server, callers, inputs, restore } = await setUpEveryCommand();
beforeEach(restore);

const NAMES = Object.keys(COMMANDS);

// Stated here apart from the declarations, so that loosening one fails. Any other command needs a parent.
const NEEDS = {
  visitor: ['requestCode', 'verifyCode'],
  device: [
    'signOut',
    'lock',
    'createFamily',
    'redeemTransfer',
    'findInvitations',
    'acceptInvitation',
    'declineInvitation',
  ],
  family: [
    'unlock',
    'requestPinReset',
    'resetPin',
    'sync',
    'actOnTask',
    'applyForReward',
    'cancelRequest',
    'seeMoments',
  ],
  founder: ['issueTransfer', 'inviteParent', 'removeParent'],
  founderOrNewcomer: ['closeAccount'],
};

const device = { signedOut: 'signedOut', otherProvider: 'deviceEnded', ended: 'deviceEnded' };
const family = { ...device, newcomer: 'noFamily' };
const founderOrNewcomer = { ...device, locked: 'parentModeNeeded', invitedParent: 'founderOnly' };
const REFUSED = {
  visitor: {},
  device,
  family,
  parent: { ...family, locked: 'parentModeNeeded' },
  founder: { ...family, ...founderOrNewcomer },
  founderOrNewcomer,
};

const refusedFor = (name) =>
  REFUSED[Object.keys(NEEDS).find((need) => NEEDS[need].includes(name)) ?? 'parent'];

test.each(NAMES)('%s turns away exactly the callers that it should', async (name) => {
  const turnedAway = {};
  for (const [kind, caller] of Object.entries(callers)) {
    const reason = await caller.refusal(name, inputs[name]);
    if (reason && !COMMANDS[name].refusals.includes(reason)) turnedAway[kind] = reason;
    else await restore();
  }

  expect(turnedAway).toEqual(refusedFor(name));
});

test('a caller who is turned away writes and mails nothing', async () => {
  const before = await everythingIn(server);
  server.mails = [];

  for (const name of NAMES) {
    await Promise.all(Object.keys(refusedFor(name)).map((kind) => callers[kind].send(name, inputs[name])));
  }

  expect(await everythingIn(server)).toEqual(before);
  expect(server.mails).toEqual([]);
});

test.each(NAMES)('%s does nothing to a family whose ids an outsider sends', async (name) => {
  const { founder, stranger, newcomer } = callers;
  const household = () =>
    Promise.all([founder.path, `accounts/${founder.uid}`].map((path) => snapshotOf(server.db.doc(path))));
  const before = await household();

  const replies = [await stranger.send(name, inputs[name]), await newcomer.send(name, inputs[name])];

  expect(await household()).toEqual(before);
  expect(JSON.stringify(replies)).not.toMatch(/Mia|Make bed|Ice cream|Parkers/);
});
