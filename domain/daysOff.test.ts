import { expect, test } from 'vitest';
import { absencesOn, canEnd, pausesByStage, shortcutRanges } from './daysOff';

const today = '2027-01-14';
const pause = (childId, from, to) => ({ childId, from: `2027-01-${from}`, to: `2027-01-${to}` });

test("this week is the family's whole week", () => {
  expect(shortcutRanges({ today, weekStart: 0 }).thisWeek).toEqual({ from: '2027-01-10', to: '2027-01-16' });
});

test('only a pause that began before today and still runs can be ended', () => {
  const pauses = [pause(null, 13, 14), pause(null, 14, 16), pause(null, 12, 13)];
  expect(pauses.map((each) => canEnd(each, today))).toEqual([true, false, false]);
});

test('a child is back only after every adjoining pause', () => {
  const pauses = [pause('mia', 16, 18), pause(null, 13, 15), pause('ben', 14, 14), pause('ben', 17, 20)];
  expect(absencesOn({ pauses, today }, ['mia', 'ben'])).toEqual([
    { childId: null, back: '2027-01-16' },
    { childId: 'mia', back: '2027-01-19' },
  ]);
});

test("one child's pause is not the family's", () => {
  expect(absencesOn({ pauses: [pause('ben', 14, 14)], today }, ['mia', 'ben'])).toEqual([
    { childId: 'ben', back: '2027-01-15' },
  ]);
});

test('pauses are listed by stage, the nearest first', () => {
  const pauses = [pause(null, 10, 10), pause(null, 12, 13), pause(null, 14, 14)];
  expect(pausesByStage({ pauses, today })).toEqual([
    { stage: 'current', pauses: [pauses[2]] },
    { stage: 'recent', pauses: [pauses[1], pauses[0]] },
  ]);
});
