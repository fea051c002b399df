import * as z from 'zod/mini';

import { daysBetween } from '../days';
import { LENGTHS, LIMITS } from '../limits';
import { LIMIT_PERIODS } from '../model/points';
import { DAY_PARTS, REPEATS, SHARINGS } from '../model/tasks';
import * as field from './fields';
import { problem } from './problems';

export const familyName = field.text(LENGTHS.familyName);

export const childFields = z.strictObject({
  name: field.text(LENGTHS.childName),
  icon: field.picture,
  color: field.color,
  pictureView: z.boolean(),
});

export const rewardFields = z.strictObject({
  title: field.text(LENGTHS.title),
  icon: field.picture,
  cost: field.wholeNumber(1, LIMITS.rewardCost),
  active: z.boolean(),
  childIds: z.nullable(field.childIds),
  limit: z.nullable(
    z.strictObject({ times: field.wholeNumber(1, LIMITS.rewardTimes), per: z.enum(LIMIT_PERIODS) }),
  ),
});

export const taskFields = z
  .strictObject({
    title: field.text(LENGTHS.title),
    icon: field.picture,
    points: field.wholeNumber(1, LIMITS.taskPoints),
    childIds: field.childIds,
    sharing: z.enum(SHARINGS),
    repeat: z.enum(REPEATS),
    date: z.nullable(field.day),
    interval: field.wholeNumber(1, LIMITS.interval),
    weekdays: field.setOf(field.weekday, 7),
    monthDay: z.nullable(field.wholeNumber(1, 31)),
    startDate: field.day,
    endDate: z.nullable(field.day),
    dueTime: z.nullable(field.time),
    dayPart: z.enum(DAY_PARTS),
    steps: field.list(field.text(LENGTHS.step), LIMITS.steps),
    trusted: z.boolean(),
  })
  .check(
    z.refine((task) => task.repeat !== 'once' || task.date !== null, {
      path: ['date'],
      error: problem('day'),
    }),
    z.refine((task) => task.repeat !== 'weekdays' || task.weekdays.length > 0, {
      path: ['weekdays'],
      error: problem('chooseWeekday'),
    }),
    z.refine((task) => task.repeat !== 'monthly' || task.monthDay !== null, {
      path: ['monthDay'],
      error: problem('wholeNumber', { min: 1, max: 31 }),
    }),
    z.refine((task) => task.repeat === 'once' || task.endDate === null || task.endDate >= task.startDate, {
      path: ['endDate'],
      error: problem('endBeforeStart'),
    }),
  );

export const pauseFields = z
  .strictObject({ childId: z.nullable(field.id), from: field.day, to: field.day })
  .check(
    z.refine(({ from, to }) => to >= from, { path: ['to'], error: problem('endBeforeStart') }),
    z.refine(({ from, to }) => !(daysBetween(from, to) >= LIMITS.pauseDays), {
      path: ['to'],
      error: problem('tooManyDays', { max: LIMITS.pauseDays }),
    }),
  );

export const adjustmentFields = z.strictObject({
  childId: field.id,
  direction: z.enum(['give', 'take']),
  points: field.wholeNumber(1, LIMITS.adjustment),
  note: field.text(LENGTHS.note),
});

export const praiseFields = z.strictObject({
  childId: field.id,
  note: field.text(LENGTHS.note),
  points: field.wholeNumber(0, LIMITS.taskPoints),
});

export type ChildFields = z.output<typeof childFields>;
export type RewardFields = z.output<typeof rewardFields>;
export type TaskFields = z.output<typeof taskFields>;
