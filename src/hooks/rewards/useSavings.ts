import { useClientState } from '@/hooks/useClient';
import { useRewards } from '@/hooks/useFamily';
import { selectCopy } from '@/stores/selectors';
import type { Child } from '@domain/model/family';
import { savingsOf } from '@domain/savings';

export function useSavings(child: Child) {
  const rewards = useRewards();
  const pending = useClientState((state) => selectCopy(state).pendingRequests);
  return savingsOf(child, rewards, pending);
}
