import { useClientState } from '@/hooks/useClient';
import { useTasks, useToday } from '@/hooks/useFamily';
import { selectSummaries } from '@/stores/daySelectors';
import { isRun } from '@domain/dayCards';
import { habitOn } from '@domain/summaries';

const MOST_SHOWN = 6;

/** The child's longest runs that are still going. */
export function useStreaks(childId: string) {
  const tasks = useTasks();
  const today = useToday();
  const summaries = useClientState((state) => selectSummaries(state).get(childId));
  return tasks
    .filter((task) => task.childIds.includes(childId))
    .map((task) => ({ task, ...habitOn(summaries ?? [], task.id, today) }))
    .filter(isRun)
    .sort((a, b) => b.streak - a.streak)
    .slice(0, MOST_SHOWN);
}
