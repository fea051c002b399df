import { expect, test } from 'vitest';

import { makeHome, MONDAY, TUESDAY } from '../test/support/books/home';
import { newMoment } from './moves/outcome';
import { arrangeNews, isCheerful, isEcho } from './news';

const moment = (createdAt, kind, facts = {}) =>
  newMoment({ id: `${createdAt}`, childId: 'mia', kind, createdAt, ...facts });

test('a no and lost points are not cheered, but a grant that spends points is', () => {
  expect(isCheerful(moment(1, 'decline'))).toBe(false);
  expect(isCheerful(moment(1, 'adjustment', { points: -2 }))).toBe(false);
  expect(isCheerful(moment(1, 'adjustment', { points: 2 }))).toBe(true);
  expect(isCheerful(moment(1, 'grant', { points: -10 }))).toBe(true);
});

test('wordless approvals are bundled once there are three, and praise never is', () => {
  const praised = moment(1, 'approval', { note: 'So neat' });
  const [first, second, third] = [2, 3, 4].map((at) => moment(at, 'approval'));
  expect(arrangeNews([first, praised, second])).toEqual({ listed: [praised, second, first], bundled: [] });
  expect(arrangeNews([first, praised, second, third])).toEqual({
    listed: [praised],
    bundled: [third, second, first],
  });
});

test("a trusted task's approval is an echo only while its card is on the screen", async () => {
  const { home, mia, task } = await makeHome({ trusted: true });
  await home.report(task, mia);
  const [approval] = home.moments('approval');
  expect(isEcho(approval, home.all('tasks'), MONDAY)).toBe(true);
  expect(isEcho(approval, home.all('tasks'), TUESDAY)).toBe(false);
});
