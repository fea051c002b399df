import { isBreak, type Calendar } from '../calendar';
import { addDays, daysFrom, earlierOf, type Day } from '../days';
import { LIMITS } from '../limits';
import type { Family } from '../model/family';
import type { Occurrence, Task } from '../model/tasks';
import { isShown, reckonDay } from '../occurrences';
import { isOver } from '../schedule';
import { pausesWorthKeeping } from './pauses';
import { handoversWhere } from './tasks';

export interface DayRange {
  from: Day;
  to: Day;
}

/** As many whole days as make about `maxRows` rows, and at least one. A break is one page, however long. */
export function nextDaysToClose(tasks: Task[], calendar: Calendar, maxRows: number): DayRange {
  const from = addDays(calendar.closedThrough, 1);
  const yesterday = addDays(calendar.today, -1);
  if (isBreak(calendar, from)) return { from, to: yesterday };

  const rowsADay = tasks.reduce((sum, task) => sum + task.childIds.length, 1);
  const days = Math.min(Math.ceil(maxRows / rowsADay), LIMITS.unsyncedDays);
  return { from, to: earlierOf(addDays(from, days - 1), yesterday) };
}

/** Turns these days into stored facts. No revision moves: what a parent is looking at can still be decided. */
export function closeDays({ from, to }: DayRange, tasks: Task[], stored: Occurrence[], calendar: Calendar) {
  const dates = isBreak(calendar, from) ? [...new Set(stored.map((row) => row.date))] : daysFrom(from, to);
  const storedIds = new Set(stored.map((row) => row.id));
  const next = addDays(to, 1);
  const family: Partial<Family> =
    next === calendar.today
      ? { closedThrough: to, lastSyncDay: next, pauses: pausesWorthKeeping(calendar) }
      : { closedThrough: to };

  return {
    family,
    rows: dates
      .flatMap((date) => reckonDay(date, tasks, stored, calendar))
      .filter((row) => isShown(row) || storedIds.has(row.id)),
    tasks: tasks.map((task): Task => ({
      ...task,
      archived: task.archived || isOver(task, next),
      handovers: handoversWhere(task, (date) => date > to),
    })),
  };
}
