import { expect, test } from 'vitest';

import { LOST_REPLY, LOST_REQUEST } from '../../test/soak/support/link';
import { openInMemory } from '../../test/soak/support/memoryWorld';
import { verdict } from '../../test/support/books/plans';
import { selectWaiting } from './selectors';
import { OFFLINE } from './server';

test.each([
  ['comes back if the request was lost', LOST_REQUEST, 1],
  ['stays away if only the reply was', LOST_REPLY, 0],
])('a decided report leaves Approvals at once, and %s', async (_, fate, waiting) => {
  const { app, link, clock } = await openInMemory();
  await app.tap('report');
  await clock.pass(100);
  link.fateOf = () => fate;

  const deciding = app.decide([verdict(selectWaiting(app.state()).reports[0], true)]);
  expect(selectWaiting(app.state()).count).toBe(0);
  expect([await app.finish(deciding), selectWaiting(app.state()).count]).toEqual([OFFLINE, waiting]);
});
