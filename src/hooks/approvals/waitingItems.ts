import { weakMapMemoize } from 'reselect';

import { derive, selectChildren, selectWaiting } from '@/stores/selectors';
import type { Child } from '@domain/model/family';
import type { RewardRequest } from '@domain/model/points';
import type { Occurrence } from '@domain/model/tasks';

export type WaitingReport = { kind: 'task'; child: Child; row: Occurrence };
export type WaitingRequest = { kind: 'reward'; child: Child; row: RewardRequest };
export type WaitingItem = WaitingReport | WaitingRequest;
export type Line = WaitingItem | { kind: 'heading'; child: Child };

// An unchanged item stays the same object, so that a decision draws no other card again.
const reportOf = weakMapMemoize((child: Child, row: Occurrence): Line => ({ kind: 'task', child, row }));
const requestOf = weakMapMemoize((child: Child, row: RewardRequest): Line => ({
  kind: 'reward',
  child,
  row,
}));

/** Each child who is waiting, followed by their reports and then their requests. */
export const selectLines = derive([selectChildren, selectWaiting], (children, { reports, requests }) =>
  children.flatMap((child): Line[] => {
    const isTheirs = ({ childId }: { childId: string }) => childId === child.id;
    const items = [
      ...reports.filter(isTheirs).map((row) => reportOf(child, row)),
      ...requests.filter(isTheirs).map((row) => requestOf(child, row)),
    ];
    return items.length > 0 ? [{ kind: 'heading', child }, ...items] : [];
  }),
);
