import { useClientState } from '@/hooks/useClient';
import { useCalendar, useTasks } from '@/hooks/useFamily';
import { selectSummaries } from '@/stores/daySelectors';
import { habitsOf, weeklyTrend } from '@domain/habits';

export function useHabits(childId: string) {
  const tasks = useTasks();
  const calendar = useCalendar();
  const summaries = useClientState((state) => selectSummaries(state).get(childId)) ?? [];
  return {
    habits: habitsOf(childId, tasks, summaries, calendar.today),
    trend: weeklyTrend(summaries, calendar),
  };
}
