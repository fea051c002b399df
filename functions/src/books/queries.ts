import type { Day } from '@domain/days';
import { query } from '@domain/model/collections';
import type { DayRange } from '@domain/moves/closing';
import type { Crossing } from '@domain/moves/milestones';

// Every query that a command on the books makes.

export const allChildren = () => query('children');
export const allRewards = () => query('rewards');
export const allTasks = () => query('tasks');
export const runningTasks = () => query('tasks', { where: [['archived', '==', false]] });

export const rowsOfDays = ({ from, to }: DayRange) =>
  query('occurrences', {
    where: [
      ['date', '>=', from],
      ['date', '<=', to],
    ],
  });

export const rowsOfTaskSince = (taskId: string, day: Day) =>
  query('occurrences', {
    where: [
      ['taskId', '==', taskId],
      ['date', '>=', day],
    ],
  });

/** A row's id starts with its date and an underscore, so ids page through days. */
export const rowsOpenToPause = (afterId: string, to: Day, limit: number) =>
  query('occurrences', {
    where: [
      ['status', 'in', ['open', 'missed', 'rejected', 'excused']],
      ['id', '>', afterId],
      ['id', '<', `${to}~`],
    ],
    orderBy: ['id', 'asc'],
    limit,
  });

export const requestsSince = (day: Day) => query('requests', { where: [['date', '>=', day]] });

export const pendingRequestsFor = (rewardId: string) =>
  query('requests', {
    where: [
      ['rewardId', '==', rewardId],
      ['status', '==', 'pending'],
    ],
  });

export const milestonesOfRun = ({ firstId, lastId }: Crossing) =>
  query('moments', {
    where: [
      ['id', '>=', firstId],
      ['id', '<=', lastId],
    ],
  });

export const latestKeepsakes = (childId: string) =>
  query('moments', {
    where: [
      ['childId', '==', childId],
      ['keepsake', '==', true],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: 30,
  });

export const belongingsOf = (childId: string, limit: number) =>
  (['occurrences', 'requests', 'ledger', 'moments', 'summaries'] as const).map((from) =>
    query(from, { where: [['childId', '==', childId]], limit }),
  );
