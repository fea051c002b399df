import type { Task } from './model/tasks';

export type Direction = -1 | 1;

/** The part of the day and the due time sort a task first, so a parent orders only those alike in both. */
export function canMove(tasks: Task[], index: number, direction: Direction) {
  const [task, neighbour] = [tasks[index], tasks[index + direction]];
  if (!task || !neighbour) return false;
  return task.dayPart === neighbour.dayPart && task.dueTime === neighbour.dueTime;
}

export function move(tasks: Task[], index: number, direction: Direction) {
  if (!canMove(tasks, index, direction)) return tasks;
  const moved = [...tasks];
  moved.splice(index + direction, 0, ...moved.splice(index, 1));
  return moved;
}
