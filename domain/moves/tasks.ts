import { isTooFarAhead, type Calendar } from '../calendar';
import { laterOf, type Day, type Instant } from '../days';
import type { TaskFields } from '../input/forms';
import type { Occurrence, Task } from '../model/tasks';
import { rivalClaim } from '../occurrences';
import { Refusal } from '../refusals';
import { fallsOn, isOver, lastDayOf } from '../schedule';
import { newMoment, type Outcome } from './outcome';
import { isRepeat, revise } from './revisions';

/** A form keeps what was entered for the other kinds of repeat; the task does not. */
const withoutLeftovers = (fields: TaskFields): TaskFields => ({
  ...fields,
  date: fields.repeat === 'once' ? fields.date : null,
  endDate: fields.repeat === 'once' ? null : fields.endDate,
  weekdays: fields.repeat === 'weekdays' ? fields.weekdays : [],
  monthDay: fields.repeat === 'monthly' ? fields.monthDay : null,
});

export const handoversWhere = (task: Task, keep: (date: Day, childId: string) => boolean) =>
  Object.fromEntries(Object.entries(task.handovers).filter(([date, childId]) => keep(date, childId)));

export function newTask(
  fields: TaskFields,
  identity: Pick<Task, 'id' | 'familyId' | 'order' | 'createdAt'>,
  { today, weekStart }: Calendar,
): Task {
  const task = {
    ...withoutLeftovers(fields),
    ...identity,
    // The form may have been opened before midnight.
    startDate: laterOf(fields.startDate, today),
    weekStart,
    handovers: {},
    graduates: [],
    archived: false,
    revision: 1,
    createdOn: today,
  };
  if (isOver(task, today)) throw new Refusal('pastDay');
  return task;
}

const hasFields = (task: Task, fields: TaskFields) =>
  JSON.stringify({ ...task, ...fields }) === JSON.stringify(task);

/** The start stays as given, even in the past: turns and alternate weeks count from it. */
export function changeTask(task: Task, revision: number, entered: TaskFields, today: Day): Outcome {
  const fields = withoutLeftovers(entered);
  if (isRepeat(task, revision, hasFields(task, fields))) return {};

  const edited = revise<Task>(task, fields);
  if (isOver(edited, today) && lastDayOf(edited) !== lastDayOf(task)) throw new Refusal('pastDay');
  const stays = (childId: string) => fields.childIds.includes(childId) || !task.childIds.includes(childId);
  const isTurn = (date: Day) => edited.sharing === 'turns' && fallsOn(edited, date);
  return {
    task: {
      ...edited,
      graduates: task.graduates.filter(stays),
      handovers: handoversWhere(task, (date, childId) => isTurn(date) && stays(childId)),
    },
  };
}

export function setArchived(task: Task, revision: number, archived: boolean, today: Day): Outcome {
  const isSo = task.archived === archived;
  if (isRepeat(task, revision, isSo) || isSo) return {};
  if (!archived && isOver(task, today)) throw new Refusal('pastDay');
  return { task: revise(task, { archived }) };
}

export function handOver(
  task: Task,
  { revision, date, childId }: { revision: number; date: Day; childId: string },
  rows: Occurrence[],
  calendar: Calendar,
): Outcome {
  if (isRepeat(task, revision, task.handovers[date] === childId)) return {};
  if (date < calendar.today) throw new Refusal('pastDay');
  if (isTooFarAhead(calendar, date)) throw new Refusal('futureDay');
  if (task.archived || task.sharing !== 'turns' || !fallsOn(task, date)) throw new Refusal('notDue');
  if (rivalClaim(task, { taskId: task.id, childId, date }, rows)) throw new Refusal('taken');
  return { task: revise(task, { handovers: { ...task.handovers, [date]: childId } }) };
}

export function setGraduated(
  task: Task,
  { revision, childId, graduated }: { revision: number; childId: string; graduated: boolean },
  now: Instant,
): Outcome {
  const isSo = task.graduates.includes(childId) === graduated;
  if (isRepeat(task, revision, isSo) || isSo) return {};
  if (!task.childIds.includes(childId)) throw new Refusal('changed');

  const id = `graduation_${childId}_${task.id}`;
  const { title, icon, graduates } = task;
  return graduated
    ? {
        task: revise(task, { graduates: [...graduates, childId] }),
        moment: newMoment({ id, childId, kind: 'graduation', title, icon, keepsake: true, createdAt: now }),
      }
    : { task: revise(task, { graduates: graduates.filter((other) => other !== childId) }), withdrawn: [id] };
}
