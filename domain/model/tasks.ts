import type { Day, Instant, Month, Time } from '../days';
import type { PictureId } from '../pictures';

export const REPEATS = ['once', 'daily', 'weekdays', 'monthly'] as const;
export const SHARINGS = ['each', 'turns', 'anyone'] as const;
export const DAY_PARTS = ['morning', 'afternoon', 'evening', 'anytime'] as const;

export type DayPart = (typeof DAY_PARTS)[number];

export interface Schedule {
  repeat: (typeof REPEATS)[number];
  /** For `once`. */
  date: Day | null;
  /** Every so many days (`daily`) or weeks (`weekdays`). */
  interval: number;
  weekdays: number[];
  /** For `monthly`. A day the month lacks falls on its last. */
  monthDay: number | null;
  startDate: Day;
  endDate: Day | null;
  /** The family's when the task was made, so that changing the setting shifts no alternate week. */
  weekStart: number;
}

export interface Task extends Schedule {
  id: string;
  familyId: string;
  title: string;
  icon: PictureId;
  points: number;
  /** For `turns`, also the order of turns. */
  childIds: string[];
  sharing: (typeof SHARINGS)[number];
  /** Turns given to a sibling, by day. */
  handovers: Record<Day, string>;
  /** Children who now do it without points. */
  graduates: string[];
  dueTime: Time | null;
  dayPart: DayPart;
  order: number;
  steps: string[];
  /** A report on its own day needs no parent. */
  trusted: boolean;
  archived: boolean;
  /** 1 when made. */
  revision: number;
  createdOn: Day;
  createdAt: Instant;
}

/** `void` is a stored row that is not due after all. It is never shown, and keeps its revision. */
export type OccurrenceStatus = 'open' | 'reported' | 'approved' | 'rejected' | 'missed' | 'excused' | 'void';

export interface OccurrenceKey {
  taskId: string;
  childId: string;
  date: Day;
}

export interface Occurrence extends OccurrenceKey {
  id: string;
  status: OccurrenceStatus;
  /** `owed` can be missed; `offered` is up for grabs; `none` is not, or no longer, this child's that day. */
  duty: 'owed' | 'offered' | 'none';
  /** The task's title, icon and points when it was reported or its day closed. */
  title: string;
  icon: PictureId;
  points: number;
  pointsAwarded: number;
  reportedAt: Instant | null;
  decidedAt: Instant | null;
  /** The parent's note, with an approval or a rejection. */
  praise: string | null;
  /** The report arrived after its day, or after the task had moved. */
  late: boolean;
  /** Once a parent has said no, trust no longer approves it. */
  wasRejected: boolean;
  /** Excused on its own, apart from any pause. */
  excused: boolean;
  /** Rises when a person acts on it, and not when its day closes. 0 until then. */
  revision: number;
  /** The latest child actions it has answered, so that a repeat has no effect. */
  actionIds: string[];
}

export const CHILD_ACTION_KINDS = ['report', 'undo', 'retry'] as const;

/** What a child does to a card. It holds ids and dates only, as it waits in the device's queue. */
export interface ChildAction extends OccurrenceKey {
  id: string;
  kind: (typeof CHILD_ACTION_KINDS)[number];
  at: Instant;
  /** On an undo: the report it replaces in the queue. If that never arrived, there is nothing to undo. */
  cancels?: string;
}

export interface Habit {
  streak: number;
  best: number;
  /** From 0 to 1. */
  strength: number;
  /** Approvals in all. */
  done: number;
}

/** One child's month, small enough that no screen reads occurrences to count them. */
export interface Summary {
  id: string;
  childId: string;
  month: Month;
  /** By task: one letter for each day of the month. */
  marks: Record<string, string>;
  /** By task: the habit as this month began, and the last month that marked it. */
  carried: Record<string, Habit & { month: Month }>;
}
