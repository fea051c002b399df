import { expect, test } from 'vitest';

import { trackArrivals } from './arrivals';

const LAUNCH = 1000;
const report = (id, reportedAt, revision = 1) => ({ id, reportedAt, revision });

test('what waited at launch is no news, and a new thing is news once', () => {
  const [old, request] = [report('bed', 10), { id: 'treat', createdAt: 1100, revision: 1 }];
  const pickNew = trackArrivals([old], LAUNCH);
  expect(pickNew([old, request])).toEqual([request]);
  expect(pickNew([old, request])).toEqual([]);
});

test('a report made offline before launch is news when it arrives', () => {
  expect(trackArrivals([], LAUNCH)([report('bed', 10)])).toHaveLength(1);
});

test("a parent's undo is no news, but a child's second try is", () => {
  const pickNew = trackArrivals([], LAUNCH);
  pickNew([report('bed', 1100)]);
  expect(pickNew([report('bed', 1100, 3), report('last week', 10, 3)])).toEqual([]);
  expect(pickNew([report('bed', 1200, 6)])).toHaveLength(1);
});
