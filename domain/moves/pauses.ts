import type { Calendar } from '../calendar';
import { addDays, earlierOf, type Day } from '../days';
import { LIMITS } from '../limits';
import type { Pause } from '../model/family';
import { Refusal } from '../refusals';
import { checkRoom } from './room';

const earliestReach = (today: Day) => addDays(today, -LIMITS.pauseReachDays);

export function withPause({ pauses, today }: Calendar, pause: Pause): Pause[] {
  if (pause.from < earliestReach(today)) throw new Refusal('tooLongAgo', { limit: LIMITS.pauseReachDays });
  checkRoom('pauses', pauses.length + 1);
  return [...pauses, pause];
}

/** The part of a pause that lies before today, if any does. */
export const pastPartOf = (pause: Pause, today: Day): Pause | undefined =>
  pause.from < today ? { ...pause, to: earlierOf(pause.to, addDays(today, -1)) } : undefined;

/** An old pause stays while a recent one overlaps it: removing that one must leave its days excused. */
export function pausesWorthKeeping({ pauses, today }: Calendar): Pause[] {
  const reach = earliestReach(today);
  const since = pauses
    .filter((pause) => pause.to >= reach)
    .map((pause) => pause.from)
    .reduce(earlierOf, reach);
  return pauses.filter((pause) => pause.to >= since);
}
