import { expect, test } from 'vitest';

import { addDays, MINUTE, weekdayOf } from '@domain/days';

import { emptyFamily, THURSDAY } from '../../test/support/books/home';
import { expectSoundBooks } from '../../test/support/books/invariants';
import { SHAPES } from './shapes';
import { midnightOf, simulate } from './simulate';

const justAfterMidnight = midnightOf('America/New_York', THURSDAY) + 5 * MINUTE;
const play = (shape, seed = 1) =>
  simulate(emptyFamily(addDays(THURSDAY, -shape.days)), shape, seed, justAfterMidnight);

test('the sample family has sound books, something to decide and habits worth a look', async () => {
  const home = await play(SHAPES.sample);
  expectSoundBooks(home);

  const rows = home.all('occurrences');
  const [mia] = home.all('children');
  const past = (title) =>
    rows.filter((row) => row.childId === mia.id && row.title === title && row.date < THURSDAY);
  const missedMondays = past('Piano practice').filter(
    (row) => weekdayOf(row.date) === 1 && row.status === 'missed',
  );
  expect(past('Make bed').map((row) => row.status)).toEqual(Array(84).fill('approved'));
  expect(missedMondays.length).toBeGreaterThanOrEqual(9);
  expect(new Set(rows.map((row) => row.status))).toEqual(
    new Set(['approved', 'missed', 'excused', 'reported']),
  );
  expect(home.all('requests').filter(({ status }) => status === 'pending')).toHaveLength(1);
  expect(home.all('moments').filter(({ seen }) => !seen)).toEqual([]);
  expect(home.all('ledger').filter(({ createdAt }) => createdAt > justAfterMidnight)).toEqual([]);
});

test('a seed always gives the same family, and another seed another', async () => {
  const shape = { ...SHAPES.wide, days: 2 };
  const [first, again, other] = [await play(shape), await play(shape), await play(shape, 2)];
  expect([first.all('children').length, first.all('tasks').length]).toEqual([10, 200]);
  expect(again.everything()).toEqual(first.everything());
  expect(other.all('ledger')).not.toEqual(first.all('ledger'));
});
