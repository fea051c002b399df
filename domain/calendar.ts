import { addDays, daysBetween, laterOf, type Day, type Instant } from './days';
import { LIMITS } from './limits';
import type { Family } from './model/family';
import { wallClock } from './zones';

/** All that the status of a day depends on, besides its tasks and rows. */
export interface Calendar extends Pick<Family, 'closedThrough' | 'lastSyncDay' | 'pauses' | 'weekStart'> {
  today: Day;
}

/** A closed day never reopens, even when the family moves west or a clock runs behind. */
export const todayOf = (family: Pick<Family, 'timeZone' | 'closedThrough'>, now: Instant) =>
  laterOf(wallClock(family.timeZone, now).day, addDays(family.closedThrough, 1));

export const calendarOf = (
  { closedThrough, lastSyncDay, pauses, weekStart }: Family,
  today: Day,
): Calendar => ({
  closedThrough,
  lastSyncDay,
  pauses,
  weekStart,
  today,
});

export const isPaused = ({ pauses }: Pick<Calendar, 'pauses'>, childId: string, day: Day) =>
  pauses.some((pause) => (pause.childId ?? childId) === childId && pause.from <= day && day <= pause.to);

/** An unclosed past day so long after the last sync that nothing was due on it. */
export const isBreak = ({ lastSyncDay, today }: Calendar, day: Day) =>
  day < today && daysBetween(lastSyncDay, day) >= LIMITS.unsyncedDays;

/** Single days are planned no further ahead than a pause may last. */
export const isTooFarAhead = ({ today }: Calendar, day: Day) => daysBetween(today, day) > LIMITS.pauseDays;
