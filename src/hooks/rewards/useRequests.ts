import { useClientState } from '@/hooks/useClient';
import { selectCopy } from '@/stores/selectors';

const RECENT_ANSWERS = 4;

/** A child's requests that wait, oldest first, and this week's latest answers. */
export function useRequests(childId: string) {
  const pending = useClientState((state) => selectCopy(state).pendingRequests);
  const ofWeek = useClientState((state) => selectCopy(state).weekRequests);
  return {
    waiting: pending
      .filter((request) => request.childId === childId)
      .sort((a, b) => a.createdAt - b.createdAt),
    answered: ofWeek
      .filter((request) => request.childId === childId && ['granted', 'declined'].includes(request.status))
      .sort((a, b) => (b.decidedAt ?? 0) - (a.decidedAt ?? 0))
      .slice(0, RECENT_ANSWERS),
  };
}
