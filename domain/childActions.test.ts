import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { makeHome, MONDAY } from '../test/support/books/home';

test.each(['before', 'after'])(
  'a cancelled report that arrives %s its undo leaves the card open',
  async (when) => {
    const { home, task, mia } = await makeHome();
    const report = {
      id: randomUUID(),
      kind: 'report',
      taskId: task,
      childId: mia,
      date: MONDAY,
      at: home.now,
    };
    const undo = { ...report, id: randomUUID(), kind: 'undo', cancels: report.id };
    for (const action of when === 'before' ? [report, undo] : [undo, report])
      await home.run('actOnTask', action);
    expect(home.row(task, mia).status).toBe('open');
  },
);
