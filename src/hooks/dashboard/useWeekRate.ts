import { useClientState } from '@/hooks/useClient';
import { useCalendar } from '@/hooks/useFamily';
import { selectSummaries } from '@/stores/daySelectors';
import { weekRate } from '@domain/weekRate';

export function useWeekRate(childId: string) {
  const summaries = useClientState((state) => selectSummaries(state).get(childId));
  return weekRate(summaries ?? [], useCalendar());
}
