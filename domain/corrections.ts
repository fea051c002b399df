import { isPaused, isTooFarAhead } from './calendar';
import type { Day } from './days';
import type { ItemRef, LedgerEntry } from './model/points';
import type { Occurrence, Task } from './model/tasks';
import { findOccurrence, isClaimed, rivalClaim, termsOf, type Situation } from './occurrences';

/** What a parent may do to one occurrence. Nothing is offered that the server is known to refuse. */
export function correctionsFor(row: Occurrence, { task, rows, calendar }: Situation) {
  const isFree = !isClaimed(row) && !(task && rivalClaim(task, row, rows));
  const isInReach = !isTooFarAhead(calendar, row.date);
  const isExcused = row.status === 'excused';
  const isDayOff = isExcused && isPaused(calendar, row.childId, row.date);
  const isTurn = task?.sharing === 'turns' && !task.archived && row.duty === 'owed';
  return {
    review: row.status === 'reported',
    record: isFree && task !== undefined && row.date <= calendar.today,
    undoApproval: row.status === 'approved',
    undoRejection: isFree && row.decidedAt !== null,
    excuse: isInReach && !isClaimed(row) && !isExcused,
    countAgain: isInReach && isExcused && !isDayOff,
    daysOff: isDayOff,
    handOver: isInReach && isFree && isTurn && row.date >= calendar.today,
  };
}

/** A child's tasks that were not on their list that day, and that a parent may record all the same. */
export function unlistedRows(
  childId: string,
  date: Day,
  { tasks, rows, calendar }: Omit<Situation, 'task'> & { tasks: Task[] },
): Occurrence[] {
  return tasks
    .filter((task) => task.repeat !== 'once' && task.childIds.includes(childId) && task.createdOn <= date)
    .flatMap((task) => {
      const situation = { task, rows, calendar };
      const row = findOccurrence({ taskId: task.id, childId, date }, situation);
      const isRecordable = row?.status === 'void' && correctionsFor(row, situation).record;
      return isRecordable ? { ...row, ...termsOf(task, childId) } : [];
    });
}

/** A reversal is newer than what it undoes, so a ledger read from the top always holds it. */
export const reversedIds = (entries: LedgerEntry[]) =>
  new Set(entries.flatMap(({ reverses }) => reverses ?? []));

/** The approval or grant that wrote an entry, as an undo names it. */
export const decisionBehind = ({ reason, refId, revision }: LedgerEntry): ItemRef | null =>
  reason === 'adjust' ? null : { kind: reason, id: refId, revision };

export function kindOfEntry({ reason, reverses, taskId, delta }: LedgerEntry) {
  if (reason !== 'adjust') return reason;
  if (reverses) return taskId ? 'approvalUndone' : 'grantUndone';
  return delta > 0 ? 'given' : 'taken';
}
