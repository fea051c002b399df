import type { Calendar } from './calendar';
import { daysFrom, startOfWeek } from './days';
import type { Summary } from './model/tasks';
import { rateOf, statusesOn } from './summaries';

/** One child's week, up to and including today. */
export const weekRate = (summaries: Summary[], { today, weekStart }: Pick<Calendar, 'today' | 'weekStart'>) =>
  rateOf(daysFrom(startOfWeek(today, weekStart), today).flatMap((day) => statusesOn(summaries, day)));
