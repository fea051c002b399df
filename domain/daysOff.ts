import type { Calendar } from './calendar';
import { addDays, daysBetween, startOfWeek, type Day } from './days';
import type { Pause } from './model/family';

const PAUSE_STAGES = ['current', 'coming', 'recent'] as const;
export const SHORTCUTS = ['today', 'yesterday', 'thisWeek'] as const;

export type DayRange = Pick<Pause, 'from' | 'to'>;

export const lengthOf = ({ from, to }: DayRange) => daysBetween(from, to) + 1;

const stageOf = ({ from, to }: DayRange, today: Day): (typeof PAUSE_STAGES)[number] =>
  to < today ? 'recent' : from > today ? 'coming' : 'current';

/** Only a pause with days behind it and days to go can be cut short; any other is removed whole. */
export const canEnd = ({ from, to }: DayRange, today: Day) => from < today && today <= to;

export function shortcutRanges({ today, weekStart }: Pick<Calendar, 'today' | 'weekStart'>) {
  const yesterday = addDays(today, -1);
  const first = startOfWeek(today, weekStart);
  return {
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    thisWeek: { from: first, to: addDays(first, 6) },
  };
}

/** The first day from this one on that the child, or for null the family as a whole, does not have off. */
export function firstDayBack(pauses: Pause[], childId: string | null, day: Day): Day {
  const covering = pauses.find(
    (pause) => (pause.childId ?? childId) === childId && stageOf(pause, day) === 'current',
  );
  return covering ? firstDayBack(pauses, childId, addDays(covering.to, 1)) : day;
}

/** Who is off today, and until when. A child is named only if they are off for longer than the family. */
export function absencesOn({ pauses, today }: Pick<Calendar, 'pauses' | 'today'>, childIds: string[]) {
  const familyBack = firstDayBack(pauses, null, today);
  return [null, ...childIds]
    .map((childId) => ({ childId, back: firstDayBack(pauses, childId, today) }))
    .filter(({ childId, back }) => back > (childId === null ? today : familyBack));
}

/** The stages that have any pauses, each with the nearest to today first. */
export function pausesByStage({ pauses, today }: Pick<Calendar, 'pauses' | 'today'>) {
  const distance = ({ from }: Pause) => Math.abs(daysBetween(today, from));
  return PAUSE_STAGES.map((stage) => ({
    stage,
    pauses: pauses
      .filter((pause) => stageOf(pause, today) === stage)
      .sort((a, b) => distance(a) - distance(b)),
  })).filter((group) => group.pauses.length > 0);
}
