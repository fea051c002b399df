import * as z from 'zod/mini';

import type { Calendar } from '../calendar';
import { dayOfMonth, earlierOf, laterOf, type Day } from '../days';
import type { Task } from '../model/tasks';
import { childrenDue, nextDates } from '../schedule';
import { changedFields } from './changedFields';
import { taskFields, type TaskFields } from './forms';

/** What the task editor holds. `custom` shows the interval, the start and the end. */
export type TaskDraft = z.input<typeof taskFields> & { custom: boolean };

export interface DraftSetting extends Pick<Calendar, 'today' | 'weekStart'> {
  /** The family's children. */
  childIds: string[];
  /** Absent while the task is new. */
  task?: Task;
}

export const dailyTask = (childIds: string[], today: Day): TaskFields => ({
  title: '',
  icon: 'sparkles',
  points: 5,
  childIds,
  sharing: 'each',
  repeat: 'daily',
  date: null,
  interval: 1,
  weekdays: [],
  monthDay: null,
  startDate: today,
  endDate: null,
  dueTime: null,
  dayPart: 'anytime',
  steps: [],
  trusted: false,
});

const fieldsOf = (task: Task) =>
  Object.fromEntries(Object.entries(task).filter(([name]) => name in taskFields.shape)) as TaskFields;

export function openDraft({ task, childIds, today }: DraftSetting): TaskDraft {
  const fields = task ? fieldsOf(task) : dailyTask(childIds.length === 1 ? childIds : [], today);
  const { repeat, interval, startDate, endDate } = fields;
  return {
    ...fields,
    date: fields.date ?? today,
    monthDay: fields.monthDay ?? dayOfMonth(today),
    custom:
      repeat !== 'once' && (repeat === 'monthly' || interval > 1 || startDate > today || endDate !== null),
  };
}

/** Only what is on screen counts, so that a hidden field neither blocks a save nor changes it. */
function shownFields({ custom, ...draft }: TaskDraft, setting: DraftSetting): z.input<typeof taskFields> {
  const { task, today } = setting;
  const childIds = draft.childIds.filter((id) => setting.childIds.includes(id));
  return {
    ...draft,
    childIds,
    sharing: childIds.length > 1 ? draft.sharing : 'each',
    date: draft.repeat === 'once' ? draft.date : null,
    interval: custom && draft.repeat !== 'monthly' ? draft.interval : 1,
    monthDay: draft.repeat === 'monthly' ? draft.monthDay : null,
    // Turns count from the start, so a running task keeps its own.
    startDate: custom ? draft.startDate : earlierOf(task?.startDate ?? today, today),
    endDate: custom ? draft.endDate : null,
    steps: draft.steps.filter(isWritten),
  };
}

export const isWritten = (step: string) => step.trim() !== '';

export const taskDraftSchema = (setting: DraftSetting) =>
  z.pipe(
    z.transform((draft: TaskDraft) => shownFields(draft, setting)),
    taskFields,
  );

const { repeat, date, interval, weekdays, monthDay, startDate, endDate } = taskFields.shape;
const scheduleFields = z.object({ repeat, date, interval, weekdays, monthDay, startDate, endDate });

/** Lays the editor's changes over the task as it is now. A schedule is taken whole or not at all. */
export function mergeEdit(opened: Task | undefined, entered: TaskFields, live: Task): TaskFields {
  const changed = changedFields<TaskFields>(opened, entered);
  const isRescheduled = Object.keys(changed).some((name) => name in scheduleFields.shape);
  return { ...fieldsOf(live), ...changed, ...(isRescheduled && scheduleFields.parse(entered)) };
}

/** The dates that saving the draft would give, and who is due on each. */
export function previewDates(draft: TaskDraft, setting: DraftSetting, count: number) {
  const { task, today } = setting;
  const fields = shownFields(draft, setting);
  const schedule = scheduleFields.safeParse(fields).data;
  if (!schedule) return [];
  const rota = {
    ...fields,
    ...schedule,
    startDate: task ? schedule.startDate : laterOf(schedule.startDate, today),
    weekStart: (task ?? setting).weekStart,
    handovers: task?.handovers ?? {},
  };
  return nextDates(rota, today, count).map((day) => ({
    day,
    turn: rota.sharing === 'turns' ? childrenDue(rota, day)[0] : undefined,
  }));
}
