import type { Instant } from './days';
import type { RewardRequest } from './model/points';
import type { Occurrence } from './model/tasks';

export type WaitingItem = Occurrence | RewardRequest;

const madeAt = (item: WaitingItem) => ('reportedAt' in item ? (item.reportedAt ?? 0) : item.createdAt);

/** The same through a parent's decision and its undo; another when the child reports again. */
const keyOf = (item: WaitingItem) => `${item.id} ${madeAt(item)}`;

/** Gives a function that picks out of a waiting list what a child has newly sent, each thing once. */
export function trackArrivals(alreadyWaiting: WaitingItem[], since: Instant) {
  const seen = new Set(alreadyWaiting.map(keyOf));
  // A first report may be old, having waited offline. Any other old one is back through a parent's undo.
  const isNew = (item: WaitingItem) =>
    !seen.has(keyOf(item)) && (item.revision === 1 || madeAt(item) >= since);
  return (waiting: WaitingItem[]) => {
    const arrivals = waiting.filter(isNew);
    for (const item of arrivals) seen.add(keyOf(item));
    return arrivals;
  };
}
