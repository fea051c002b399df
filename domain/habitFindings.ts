import { weekdayOf } from './days';
import { lastWeeks, tally, type HabitDay } from './habitDays';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

export type Finding = (typeof WEEKDAYS)[number] | 'improving' | 'slipping';

// Gaps are in percentage points.
const WEAK_DAY = { weeks: 8, counted: 4, missed: 3, percent: 50, gap: 35 };
const TURN = { weeks: 2, counted: 5, gap: 30 };

function isWeakDay(days: HabitDay[], onIt: HabitDay[]) {
  const own = tally(onIt);
  if (own.counted < WEAK_DAY.counted || own.missed < WEAK_DAY.missed) return false;

  const others = tally(days.filter((day) => !onIt.includes(day)));
  const isMended = tally(onIt.slice(-WEAK_DAY.missed)).missed === 0;
  return (
    !isMended &&
    own.percent <= WEAK_DAY.percent &&
    others.counted >= WEAK_DAY.counted &&
    others.percent - own.percent >= WEAK_DAY.gap
  );
}

function weakDays(days: HabitDay[]) {
  const weekdays = days.map(({ day }) => weekdayOf(day));
  const on = (weekday: number) => days.filter((_, index) => weekdays[index] === weekday);
  return WEEKDAYS.filter((_, weekday) => isWeakDay(days, on(weekday)));
}

function recentTurn(days: HabitDay[]): Finding[] {
  const now = tally(lastWeeks(days, TURN.weeks));
  const before = tally(lastWeeks(days.slice(0, -7 * TURN.weeks), TURN.weeks));
  const change = now.percent - before.percent;
  if (Math.min(now.counted, before.counted) < TURN.counted || Math.abs(change) < TURN.gap) return [];
  return [change > 0 ? 'improving' : 'slipping'];
}

/** What the days show beyond chance: weekdays that are often missed, and a recent turn. */
export const findingsOf = (days: HabitDay[]): Finding[] => [
  ...weakDays(lastWeeks(days, WEAK_DAY.weeks)),
  ...recentTurn(days),
];
