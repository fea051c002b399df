import type { Day, Instant, Month } from '@domain/days';
import { query, type CollectionName } from '@domain/model/collections';

/** Every query the app makes of a family. A test holds each against the indexes. */
export const queries = {
  pageOf: <C extends CollectionName>(from: C, limit: number) => query(from, { limit }),
  children: () => query('children'),
  rewards: () => query('rewards'),
  parents: () => query('parents'),
  tasks: () => query('tasks', { where: [['archived', '==', false]] }),
  archivedTasks: (limit: number) =>
    query('tasks', { where: [['archived', '==', true]], orderBy: ['createdAt', 'desc'], limit }),
  /** At most 30 ids. */
  tasksById: (ids: string[]) => query('tasks', { where: [['id', 'in', ids]] }),

  occurrences: (limit: number) => query('occurrences', { orderBy: ['date', 'desc'], limit }),
  occurrencesFrom: (day: Day) => query('occurrences', { where: [['date', '>=', day]] }),
  occurrencesOn: (day: Day) => query('occurrences', { where: [['date', '==', day]] }),
  /** The oldest first; more appear as these are decided. */
  reports: () => query('occurrences', { where: [['status', '==', 'reported']], limit: 400 }),
  pendingRequests: () => query('requests', { where: [['status', '==', 'pending']] }),
  requestsFrom: (day: Day) => query('requests', { where: [['date', '>=', day]] }),
  requestsDeclinedSince: (time: Instant) =>
    query('requests', {
      where: [
        ['status', '==', 'declined'],
        ['decidedAt', '>=', time],
      ],
    }),
  summariesFrom: (month: Month) => query('summaries', { where: [['month', '>=', month]] }),
  summariesOf: (month: Month) => query('summaries', { where: [['month', '==', month]] }),

  ledger: (limit: number) => query('ledger', { orderBy: ['createdAt', 'desc'], limit }),
  ledgerOf: (childId: string, limit: number) =>
    query('ledger', { where: [['childId', '==', childId]], orderBy: ['createdAt', 'desc'], limit }),
  unseenMoments: (childId: string) =>
    query('moments', {
      where: [
        ['childId', '==', childId],
        ['seen', '==', false],
      ],
      limit: 100,
    }),
  keepsakes: (childId: string, limit: number) =>
    query('moments', {
      where: [
        ['childId', '==', childId],
        ['keepsake', '==', true],
      ],
      orderBy: ['createdAt', 'desc'],
      limit,
    }),
};
