import { randomUUID } from 'node:crypto';

import { deleteField, doc, runTransaction, updateDoc } from 'firebase/firestore';
import { beforeEach, describe, expect, test } from 'vitest';

import { CODE_UNITS_PER_CHARACTER, LENGTHS, LIMITS } from '@domain/limits';
import { CHILD_COLORS, LANGUAGES, PALETTES } from '@domain/looks';
import { LIMIT_PERIODS } from '@domain/model/points';
import { PICTURE_IDS } from '@domain/pictures';

import { FAMILY, isAllowed, MIA, openWorld, REWARD } from './support/world';

// The good values come from domain/, so the rules cannot fall behind the forms.

const { callers, reset } = await openWorld();
const db = callers.parent;
beforeEach(reset);

const ids = (count) => Array.from({ length: count }, () => randomUUID());
const flag = { good: [true, false], bad: ['true', 1, null] };

function text(characters) {
  const longest = 'x'.repeat(characters * CODE_UNITS_PER_CHARACTER);
  return {
    good: ['Zoë', "D'Arcy", 'はると', `${'a'.repeat(characters - 1)}👨‍👩‍👧‍👦`, '👨‍👩‍👧‍👦'.repeat(characters), longest],
    bad: ['', '   ', `${longest}x`, 7, null, ['Mia']],
  };
}

describe.each([
  {
    name: 'a family',
    path: FAMILY,
    fields: {
      name: text(LENGTHS.familyName),
      palette: { good: PALETTES, bad: ['neon', null] },
      language: { good: LANGUAGES, bad: ['xx', null] },
    },
  },
  {
    name: 'a child',
    path: `${FAMILY}/children/${MIA}`,
    fields: {
      name: text(LENGTHS.childName),
      pictureView: flag,
      icon: { good: PICTURE_IDS, bad: ['', 'foxes', 'fox|whale', 'constructor', 3, null] },
      color: { good: CHILD_COLORS.map(({ value }) => value), bad: ['red', '#12345', '#1234567', 0, null] },
      goalRewardId: { good: [REWARD, null], bad: [randomUUID(), '', '../private/pin', 1] },
    },
  },
  {
    name: 'a reward',
    path: `${FAMILY}/rewards/${REWARD}`,
    fields: {
      title: text(LENGTHS.title),
      icon: { good: ['gift'], bad: ['nothing', null] },
      cost: {
        good: [1, LIMITS.rewardCost],
        bad: [-1, 0, 1.5, LIMITS.rewardCost + 1, '5', NaN, Infinity, null],
      },
      active: flag,
      childIds: {
        good: [[MIA], ids(LIMITS.children), null],
        bad: [[], [MIA, MIA], ids(LIMITS.children + 1), ['mia'], [1], [{}], [ids(2).join('\n')], MIA],
      },
      limit: {
        good: [...LIMIT_PERIODS.map((per) => ({ times: LIMITS.rewardTimes, per })), null],
        bad: [
          ...[0, 1.5, LIMITS.rewardTimes + 1].map((times) => ({ times, per: 'day' })),
          { times: 1, per: 'year' },
          { times: 1 },
          { times: 1, per: 'day', paid: true },
          3,
        ],
      },
    },
  },
  {
    name: 'notification prefs',
    path: `${FAMILY}/prefs/notifications`,
    fields: {
      onReport: flag,
      onRequest: flag,
      byEmail: flag,
      dailyReminder: { good: ['00:00', '23:59', null], bad: ['24:00', '7:00', '18:60', 1800] },
      deviceTokens: {
        good: [ids(100), ['Vendor[a:b]'], []],
        bad: [ids(101), [1], [''], [{}], ['x'.repeat(30_001)], 'a', null],
      },
    },
  },
])('$name', ({ path, fields }) => {
  test.each(Object.entries(fields))(
    '%s takes what a form can send, and nothing else',
    async (field, { good, bad }) => {
      const takes = (value) => isAllowed(updateDoc(doc(db, path), { [field]: value }));

      for (const value of good) expect.soft(await takes(value), JSON.stringify(value)).toBe(true);
      for (const value of [...bad, deleteField()])
        expect.soft(await takes(value), JSON.stringify(value)).toBe(false);
    },
  );
});

test('an edit passes as a transaction, which is how the app sends it', async () => {
  const ref = doc(db, `${FAMILY}/children/${MIA}`);
  const edit = runTransaction(db, async (tx) => {
    await tx.get(ref);
    tx.update(ref, { name: 'Mimi', icon: 'owl', color: '#1F66B0', pictureView: true, goalRewardId: REWARD });
  });

  expect(await isAllowed(edit)).toBe(true);
});
