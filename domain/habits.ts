import type { Calendar } from './calendar';
import { addDays, earlierOf, startOfWeek, type Day } from './days';
import { lastWeeks, outcomeOf, tally, weeksUpTo, type HabitDay } from './habitDays';
import { findingsOf } from './habitFindings';
import type { Habit, Summary, Task } from './model/tasks';
import { habitOn, statusOn } from './summaries';
import { weekRate } from './weekRate';

const GRID_WEEKS = 4;
const TREND_WEEKS = 8;
const STEADY = { weeks: 10, activeWeeks: 8, percent: 90 };
const STRONG_FROM = 0.8;
const NEEDS_HELP_UNDER = { strength: 0.6, percent: 60 };
/** Fewer days than this say nothing either way. */
const ENOUGH_DAYS = 4;

/** A one-off does not repeat, and nobody can miss a chore that is open to anyone. */
const canBeHabit = ({ repeat, sharing }: Task) => repeat !== 'once' && sharing !== 'anyone';

const daysOf = (summaries: Summary[], taskId: string, span: Day[]): HabitDay[] =>
  span.map((day) => ({ day, outcome: outcomeOf(statusOn(summaries, taskId, day), day === span.at(-1)) }));

function isSteady(summaries: Summary[], taskId: string, days: HabitDay[]) {
  const weeks = Array.from({ length: STEADY.weeks }, (_, week) => days.slice(7 * week, 7 * week + 7));
  const [first] = days;
  return (
    first !== undefined &&
    habitOn(summaries, taskId, first.day).done > 0 &&
    tally(days).percent >= STEADY.percent &&
    tally(lastWeeks(days, GRID_WEEKS)).percent >= STEADY.percent &&
    weeks.filter((week) => tally(week).done > 0).length >= STEADY.activeWeeks
  );
}

function standingOf({ strength, done }: Habit, { counted, percent }: ReturnType<typeof tally>) {
  if (strength >= STRONG_FROM) return 'strong';
  if (counted < ENOUGH_DAYS) return done < ENOUGH_DAYS ? 'new' : 'growing';
  return strength < NEEDS_HELP_UNDER.strength && percent < NEEDS_HELP_UNDER.percent ? 'needsHelp' : 'growing';
}

/** One child's habits from their summaries: the steady ones first, otherwise in the order of the tasks. */
export function habitsOf(childId: string, tasks: Task[], summaries: Summary[], today: Day) {
  const span = weeksUpTo(today, STEADY.weeks);
  return tasks
    .filter(
      (task) => task.childIds.includes(childId) && (canBeHabit(task) || task.graduates.includes(childId)),
    )
    .map((task) => {
      const days = daysOf(summaries, task.id, span);
      const grid = lastWeeks(days, GRID_WEEKS);
      const recent = tally(grid);
      const habit = habitOn(summaries, task.id, today);
      const steady = isSteady(summaries, task.id, days);
      return {
        id: task.id,
        task,
        grid,
        recent,
        streak: habit.streak,
        standing: steady ? 'strong' : standingOf(habit, recent),
        findings: findingsOf(days),
        steady,
        graduated: task.graduates.includes(childId),
      } as const;
    })
    .sort((a, b) => Number(b.steady) - Number(a.steady));
}

export type HabitReport = ReturnType<typeof habitsOf>[number];

/** The first of a child's habits that may no longer need points. */
export function readyToGraduate(childId: string, tasks: Task[], summaries: Summary[], today: Day) {
  const span = weeksUpTo(today, STEADY.weeks);
  return tasks
    .filter(
      (task) => canBeHabit(task) && task.childIds.includes(childId) && !task.graduates.includes(childId),
    )
    .find(({ id }) => isSteady(summaries, id, daysOf(summaries, id, span)));
}

/** The week rate of each recent week, oldest first. The last runs up to today. */
export function weeklyTrend(
  summaries: Summary[],
  { today, weekStart }: Pick<Calendar, 'today' | 'weekStart'>,
) {
  return Array.from({ length: TREND_WEEKS }, (_, index) => {
    const from = addDays(startOfWeek(today, weekStart), 7 * (index + 1 - TREND_WEEKS));
    return { from, ...weekRate(summaries, { today: earlierOf(addDays(from, 6), today), weekStart }) };
  });
}

export type TrendWeek = ReturnType<typeof weeklyTrend>[number];
