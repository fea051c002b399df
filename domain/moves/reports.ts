import { isTooFarAhead, type Calendar } from '../calendar';
import type { Instant } from '../days';
import type { Child } from '../model/family';
import type { Occurrence, Task } from '../model/tasks';
import { isClaimed, rivalClaim, settle, termsOf, type Situation } from '../occurrences';
import { movePoints, pointsFor } from '../points';
import { Refusal } from '../refusals';
import { milestoneId } from './milestones';
import { hasPraise, ledgerEntry, newMoment, withLastPraise, type Outcome } from './outcome';
import { isRepeat, moveId, revise } from './revisions';

/** One child's task on one day, as it stands when a parent turns to it. */
export interface Card {
  row: Occurrence;
  child: Child;
  task: Task | undefined;
  calendar: Calendar;
  now: Instant;
}

export interface Verdict {
  revision: number;
  approve: boolean;
  note: string | null;
}

const aboutMove = (row: Occurrence, createdAt: Instant) => ({
  id: moveId(row),
  childId: row.childId,
  title: row.title,
  icon: row.icon,
  createdAt,
});

const entryFacts = (row: Occurrence, now: Instant) => ({
  ...aboutMove(row, now),
  refId: row.id,
  revision: row.revision,
  taskId: row.taskId,
});

/** `card.row` is already at the revision that the approval leaves. */
function pay({ task, now, ...card }: Card, note: string | null): Outcome {
  const points = task ? pointsFor(task, card.child.id) : card.row.points;
  const row: Occurrence = {
    ...card.row,
    status: 'approved',
    pointsAwarded: points,
    decidedAt: now,
    praise: note,
  };
  const child = movePoints(card.child, { balance: points });
  const moment = newMoment({
    ...aboutMove(row, now),
    kind: 'approval',
    note,
    points,
    keepsake: note !== null,
  });
  return {
    row,
    child: hasPraise(moment) ? withLastPraise(child, moment) : child,
    entry: ledgerEntry({ ...entryFacts(row, now), delta: points, reason: 'task', note }),
    moment,
  };
}

/** What a child's move comes to: a trusted task's report is paid in the same step. */
export function applyTrust(card: Card): Outcome {
  const { row, task } = card;
  const needsNoParent = row.status === 'reported' && task?.trusted && !row.late && !row.wasRejected;
  return needsNoParent ? pay(card, null) : { row };
}

/** Also true of a rejection on a day that is excused. */
const isRejected = (row: Occurrence) => row.decidedAt !== null && row.status !== 'approved';

export function decideReport(card: Card, { revision, approve, note }: Verdict): Outcome {
  const { row, calendar, now } = card;
  if (isRepeat(row, revision, approve ? row.status === 'approved' : isRejected(row))) return {};
  if (row.status !== 'reported') throw new Refusal('changed');
  if (approve) return pay({ ...card, row: revise(row, {}) }, note);
  const rejected = revise(row, { status: 'rejected', decidedAt: now, praise: note, wasRejected: true });
  return { row: settle(rejected, calendar) };
}

export function recordDone(card: Card & Situation, { revision, note }: Omit<Verdict, 'approve'>): Outcome {
  const { row, task, rows, calendar } = card;
  if (isRepeat(row, revision, row.status === 'approved')) return {};
  if (row.status === 'approved') throw new Refusal('changed');
  if (!task) throw new Refusal('taskGone');
  if (row.date > calendar.today) throw new Refusal('futureDay');
  if (rivalClaim(task, row, rows)) throw new Refusal('taken');
  const wasTheirs = task.childIds.includes(row.childId) && row.date >= task.createdOn;
  if (row.status === 'void' && !wasTheirs) throw new Refusal('notDue');
  return pay({ ...card, row: revise(row, termsOf(task, row.childId)) }, note);
}

/** A report goes back to Approvals. What a parent recorded unasked goes back to how it was. */
export function undoReportDecision(
  card: Card & Situation & Pick<Task, 'sharing'>,
  revision: number,
): Outcome {
  const { row, child, sharing, rows, calendar, now } = card;
  // A child's second try also clears a rejection, and is not this undo.
  const isUndone = row.status === 'reported' || (row.decidedAt === null && !row.wasRejected);
  if (isRepeat(row, revision, isUndone)) return {};
  if (row.decidedAt === null) throw new Refusal('changed');
  if (isRejected(row) && rivalClaim({ sharing }, row, rows)) throw new Refusal('taken');

  const status = row.reportedAt === null ? 'open' : 'reported';
  const undone = settle(revise(row, { status, pointsAwarded: 0, decidedAt: null, praise: null }), calendar);
  const delta = -row.pointsAwarded;
  return {
    row: undone,
    child: movePoints(child, { balance: delta }),
    entry: ledgerEntry({ ...entryFacts(undone, now), delta, reason: 'adjust', reverses: moveId(row) }),
    withdrawn: isRejected(row) ? [] : [moveId(row), milestoneId(row)],
  };
}

export function setExcused({ row, calendar }: Card, revision: number, excused: boolean): Outcome {
  if (isRepeat(row, revision, row.excused === excused && !isClaimed(row))) return {};
  if (isClaimed(row)) throw new Refusal('changed');
  if (row.status === 'void') throw new Refusal('notDue');
  if (isTooFarAhead(calendar, row.date)) throw new Refusal('futureDay');
  return { row: settle(revise(row, { excused }), calendar) };
}
