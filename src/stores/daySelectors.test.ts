import { expect, test } from 'vitest';

import { SOUND } from '../../test/soak/support/link';
import { openInMemory } from '../../test/soak/support/memoryWorld';

test("a deleted child's report, waiting or answered late, keeps no sibling from a shared chore", async () => {
  const { home, app, mia, link, clock } = await openInMemory();
  const sam = await home.addChild('Sam');
  const chore = await home.addTask('Lay table', [mia, sam], { sharing: 'anyone' });
  await clock.pass(100);
  const cards = () => app.cards().filter(({ taskId }) => taskId === chore);

  link.fateOf = () => ({ ...SOUND, reply: 2000 });
  await app.tap(
    'report',
    cards().find(({ childId }) => childId === sam),
  );
  await clock.pass(100);
  await home.send('deleteChild', { id: sam });
  for (const wait of [100, 3000]) {
    await clock.pass(wait);
    expect(cards()).toMatchObject([{ childId: mia, status: 'open' }]);
  }
});
