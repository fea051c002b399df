import { dailyTask } from '@domain/input/taskDraft';
import { CHILD_COLORS } from '@domain/looks';

import { REWARDS } from './cast';
import type { Dice } from './dice';
import type { MemoryFamily } from './memoryFamily';
import type { Shape } from './shapes';

/** Adds the children, tasks and rewards. A task's `order` is its place in the shape. */
export async function setUp(home: MemoryFamily, shape: Shape, dice: Dice) {
  for (const [index, { name, icon, pictureView = false }] of shape.children.entries()) {
    const color = (CHILD_COLORS[index] ?? CHILD_COLORS[0]).value;
    home.now += 1;
    await home.run('addChild', { id: dice.uuid(), fields: { name, icon, color, pictureView } });
  }

  const children = home.all('children');
  const idsOf = (names: string[]) => children.filter(({ name }) => names.includes(name)).map(({ id }) => id);
  await home.run('addToPlan', {
    tasks: shape.tasks.map(({ names, odds: _odds, ...fields }) => ({
      id: dice.uuid(),
      fields: { ...dailyTask(idsOf(names), home.calendar.today), ...fields },
    })),
    rewards: REWARDS.map(({ names, limit = null, ...fields }) => ({
      id: dice.uuid(),
      fields: { ...fields, active: true, limit, childIds: names ? idsOf(names) : null },
    })),
  });

  // A savings goal is no command: the app writes it to the child directly.
  for (const [index, child] of children.entries()) {
    const goal = home.all('rewards').find(({ title }) => title === shape.children[index]?.goal);
    home.shelf('children').set(child.id, { ...child, goalRewardId: goal?.id ?? null });
  }
}
