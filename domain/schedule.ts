import {
  addDays,
  dayOfMonth,
  daysBetween,
  laterOf,
  lengthOfMonth,
  monthOf,
  monthsBetween,
  placeInWeek,
  weekdayOf,
  type Day,
} from './days';
import type { Schedule, Task } from './model/tasks';

const dateInMonthOf = ({ monthDay }: Schedule, day: Day) =>
  Math.min(monthDay ?? 1, lengthOfMonth(monthOf(day)));

/** How many chosen weekdays come earlier in the week than this day. */
function earlierInWeek({ weekdays, weekStart }: Schedule, day: Day) {
  const place = placeInWeek(weekdayOf(day), weekStart);
  return weekdays.filter((weekday) => placeInWeek(weekday, weekStart) < place).length;
}

/** Week 0 is the first with a date in it: "every other Monday", made on a Thursday, starts in four days. */
function weekNumber(schedule: Schedule, day: Day) {
  const { startDate, weekStart, weekdays } = schedule;
  const weeks = Math.floor((daysBetween(startDate, day) + placeInWeek(weekdayOf(startDate), weekStart)) / 7);
  return earlierInWeek(schedule, startDate) === weekdays.length ? weeks - 1 : weeks;
}

export function fallsOn(schedule: Schedule, day: Day): boolean {
  const { repeat, startDate, endDate, interval } = schedule;
  if (repeat === 'once') return day === schedule.date;
  if (day < startDate || (endDate !== null && day > endDate)) return false;
  switch (repeat) {
    case 'daily':
      return daysBetween(startDate, day) % interval === 0;
    case 'weekdays':
      return schedule.weekdays.includes(weekdayOf(day)) && weekNumber(schedule, day) % interval === 0;
    case 'monthly':
      return dayOfMonth(day) === dateInMonthOf(schedule, day);
  }
}

export const lastDayOf = ({ repeat, date, endDate }: Schedule) => (repeat === 'once' ? date : endDate);

/** A one-off's day, or a repeating task's end, lies before this day. */
export const isOver = (schedule: Schedule, day: Day) => (lastDayOf(schedule) ?? day) < day;

/** How many of the schedule's dates came before this one. */
function datesBefore(schedule: Schedule, day: Day): number {
  const { startDate, interval, weekdays } = schedule;
  switch (schedule.repeat) {
    case 'once':
      return 0;
    case 'daily':
      return daysBetween(startDate, day) / interval;
    case 'weekdays': {
      const beforeStart = earlierInWeek(schedule, startDate) % weekdays.length;
      return (
        (weekNumber(schedule, day) / interval) * weekdays.length + earlierInWeek(schedule, day) - beforeStart
      );
    }
    case 'monthly': {
      const startedAfterDate = dayOfMonth(startDate) > dateInMonthOf(schedule, startDate);
      return monthsBetween(monthOf(startDate), monthOf(day)) - Number(startedAfterDate);
    }
  }
}

type Rota = Schedule & Pick<Task, 'childIds' | 'sharing' | 'handovers'>;

/** Who gets a card that day. Turns follow from the date alone, so they cannot drift. */
export function childrenDue(task: Rota, day: Day): string[] {
  if (!fallsOn(task, day)) return [];
  if (task.sharing !== 'turns') return task.childIds;
  const turn = task.handovers[day] ?? task.childIds[datesBefore(task, day) % task.childIds.length];
  return turn ? [turn] : [];
}

/** No schedule leaves a longer gap than this between two dates. */
const LONGEST_GAP_DAYS = 372;

export function nextDates(schedule: Schedule, from: Day, count: number): Day[] {
  if (schedule.repeat === 'once') return schedule.date && schedule.date >= from ? [schedule.date] : [];
  const dates: Day[] = [];
  let day = laterOf(from, schedule.startDate);
  for (let gap = 0; dates.length < count && gap < LONGEST_GAP_DAYS; gap++, day = addDays(day, 1)) {
    if (schedule.endDate !== null && day > schedule.endDate) break;
    if (!fallsOn(schedule, day)) continue;
    dates.push(day);
    gap = 0;
  }
  return dates;
}
