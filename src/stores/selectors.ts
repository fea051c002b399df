import { createSelectorCreator, lruMemoize } from 'reselect';

import { isWhole, type FamilyCopy } from '@/services/savedCopy';
import { calendarOf, todayOf } from '@domain/calendar';
import { DAY_PARTS, type Task } from '@domain/model/tasks';
import { wallClock } from '@domain/zones';

import type { ClientState } from './state';

/** Remembers only its latest result: the default would keep one for every minute that has passed. */
export const derive = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<ClientState>();

export type Phase = 'starting' | 'loading' | 'signedOut' | 'noFamily' | 'ready';

export function selectPhase({ session, copy }: ClientState): Phase {
  if (session === 'starting' || session === 'signedOut') return session;
  if (isWhole(copy)) return 'ready';
  return copy.device && copy.account?.familyId === null ? 'noFamily' : 'loading';
}

/** For screens behind the family gate, which opens only on a whole copy. So is everything below. */
export const selectCopy = (state: ClientState) => state.copy as FamilyCopy;

export const selectFamily = (state: ClientState) => selectCopy(state).family;

const selectNow = (state: ClientState) => state.now;

export const selectToday = derive([selectFamily, selectNow], todayOf);

export const selectTime = derive(
  [selectFamily, selectNow],
  (family, now) => wallClock(family.timeZone, now).time,
);

export const selectCalendar = derive([selectFamily, selectToday], calendarOf);

export const selectChildren = derive([(state) => selectCopy(state).children], (children) =>
  [...children].sort((a, b) => a.createdAt - b.createdAt),
);

const minutesDue = ({ dueTime }: Task) => Number((dueTime ?? '24:00').replace(':', ''));

/** In the order of a child's day: by part of the day, then due time, then as the parent arranged them. */
export const selectTasks = derive([(state) => selectCopy(state).tasks], (tasks) =>
  [...tasks].sort(
    (a, b) =>
      DAY_PARTS.indexOf(a.dayPart) - DAY_PARTS.indexOf(b.dayPart) ||
      minutesDue(a) - minutesDue(b) ||
      a.order - b.order,
  ),
);

export const selectTasksById = derive(
  [selectTasks],
  (tasks) => new Map(tasks.map((task) => [task.id, task])),
);

export const selectRewards = derive([(state) => selectCopy(state).rewards], (rewards) =>
  [...rewards].sort((a, b) => a.cost - b.cost || a.createdAt - b.createdAt),
);

/** The child whose own device this is, if any. */
export function selectOwnChildId(state: ClientState) {
  const { device, children } = selectCopy(state);
  return device.role === 'child' ? (children.find(({ id }) => id === device.childId)?.id ?? null) : null;
}

export const selectPinLockedUntil = (state: ClientState) =>
  Math.max(selectFamily(state).pinLockedUntil ?? 0, state.offlinePinLockedUntil);

/** What waits for a parent, oldest first, without what this device has just decided. */
export const selectWaiting = derive(
  [
    (state) => selectCopy(state).reports,
    (state) => selectCopy(state).pendingRequests,
    selectChildren,
    (state) => state.decided,
  ],
  (allReports, allRequests, children, decided) => {
    const waits = (item: { id: string; childId: string; revision: number }) =>
      item.revision > (decided[item.id] ?? -1) && children.some(({ id }) => id === item.childId);
    const reports = allReports.filter(waits).sort((a, b) => (a.reportedAt ?? 0) - (b.reportedAt ?? 0));
    const requests = allRequests.filter(waits).sort((a, b) => a.createdAt - b.createdAt);
    return { reports, requests, count: reports.length + requests.length };
  },
);
