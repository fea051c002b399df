import { isBreak, isPaused, type Calendar } from './calendar';
import type { Day } from './days';
import type { Occurrence, OccurrenceKey, OccurrenceStatus, Task } from './model/tasks';
import { pointsFor } from './points';
import { childrenDue } from './schedule';

/** Derived, so that two devices cannot make two. */
export const occurrenceId = ({ date, taskId, childId }: OccurrenceKey) => `${date}_${taskId}_${childId}`;

/** The child has done it, as far as anyone has said. On a shared chore this is the claim. */
export const isClaimed = ({ status }: Pick<Occurrence, 'status'>) =>
  status === 'reported' || status === 'approved';

/** The sibling's row that holds a shared chore's one claim for the day. */
export const rivalClaim = (
  task: Pick<Task, 'sharing'>,
  { taskId, childId, date }: OccurrenceKey,
  rows: Occurrence[],
) =>
  task.sharing === 'each'
    ? undefined
    : rows.find(
        (row) => row.taskId === taskId && row.date === date && row.childId !== childId && isClaimed(row),
      );

export const termsOf = (task: Task, childId: string) => ({
  title: task.title,
  icon: task.icon,
  points: pointsFor(task, childId),
});

const untouched = (task: Task, { taskId, childId, date }: OccurrenceKey): Occurrence => ({
  id: occurrenceId({ taskId, childId, date }),
  taskId,
  childId,
  date,
  ...termsOf(task, childId),
  status: 'void',
  duty: 'none',
  pointsAwarded: 0,
  reportedAt: null,
  decidedAt: null,
  praise: null,
  late: false,
  wasRejected: false,
  excused: false,
  revision: 0,
  actionIds: [],
});

/** The status of a row that is neither reported nor approved follows from its facts and the calendar. */
export function restingStatus(row: Occurrence, calendar: Calendar): OccurrenceStatus {
  const isPast = row.date < calendar.today;
  const isRejected = row.decidedAt !== null;
  const isDue = row.duty === 'owed' || (row.duty === 'offered' && !isPast);
  if (!isDue && !isRejected) return 'void';
  if (row.excused || isPaused(calendar, row.childId, row.date)) return 'excused';
  if (isRejected) return 'rejected';
  return isPast ? 'missed' : 'open';
}

export const settle = (row: Occurrence, calendar: Calendar): Occurrence =>
  isClaimed(row) ? row : { ...row, status: restingStatus(row, calendar) };

/**
 * Every row of a day, void ones included. A closed day is what was stored. Any other is computed from
 * the tasks, which is also how the server closes it, so the app never has to wait for a sync.
 */
export function reckonDay(date: Day, tasks: Task[], known: Occurrence[], calendar: Calendar): Occurrence[] {
  const stored = known.filter((row) => row.date === date);
  if (date <= calendar.closedThrough) return stored;

  const rows = new Map(stored.map((row): [string, Occurrence] => [row.id, { ...row, duty: 'none' }]));
  const running = isBreak(calendar, date) ? [] : tasks.filter((task) => !task.archived);
  for (const task of running) {
    for (const childId of childrenDue(task, date)) {
      const key = { taskId: task.id, childId, date };
      const row = rows.get(occurrenceId(key)) ?? untouched(task, key);
      if (!isClaimed(row) && rivalClaim(task, key, stored)) continue;
      const terms = isClaimed(row) ? {} : termsOf(task, childId);
      rows.set(row.id, { ...row, ...terms, duty: task.sharing === 'anyone' ? 'offered' : 'owed' });
    }
  }
  return [...rows.values()].map((row) => settle(row, calendar));
}

/** One task's stored rows as they stand now, without the rows that are only computed. */
export function reckonStored(task: Task | undefined, stored: Occurrence[], calendar: Calendar) {
  const ids = new Set(stored.map((row) => row.id));
  return [...new Set(stored.map((row) => row.date))]
    .flatMap((date) => reckonDay(date, task ? [task] : [], stored, calendar))
    .filter((row) => ids.has(row.id));
}

export type ShownOccurrence = Occurrence & { status: Exclude<OccurrenceStatus, 'void'> };

export const isShown = (row: Occurrence): row is ShownOccurrence => row.status !== 'void';

/** What is known around one occurrence. `rows` holds at least its own and, if shared, its siblings'. */
export interface Situation {
  task: Task | undefined;
  rows: Occurrence[];
  calendar: Calendar;
}

/** The row as it stands now, stored or not. Undefined only when it was never stored and its task is gone. */
export function findOccurrence(key: OccurrenceKey, { task, rows, calendar }: Situation) {
  const id = occurrenceId(key);
  const ofTask = rows.filter((row) => row.taskId === key.taskId);
  const found = reckonDay(key.date, task ? [task] : [], ofTask, calendar).find((row) => row.id === id);
  return found ?? (task && untouched(task, key));
}
