import { addDays, dayOfMonth, daysFrom, type Day } from './days';
import type { Child } from './model/family';
import type { OccurrenceStatus, Summary, Task } from './model/tasks';
import { habitOn, statusesOn, statusOn } from './summaries';
import { wallClock } from './zones';

/** Something true of today or yesterday that a child would like to hear. Only approvals support one. */
export interface Highlight {
  kind: 'comeback' | 'bestRun' | 'perfectToday' | 'perfectYesterday';
  child: Child;
  day: Day;
  /** The misses before a comeback, the length of a run, or the tasks of a perfect day. */
  count: number;
  task?: Task;
}

const FEWEST = { misses: 2, inRun: 3, inPerfectDay: 2 };

/** Well within the summaries that a device keeps. */
const DAYS_BACK = 60;

type Finding = Omit<Highlight, 'child'>;

/** Given newest first. Without an approval before them, there is nothing to have come back to. */
function missesSinceApproval(statuses: OccurrenceStatus[]) {
  const due = statuses.filter((status) => status !== 'void' && status !== 'excused');
  const misses = due.findIndex((status) => status !== 'missed');
  return due[misses] === 'approved' ? misses : 0;
}

/** `days` runs back from today. */
function findInTask(task: Task, summaries: Summary[], days: Day[]): Finding[] {
  const status = (day: Day) => statusOn(summaries, task.id, day);
  const day = days.slice(0, 2).find((recent) => ['approved', 'rejected', 'missed'].includes(status(recent)));
  if (!day || status(day) !== 'approved') return [];

  const { streak, best } = habitOn(summaries, task.id, day);
  if (streak >= FEWEST.inRun) return streak === best ? [{ kind: 'bestRun', day, task, count: streak }] : [];
  const misses = missesSinceApproval(days.filter((earlier) => earlier < day).map(status));
  return misses >= FEWEST.misses ? [{ kind: 'comeback', day, task, count: misses }] : [];
}

function findPerfectDay(kind: Highlight['kind'], summaries: Summary[], day: Day): Finding | undefined {
  const statuses = statusesOn(summaries, day);
  const isPerfect =
    statuses.length >= FEWEST.inPerfectDay && statuses.every((status) => status === 'approved');
  return isPerfect ? { kind, day, count: statuses.length } : undefined;
}

/** Praise sent on its own, with no task's title, has said what there was to say up to its day. */
const wasSaid = ({ child: { lastPraise }, day }: Highlight, timeZone: string) =>
  lastPraise?.title === null && wallClock(timeZone, lastPraise.createdAt).day >= day;

interface Household {
  children: Child[];
  tasks: Task[];
  summaries: Map<string, Summary[]>;
  today: Day;
  timeZone: string;
}

/** A comeback comes first, as it most needs noticing. Equals take turns from day to day. */
export function highlightOf({
  children,
  tasks,
  summaries,
  today,
  timeZone,
}: Household): Highlight | undefined {
  const days = daysFrom(addDays(today, -DAYS_BACK), today).reverse();
  const unsaid = children
    .flatMap((child) => {
      const own = summaries.get(child.id) ?? [];
      const perfectDay =
        findPerfectDay('perfectToday', own, today) ??
        findPerfectDay('perfectYesterday', own, addDays(today, -1));
      return tasks
        .filter((task) => task.childIds.includes(child.id))
        .flatMap((task) => findInTask(task, own, days))
        .concat(perfectDay ?? [])
        .map((finding) => ({ ...finding, child }));
    })
    .filter((highlight) => !wasSaid(highlight, timeZone));

  const comebacks = unsaid.filter(({ kind }) => kind === 'comeback');
  const choices = comebacks.length > 0 ? comebacks : unsaid;
  return choices[dayOfMonth(today) % choices.length];
}
