import { randomUUID } from 'node:crypto';

import { expectPointsToAddUp } from '../../support/books/invariants';
import { childFields, rewardFields, taskFields } from '../../support/books/plans';
import { makeFamily } from '../support/household';
import { createServer } from '../support/server';

export const TODAY = '2027-01-11';

/** On the emulator: Mia and Sam, a daily task of 5 points for both, and a reward that costs 5. */
export async function openBooks(fields = {}) {
  const server = createServer({ now: `${TODAY}T12:00-05:00` });
  const parent = await makeFamily(server);
  const [mia, sam, task, reward] = Array.from({ length: 4 }, () => randomUUID());
  await parent.run('addChild', { id: mia, fields: childFields('Mia') });
  await parent.run('addChild', { id: sam, fields: childFields('Sam') });
  await parent.run('addToPlan', {
    tasks: [{ id: task, fields: taskFields([mia, sam], fields) }],
    rewards: [{ id: reward, fields: rewardFields(5) }],
  });

  const all = (shelf) => server.list(`${parent.path}/${shelf}`);
  const action = (childId, kind = 'report') => ({
    id: randomUUID(),
    kind,
    taskId: task,
    childId,
    date: TODAY,
    at: server.now,
  });

  return {
    server,
    parent,
    mia,
    sam,
    task,
    reward,
    all,
    action,
    report: (childId) => parent.run('actOnTask', action(childId)),
    application: (childId) => ({ id: randomUUID(), rewardId: reward, childId, cost: 5 }),
    give: (childId, points) =>
      parent.run('adjustPoints', {
        id: randomUUID(),
        fields: { childId, direction: 'give', points, note: 'Birthday' },
      }),

    /** Also checks that everyone's points add up. */
    async pointsOf(childId) {
      const [children, ledger, requests] = await Promise.all(['children', 'ledger', 'requests'].map(all));
      expectPointsToAddUp({ children, ledger, requests });
      const child = children.find(({ id }) => id === childId);
      return { balance: child.pointsBalance, held: child.heldPoints };
    },
  };
}
