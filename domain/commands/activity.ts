import * as z from 'zod/mini';

import * as field from '../input/fields';
import { adjustmentFields, praiseFields } from '../input/forms';
import { LIMITS } from '../limits';
import type { ItemRef } from '../model/points';
import { CHILD_ACTION_KINDS, type Occurrence } from '../model/tasks';
import type { Refused } from '../refusals';
import { command } from './declare';

const { id, note, revision } = field;

const occurrenceKey = { taskId: id, childId: id, date: field.day };
const itemRef = { kind: z.enum(['task', 'reward']), id: field.rowId, revision };
const decision = z.strictObject({ ...itemRef, approve: z.boolean(), note });

export type Decision = z.output<typeof decision>;

export interface BatchResult {
  refused: (Refused & { id: string })[];
}

const AS_CHILD = ['childGone', 'notYourDevice'] as const;

/** What happens day by day: reports, requests, decisions, corrections and praise. */
export const activityCommands = {
  actOnTask: command(
    'family',
    {
      id,
      kind: z.enum(CHILD_ACTION_KINDS),
      ...occurrenceKey,
      at: z.int().check(z.minimum(0)),
      cancels: z.optional(id),
    },
    [...AS_CHILD, 'taskGone', 'futureDay', 'notDue', 'taken', 'alreadyDecided'],
  ).returns<Occurrence>(),
  /** `cost` is the one the child saw; a reward repriced meanwhile is refused as changed. */
  applyForReward: command(
    'family',
    { id, rewardId: id, childId: id, cost: field.wholeNumber(1, LIMITS.rewardCost) },
    [...AS_CHILD, 'rewardGone', 'rewardLimit', 'notEnoughPoints', 'changed'],
  ),
  cancelRequest: command('family', { id, revision }, [...AS_CHILD, 'alreadyDecided', 'changed']),
  seeMoments: command('family', { childId: id, ids: field.setOf(field.rowId, LIMITS.batch) }, [
    ...AS_CHILD,
    'changed',
  ]),

  /**
   * Approves or rejects reports, and grants or declines requests. Each item it decides moves on by one
   * revision. One that has changed meanwhile is listed in `refused`, and the others still go through.
   */
  decide: command('parent', { decisions: field.list(decision, LIMITS.batch) }).returns<BatchResult>(),
  /** Each item names the revision that its decision left, and goes back to Approvals or into `refused`. */
  undoDecisions: command('parent', { items: field.list(z.strictObject(itemRef), LIMITS.batch) }, [
    'changed',
    'childGone',
    'rewardGone',
    'taken',
    'notEnoughPoints',
  ]).returns<BatchResult>(),
  /** Approves a task that the child never reported, due that day or not. */
  recordTask: command('parent', { ...occurrenceKey, revision, note }, [
    'taskGone',
    'childGone',
    'futureDay',
    'notDue',
    'taken',
    'changed',
  ]).returns<ItemRef>(),
  excuse: command('parent', { ...occurrenceKey, revision, excused: z.boolean() }, [
    'taskGone',
    'childGone',
    'futureDay',
    'notDue',
    'changed',
  ]),
  adjustPoints: command('parent', { id, fields: adjustmentFields }, ['childGone', 'notEnoughPoints']),
  sendPraise: command('parent', { id, fields: praiseFields }, ['childGone']),
};
