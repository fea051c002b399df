import { expect, test } from 'vitest';
import { move } from './taskOrder';

const tasks = [
  { id: 'a', dayPart: 'morning', dueTime: '07:00' },
  { id: 'b', dayPart: 'morning', dueTime: null },
  { id: 'c', dayPart: 'morning', dueTime: null },
  { id: 'd', dayPart: 'evening', dueTime: null },
];

test.each([
  ['swaps with the one below', 1, 1, 'acbd'],
  ['swaps with the one above', 2, -1, 'acbd'],
  ['does not pass one with a due time', 1, -1, 'abcd'],
  ['stays in its part of the day', 2, 1, 'abcd'],
  ['does not leave the top', 0, -1, 'abcd'],
  ['does not leave the bottom', 3, 1, 'abcd'],
])('a moved task %s', (_, index, direction, order) => {
  expect(move(tasks, index, direction).map(({ id }) => id)).toEqual([...order]);
});
