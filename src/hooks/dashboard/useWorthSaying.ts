import { useClientState } from '@/hooks/useClient';
import { useChildren, useFamily, useTasks, useToday } from '@/hooks/useFamily';
import { selectSummaries } from '@/stores/daySelectors';
import { highlightOf } from '@domain/highlights';
import { unpraisedChildren } from '@domain/praise';

export function useWorthSaying() {
  const family = useFamily();
  const children = useChildren();
  const tasks = useTasks();
  const today = useToday();
  const summaries = useClientState(selectSummaries);
  return {
    highlight: highlightOf({ children, tasks, summaries, today, timeZone: family.timeZone }),
    unpraised: unpraisedChildren(children, family, today),
  };
}
