import type { ChildAction, Occurrence, Task } from './model/tasks';
import { findOccurrence, isClaimed, restingStatus, rivalClaim, termsOf, type Situation } from './occurrences';
import { Refusal } from './refusals';
import { childrenDue } from './schedule';

const REMEMBERED_ACTIONS = 20;

type Move = (
  row: Occurrence,
  action: ChildAction,
  situation: Situation,
) => Partial<Occurrence> | 'done already';

/** A device may have shown the card before the task moved. One that never changed leaves no such doubt. */
const couldHaveBeenDue = (task: Task, { date, childId }: ChildAction) =>
  date >= task.createdOn && (task.revision > 1 || childrenDue(task, date).includes(childId));

const report: Move = (row, action, { task, rows, calendar }) => {
  if (isClaimed(row)) return 'done already';
  if (!task) throw new Refusal('taskGone');
  if (row.decidedAt !== null) throw new Refusal('alreadyDecided');
  if (rivalClaim(task, action, rows)) throw new Refusal('taken');
  if (row.duty === 'none' && !couldHaveBeenDue(task, action)) throw new Refusal('notDue');
  return {
    ...termsOf(task, action.childId),
    status: 'reported',
    reportedAt: action.at,
    late: action.date < calendar.today || row.duty === 'none',
  };
};

function reopen(row: Occurrence, { calendar }: Situation) {
  const cleared = { ...row, reportedAt: null, decidedAt: null, praise: null, late: false };
  return { ...cleared, status: restingStatus(cleared, calendar) };
}

const undo: Move = (row, _action, situation) => {
  if (row.decidedAt !== null) throw new Refusal('alreadyDecided');
  return row.status === 'reported' ? reopen(row, situation) : 'done already';
};

const retry: Move = (row, _action, situation) =>
  row.decidedAt !== null && !isClaimed(row) ? reopen(row, situation) : 'done already';

const MOVES = { report, undo, retry };

/**
 * The row after a child's action, on the server and, while the action waits in the queue, on the device.
 * `moved` is false for a repeat, and when another device got there first.
 */
export function applyChildAction(
  action: ChildAction,
  situation: Situation,
): { row: Occurrence; moved: boolean } {
  if (action.date > situation.calendar.today) throw new Refusal('futureDay');
  const row = findOccurrence(action, situation);
  if (!row) throw new Refusal('taskGone');
  if (row.actionIds.includes(action.id)) return { row, moved: false };

  // A cancelled report counts as answered, in case it is still on its way.
  const unseen = action.cancels && !row.actionIds.includes(action.cancels) ? [action.cancels] : [];
  const change = unseen.length > 0 ? 'done already' : MOVES[action.kind](row, action, situation);
  const actionIds = [...row.actionIds, ...unseen, action.id].slice(-REMEMBERED_ACTIONS);
  return change === 'done already'
    ? { row: { ...row, actionIds }, moved: false }
    : { row: { ...row, ...change, actionIds, revision: row.revision + 1 }, moved: true };
}
