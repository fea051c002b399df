import * as z from 'zod/mini';

import * as field from '../input/fields';
import { childFields, pauseFields, rewardFields, taskFields } from '../input/forms';
import { LIMITS } from '../limits';
import { command } from './declare';

const { id, day, revision } = field;

const newTask = z.strictObject({ id, fields: taskFields });
const newReward = z.strictObject({ id, fields: rewardFields });

/** What parents set up: children, tasks, rewards and the family's days. */
export const planCommands = {
  /** Closes past days, as every command on a family's books first does. */
  sync: command('family', {}),
  setCalendar: command('parent', { timeZone: field.timeZone, weekStart: field.weekday }),
  addPause: command('parent', { id, fields: pauseFields }, ['childGone', 'tooLongAgo', 'tooManyPauses']),
  /** `keepPast` ends it as of yesterday; otherwise its past days count again. */
  endPause: command('parent', { id, keepPast: z.boolean() }, ['changed']),

  addChild: command('parent', { id, fields: childFields }, ['tooManyChildren']),
  deleteChild: command('parent', { id }, ['childGone']),

  /** One from an editor, or a whole starter pack. An id that exists already is left as it is. */
  addToPlan: command(
    'parent',
    { tasks: field.list(newTask, LIMITS.batch), rewards: field.list(newReward, LIMITS.rewards) },
    ['childGone', 'pastDay', 'tooManyTasks', 'tooManyRewards'],
  ),
  editTask: command('parent', { id, revision, fields: taskFields }, [
    'taskGone',
    'childGone',
    'pastDay',
    'changed',
  ]),
  archiveTask: command('parent', { id, revision, archived: z.boolean() }, [
    'taskGone',
    'pastDay',
    'changed',
    'tooManyTasks',
  ]),
  deleteTask: command('parent', { id }, ['taskGone']),
  /** The tasks of one part of the day, in their new order. */
  orderTasks: command('parent', { ids: field.setOf(id, LIMITS.tasks) }, ['taskGone']),
  handOverTurn: command('parent', { id, revision, date: day, childId: id }, [
    'taskGone',
    'childGone',
    'pastDay',
    'futureDay',
    'notDue',
    'taken',
    'changed',
  ]),
  graduate: command('parent', { id, revision, childId: id, graduated: z.boolean() }, [
    'taskGone',
    'childGone',
    'changed',
  ]),
  deleteReward: command('parent', { id }, ['rewardGone']),
};
