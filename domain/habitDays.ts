import { addDays, daysFrom, type Day } from './days';
import type { OccurrenceStatus } from './model/tasks';

export interface HabitDay {
  day: Day;
  outcome: 'done' | 'missed' | 'pending' | 'excused' | 'free';
}

const OUTCOMES: Record<OccurrenceStatus, HabitDay['outcome']> = {
  approved: 'done',
  missed: 'missed',
  rejected: 'missed',
  open: 'pending',
  reported: 'pending',
  excused: 'excused',
  void: 'free',
};

/** Today's rejection is not a miss yet: the child may try again. */
export const outcomeOf = (status: OccurrenceStatus, isToday: boolean) =>
  status === 'rejected' && isToday ? 'pending' : OUTCOMES[status];

export const weeksUpTo = (today: Day, weeks: number) => daysFrom(addDays(today, 1 - 7 * weeks), today);

export const lastWeeks = (days: HabitDay[], weeks: number) => days.slice(-7 * weeks);

export const countOf = (days: HabitDay[], outcome: HabitDay['outcome']) =>
  days.filter((day) => day.outcome === outcome).length;

/** Only days that were done or missed count. */
export function tally(days: HabitDay[]) {
  const done = countOf(days, 'done');
  const missed = countOf(days, 'missed');
  const counted = done + missed;
  return { done, missed, counted, percent: counted > 0 ? Math.floor((100 * done) / counted) : 0 };
}
