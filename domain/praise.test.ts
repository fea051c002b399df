import { expect, test } from 'vitest';
import { daysFrom } from './days';
import { phrasesFor, unpraisedChildren, withSentence } from './praise';

test('phrases hold still for one item and vary from day to day', () => {
  expect(phrasesFor('2027-01-07_bed', 4)).toEqual(phrasesFor('2027-01-07_bed', 4));
  const week = daysFrom('2027-01-04', '2027-01-10').flatMap((day) => phrasesFor(`${day}_bed`, 1));
  expect(new Set(week).size).toBeGreaterThan(4);
});

test('four rounds offer sixteen different phrases', () => {
  expect(new Set([0, 1, 2, 3].flatMap((round) => phrasesFor('mia', 4, round))).size).toBe(16);
});

test("the week without praise is the family's, and spares a child added today", () => {
  const createdAt = Date.parse('2026-12-01');
  const praisedAt = (time) => ({ createdAt, lastPraise: { createdAt: Date.parse(time) } });
  const children = [
    { id: 'sunday night', ...praisedAt('2027-01-04T04:30Z') },
    { id: 'monday', ...praisedAt('2027-01-04T05:30Z') },
    { id: 'never', createdAt, lastPraise: null },
    { id: 'new', createdAt: Date.parse('2027-01-07T15:00Z'), lastPraise: null },
  ];
  const unpraised = unpraisedChildren(children, { timeZone: 'America/New_York', weekStart: 1 }, '2027-01-07');
  expect(unpraised.map(({ id }) => id)).toEqual(['sunday night', 'never']);
});

test.each([
  [' ', 'Great focus'],
  ['Bravo Zoë ', 'Bravo Zoë. Great focus'],
  ['Wow!', 'Wow! Great focus'],
])('a phrase follows "%s"', (written, expected) => {
  expect(withSentence(written, 'Great focus')).toBe(expected);
});
