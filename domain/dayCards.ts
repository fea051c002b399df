import type { Time } from './days';
import type { Child } from './model/family';
import type { DayPart, OccurrenceKey, Summary, Task } from './model/tasks';
import { isClaimed, occurrenceId, type ShownOccurrence } from './occurrences';
import { habitOn } from './summaries';

/** All that a child's card shows and nothing more, so that an equal card need not be drawn again. */
export interface DayCard
  extends
    OccurrenceKey,
    Pick<Task, 'id' | 'title' | 'icon' | 'points' | 'dayPart' | 'dueTime' | 'sharing' | 'steps'> {
  /** `taken` is a task for anyone that a sibling has claimed. */
  status: ShownOccurrence['status'] | 'taken';
  takenBy: string | null;
  overdue: boolean;
  graduated: boolean;
  streak: number;
  note: string | null;
  /** An action on it waits for a connection. */
  unsent: boolean;
}

interface FamilyDay {
  /** Every child's, in the order of the day. */
  rows: ShownOccurrence[];
  tasks: Map<string, Task>;
  children: Pick<Child, 'id' | 'name'>[];
  time: Time;
  unsentIds: string[];
}

/** A report outlives the task that was archived or deleted after it. */
const NO_TASK = { dayPart: 'anytime', dueTime: null, sharing: 'each', steps: [] } satisfies Partial<Task>;

export function cardsOf(childId: string, summaries: Summary[], day: FamilyDay): DayCard[] {
  const ownTaskIds = new Set(day.rows.filter((row) => row.childId === childId).map((row) => row.taskId));

  function isTaken(row: ShownOccurrence) {
    const task = day.tasks.get(row.taskId);
    const wasOffered = task?.sharing === 'anyone' && task.childIds.includes(childId);
    return wasOffered && isClaimed(row) && !ownTaskIds.has(row.taskId);
  }

  function toCard(row: ShownOccurrence): DayCard {
    const { taskId, date, title, icon } = row;
    const { dayPart, dueTime, sharing, steps } = day.tasks.get(taskId) ?? NO_TASK;
    const isOwn = row.childId === childId;
    const id = occurrenceId({ taskId, childId, date });
    const points = row.status === 'approved' ? row.pointsAwarded : row.points;
    return {
      ...{ id, taskId, childId, date, title, icon, dayPart, dueTime, sharing, steps },
      status: isOwn ? row.status : 'taken',
      takenBy: isOwn ? null : (day.children.find((child) => child.id === row.childId)?.name ?? null),
      points: isOwn ? points : 0,
      overdue: row.status === 'open' && dueTime !== null && dueTime < day.time,
      graduated: isOwn && points === 0,
      streak: habitOn(summaries, taskId, date).streak,
      note: isOwn ? row.praise : null,
      unsent: day.unsentIds.includes(id),
    };
  }

  return day.rows.filter((row) => row.childId === childId || isTaken(row)).map(toCard);
}

type Standing = Pick<DayCard, 'status'>;

export const isToDo = ({ status }: Standing) => status === 'open' || status === 'rejected';

/** A report counts as done: the child has done their part. */
export function progressOf(cards: Standing[]) {
  const left = cards.filter(isToDo).length;
  const done = cards.filter(({ status }) => status !== 'taken' && isClaimed({ status })).length;
  const isExcused = cards.some(({ status }) => status === 'excused');
  const stage = left > 0 ? 'busy' : done > 0 ? 'allDone' : isExcused ? 'dayOff' : 'free';
  return { done, left, total: done + left, stage } as const;
}

export const partOfDayAt = (time: Time): Exclude<DayPart, 'anytime'> =>
  time < '12:00' ? 'morning' : time < '18:00' ? 'afternoon' : 'evening';

/** One day is not yet a run worth mentioning. */
export const isRun = ({ streak }: Pick<DayCard, 'streak'>) => streak >= 2;
