import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { queries } from '@/stores/queries';

import { useTasks } from '../useFamily';
import { usePagedList } from '../usePagedList';

const PAGE_SIZE = 30;

export function useArchivedTasks() {
  const pages = usePagedList(queries.archivedTasks(PAGE_SIZE));
  const running = useTasks();
  const focused = useIsFocused();

  // Pages are not live: fetch them again when a task joins or leaves the plan, and after an editor.
  const refresh = useEffectEvent(() => pages.rows && pages.retry());
  useEffect(() => {
    if (focused) refresh();
  }, [focused, running.length]);

  return { ...pages, rows: pages.rows?.filter((task) => running.every(({ id }) => id !== task.id)) };
}
