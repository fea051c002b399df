import { expect, test } from 'vitest';
import { freshLook } from './freshLook';
import { LIMITS } from './limits';

test('the largest family gets a different icon and colour for every child', () => {
  const children = [];
  while (children.length < LIMITS.children) children.push(freshLook(children));
  expect(new Set(children.map(({ icon }) => icon)).size).toBe(LIMITS.children);
  expect(new Set(children.map(({ color }) => color)).size).toBe(LIMITS.children);
});
