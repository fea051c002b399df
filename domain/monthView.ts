import { daysOfMonth, placeInWeek, weekdayOf, type Day, type Month } from './days';
import type { Summary, Task } from './model/tasks';
import { childrenDue } from './schedule';
import { statusesOn } from './summaries';

/** The month in rows of seven, with null before its first day and after its last. */
export function weeksOfMonth(month: Month, weekStart: number): (Day | null)[][] {
  const days = daysOfMonth(month);
  const lead = placeInWeek(weekdayOf(`${month}-01`), weekStart);
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, place) => days[week * 7 + place - lead] ?? null),
  );
}

/** The days that have occurrences: by any child's summaries up to today, by the schedules after it. */
export function busyDays(month: Month, summaries: Summary[], tasks: Task[], today: Day): Set<Day> {
  const isBusy = (day: Day) =>
    day > today
      ? tasks.some((task) => childrenDue(task, day).length > 0)
      : summaries.some((summary) => statusesOn([summary], day).length > 0);
  return new Set(daysOfMonth(month).filter(isBusy));
}
