import * as z from 'zod/mini';

import type { InputOf } from './commands/catalog';
import type { Day } from './days';
import { rewardFields, taskFields } from './input/forms';
import { dailyTask } from './input/taskDraft';
import type { Reward } from './model/points';
import type { Task } from './model/tasks';
import { PACKS, STARTERS, type AgeBand, type StarterId, type StarterTerms } from './starterPacks';

export interface Starter extends StarterTerms {
  key: StarterId;
  kind: 'tasks' | 'rewards';
  title: string;
  ticked: boolean;
}

/** What a parent may change before adding one. */
export const starterFields = {
  tasks: z.object({ title: taskFields.shape.title, points: taskFields.shape.points }),
  rewards: z.object({ title: rewardFields.shape.title, points: rewardFields.shape.cost }),
};

/** The picture still tells a starter that was renamed, or added in another language. */
const isAlike = (starter: Starter, owned: Pick<Starter, 'title' | 'icon' | 'dayPart'>) =>
  starter.title.toLowerCase() === owned.title.toLowerCase() ||
  (starter.icon === owned.icon && starter.dayPart === owned.dayPart);

/** An age band's pack, without what the child has already. */
export function startersFor(
  band: AgeBand,
  childId: string,
  plan: { tasks: Task[]; rewards: Reward[] },
  titleOf: (key: StarterId) => string,
): Starter[] {
  const { suggested, others } = PACKS[band];
  const isOwned = (starter: Starter) =>
    plan[starter.kind].some(
      (owned) => (owned.childIds?.includes(childId) ?? true) && isAlike(starter, owned),
    );
  return [...suggested, ...others]
    .map((key): Starter => {
      const terms: StarterTerms = STARTERS[key];
      const kind = terms.dayPart ? 'tasks' : 'rewards';
      return { ...terms, key, kind, title: titleOf(key), ticked: suggested.includes(key) };
    })
    .filter((starter) => !isOwned(starter));
}

export const starterTask = (starter: Starter, childId: string, today: Day) => ({
  ...dailyTask([childId], today),
  ...(starter.weekdays && { repeat: 'weekdays' as const, weekdays: starter.weekdays }),
  title: starter.title,
  icon: starter.icon,
  points: starter.points,
  dayPart: starter.dayPart ?? 'anytime',
});

export const planAdditions = (
  starters: (Starter & { id: string })[],
  childId: string,
  today: Day,
): InputOf<'addToPlan'> => ({
  tasks: starters
    .filter(({ kind }) => kind === 'tasks')
    .map((starter) => ({ id: starter.id, fields: starterTask(starter, childId, today) })),
  rewards: starters
    .filter(({ kind }) => kind === 'rewards')
    .map(({ id, title, icon, points }) => ({
      id,
      fields: { title, icon, cost: points, active: true, childIds: [childId], limit: null },
    })),
});
