import { isPaused, type Calendar } from './calendar';
import type { Day } from './days';
import type { Occurrence, OccurrenceStatus, Summary, Task } from './model/tasks';
import { findOccurrence } from './occurrences';
import { childrenDue } from './schedule';
import { statusOn } from './summaries';

export type ChartCell =
  { mark: 'none' | 'todo' | 'shared' | 'done' | 'dayOff' | 'excused' } | { mark: 'sibling'; childId: string };

interface Known {
  tasks: Task[];
  /** The stored rows of unclosed days. */
  rows: Occurrence[];
  /** This child's, which tell of closed days. */
  summaries: Summary[];
  calendar: Calendar;
}

function statusOf(task: Task, childId: string, date: Day, known: Known): OccurrenceStatus {
  if (date <= known.calendar.closedThrough) return statusOn(known.summaries, task.id, date);
  return findOccurrence({ taskId: task.id, childId, date }, { ...known, task })?.status ?? 'void';
}

function cellOf(task: Task, childId: string, day: Day, known: Known): ChartCell {
  const status = statusOf(task, childId, day, known);
  if (status === 'approved') return { mark: 'done' };
  if (status === 'excused') return { mark: isPaused(known.calendar, childId, day) ? 'dayOff' : 'excused' };
  // Paper keeps no record of misses: the circle just stays empty.
  if (status !== 'void') return { mark: task.sharing === 'anyone' ? 'shared' : 'todo' };
  const [turn] = task.sharing === 'turns' && day >= task.createdOn ? childrenDue(task, day) : [];
  return turn && turn !== childId ? { mark: 'sibling', childId: turn } : { mark: 'none' };
}

/** A line for each task that is this child's on at least one of the days. */
export const chartLines = (childId: string, days: Day[], known: Known) =>
  known.tasks
    .filter((task) => [...task.childIds, ...Object.values(task.handovers)].includes(childId))
    .map((task) => ({ task, cells: days.map((day) => cellOf(task, childId, day, known)) }))
    .filter(({ cells }) => cells.some(({ mark }) => mark !== 'none' && mark !== 'sibling'));

export type ChartLine = ReturnType<typeof chartLines>[number];
