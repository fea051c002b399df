import type { Child } from './model/family';
import type { Task } from './model/tasks';
import { Refusal } from './refusals';

export const availablePoints = (child: Pick<Child, 'pointsBalance' | 'heldPoints'>) =>
  child.pointsBalance - child.heldPoints;

export const pointsFor = (task: Task, childId: string) =>
  task.graduates.includes(childId) ? 0 : task.points;

/** The one way a balance changes. It keeps held points within the balance, and so the balance above zero. */
export function movePoints(child: Child, { balance = 0, held = 0 }): Child {
  const moved = {
    ...child,
    pointsBalance: child.pointsBalance + balance,
    heldPoints: child.heldPoints + held,
  };
  if (availablePoints(moved) < 0) throw new Refusal('notEnoughPoints', { available: availablePoints(child) });
  return moved;
}
