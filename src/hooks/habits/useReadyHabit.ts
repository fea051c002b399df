import { useClientState } from '@/hooks/useClient';
import { useChildren, useTasks, useToday } from '@/hooks/useFamily';
import { selectSummaries } from '@/stores/daySelectors';
import { readyToGraduate } from '@domain/habits';

/** One habit in the family that is ready to graduate, if there is any. */
export function useReadyHabit() {
  const children = useChildren();
  const tasks = useTasks();
  const today = useToday();
  const summaries = useClientState(selectSummaries);
  return children
    .flatMap((child) => {
      const task = readyToGraduate(child.id, tasks, summaries.get(child.id) ?? [], today);
      return task ? { child, task } : [];
    })
    .at(0);
}
