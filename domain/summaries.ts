import { addDays, dayOfMonth, lengthOfMonth, monthOf, monthsBetween, type Day, type Month } from './days';
import type { Habit, Occurrence, OccurrenceStatus, Summary } from './model/tasks';

const LETTERS = {
  void: '.',
  open: 'o',
  reported: 'r',
  approved: 'a',
  rejected: 'x',
  missed: 'm',
  excused: 'e',
};

const STATUSES = new Map(
  Object.entries(LETTERS).map(([status, letter]) => [letter, status as OccurrenceStatus]),
);

const statusOf = (letter = LETTERS.void) => STATUSES.get(letter) ?? 'void';

/** The share of the way to 1, or to 0, that one scheduled day moves a habit's strength. */
const STRENGTH_STEP = 0.1;

/** A task unmarked for longer starts afresh, so that old one-offs do not pile up in every summary. */
export const CARRY_MONTHS = 6;

const NO_HABIT: Habit = { streak: 0, best: 0, strength: 0, done: 0 };

export const summaryId = (childId: string, month: Month) => `${childId}_${month}`;

const breaksRun = (letter: string) => letter === LETTERS.missed || letter === LETTERS.rejected;

/** Only approvals, misses and rejections count: a waiting report or an excused day changes nothing. */
function advance({ streak, best, strength, done }: Habit, marks: string): Habit {
  for (const letter of marks) {
    if (letter === LETTERS.approved) {
      streak += 1;
      done += 1;
      best = Math.max(best, streak);
      strength += (1 - strength) * STRENGTH_STEP;
    } else if (breaksRun(letter)) {
      streak = 0;
      strength -= strength * STRENGTH_STEP;
    }
  }
  return { streak, best, done, strength: Math.round(strength * 1e4) / 1e4 };
}

function carryInto(month: Month, previous: Summary | undefined): Summary['carried'] {
  if (!previous) return {};
  const carried = { ...previous.carried };
  for (const [taskId, marks] of Object.entries(previous.marks)) {
    carried[taskId] = { ...advance(carried[taskId] ?? NO_HABIT, marks), month: previous.month };
  }
  return Object.fromEntries(
    Object.entries(carried).filter(([, habit]) => monthsBetween(habit.month, month) <= CARRY_MONTHS),
  );
}

type Marked = Pick<Occurrence, 'taskId' | 'childId' | 'date' | 'status'>;

function withMarks(marks: Summary['marks'], month: Month, rows: Marked[]) {
  const blank = LETTERS.void.repeat(lengthOfMonth(month));
  const next = { ...marks };
  for (const { taskId, date, status } of rows) {
    const line = next[taskId] ?? blank;
    next[taskId] = line.slice(0, dayOfMonth(date) - 1) + LETTERS[status] + line.slice(dayOfMonth(date));
    if (next[taskId] === blank) delete next[taskId];
  }
  return next;
}

/**
 * One child's summaries, oldest first, with these rows marked and every later month's habits carried anew.
 * `known` must hold all of the child's from the earliest row's month on and, if that month has none yet,
 * the last one before it. Months before the earliest row are returned as they came.
 */
export function markSummaries(childId: string, known: Summary[], rows: Marked[]): Summary[] {
  const stored = new Map(known.filter((summary) => summary.childId === childId).map((s) => [s.month, s]));
  const own = rows.filter((row) => row.childId === childId);
  const months = [...new Set([...stored.keys(), ...own.map((row) => monthOf(row.date))])].sort();

  const summaries: Summary[] = [];
  let earlierChanged = false;
  for (const month of months) {
    const existing = stored.get(month);
    const inMonth = own.filter((row) => monthOf(row.date) === month);
    if (existing && !earlierChanged && inMonth.length === 0) {
      summaries.push(existing);
      continue;
    }
    summaries.push({
      id: summaryId(childId, month),
      childId,
      month,
      marks: withMarks(existing?.marks ?? {}, month, inMonth),
      carried: existing && !earlierChanged ? existing.carried : carryInto(month, summaries.at(-1)),
    });
    earlierChanged = true;
  }
  return summaries;
}

// The readers below take one child's summaries, oldest first.

const marksOfMonth = (summaries: Summary[], day: Day) =>
  summaries.find((summary) => day.startsWith(summary.month))?.marks ?? {};

export const statusOn = (summaries: Summary[], taskId: string, day: Day) =>
  statusOf(marksOfMonth(summaries, day)[taskId]?.[dayOfMonth(day) - 1]);

/** The status of everything the child had that day. */
export const statusesOn = (summaries: Summary[], day: Day) =>
  Object.values(marksOfMonth(summaries, day))
    .map((marks) => statusOf(marks[dayOfMonth(day) - 1]))
    .filter((status) => status !== 'void');

/** The habit as of `day`. A rejection on that very day breaks nothing yet: the child may try again. */
export function habitOn(summaries: Summary[], taskId: string, day: Day): Habit {
  const latest = summaries.findLast((summary) => summary.month <= monthOf(day));
  const line = latest?.marks[taskId] ?? '';
  const counted = dayOfMonth(day) - Number(statusOn(summaries, taskId, day) === 'rejected');
  return advance(
    latest?.carried[taskId] ?? NO_HABIT,
    latest?.month === monthOf(day) ? line.slice(0, counted) : line,
  );
}

/**
 * The approvals in a row just before and just after a day, whatever became of the day itself, and the days
 * from and to which nothing else is known to break that run.
 */
export function runAround(summaries: Summary[], taskId: string, day: Day) {
  const month = monthOf(day);
  const latest = summaries.findLast((summary) => summary.month <= month);
  const carried = (latest?.month === month ? latest.carried : carryInto(month, latest))[taskId]?.streak ?? 0;
  const run = { before: carried, after: 0, from: addDays(`${month}-01`, -carried), to: day };

  for (const summary of summaries.filter((later) => later.month >= month)) {
    for (const [index, letter] of [...(summary.marks[taskId] ?? '')].entries()) {
      const date = `${summary.month}-${String(index + 1).padStart(2, '0')}`;
      if (date < day) {
        if (breaksRun(letter)) Object.assign(run, { before: 0, from: date });
        if (letter === LETTERS.approved) run.before += 1;
      } else if (date > day) {
        if (breaksRun(letter)) return run;
        if (letter === LETTERS.approved) Object.assign(run, { after: run.after + 1, to: date });
      }
    }
  }
  return run;
}

export interface Rate {
  approved: number;
  scheduled: number;
}

/** Approved out of scheduled. Excused days count against nothing. */
export const rateOf = (statuses: OccurrenceStatus[]): Rate => ({
  approved: statuses.filter((status) => status === 'approved').length,
  scheduled: statuses.filter((status) => status !== 'excused' && status !== 'void').length,
});
