import { useChildren, useRewards, useToday } from '@/hooks/useFamily';
import { useLiveList } from '@/hooks/useLiveList';
import { queries } from '@/stores/queries';
import { addDays } from '@domain/days';

const DAYS_BACK = 14;

/** Recently declined requests that can still be undone, newest first. They leave no row in the ledger. */
export function useDeclined() {
  const children = useChildren();
  const rewards = useRewards();
  const declined = useLiveList(queries.requestsDeclinedSince(Date.parse(addDays(useToday(), -DAYS_BACK))));
  return (declined ?? [])
    .filter(({ rewardId }) => rewards.some(({ id }) => id === rewardId))
    .sort((a, b) => (b.decidedAt ?? 0) - (a.decidedAt ?? 0))
    .flatMap((request) => {
      const child = children.find(({ id }) => id === request.childId);
      return child ? { request, child } : [];
    });
}
