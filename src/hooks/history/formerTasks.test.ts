import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createFormerTasks } from './formerTasks';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function setUp() {
  const listeners = new Set();
  function listen({ where: [[, , ids]] }, tell) {
    const listener = { ids, tell };
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  const running = () => (vi.runAllTimers(), [...listeners]);
  return { ...createFormerTasks({ listen }, 'family'), running };
}

test('rows share listeners of at most thirty ids, which end with the last row', () => {
  const { hold, running } = setUp();
  const held = Array.from({ length: 70 }, (_, index) => hold(`task${index % 35}`));
  expect(running().map(({ ids }) => ids.length)).toEqual([30, 5]);

  held.push(hold('another'), hold(null));
  expect(running().map(({ ids }) => ids.length)).toEqual([30, 6]);
  held.forEach((release) => release());
  expect(running()).toEqual([]);
});

test('an archived task is followed until it is deleted, and is then never asked for again', () => {
  const { hold, running, store } = setUp();
  const release = hold('bed');
  const [{ tell }] = running();
  expect(store.getState().bed).toBeUndefined();
  tell([{ id: 'bed', archived: true }]);
  expect(store.getState().bed).toMatchObject({ archived: true });
  tell([]);
  expect(store.getState().bed).toBeNull();

  release();
  running();
  hold('bed');
  expect(running()).toEqual([]);
});
