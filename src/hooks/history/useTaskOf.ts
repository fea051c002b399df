import { lruMemoize } from 'reselect';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useClient, useClientState } from '@/hooks/useClient';
import { useTask } from '@/hooks/useFamily';
import { selectFamily } from '@/stores/selectors';
import type { Task } from '@domain/model/tasks';

import { createFormerTasks } from './formerTasks';

type TaskOf = { state: 'live' | 'archived'; task: Task } | { state: 'deleted' | 'unknown'; task?: undefined };

/** Shared by every row of every screen. */
const formerTasksOf = lruMemoize(createFormerTasks);

/** What has become of the task behind a row. Without an id it stays unknown. */
export function useTaskOf(taskId: string | null): TaskOf {
  const familyId = useClientState((state) => selectFamily(state).id);
  const former = formerTasksOf(useClient().server, familyId);
  const live = useTask(taskId ?? '');
  const missingId = live ? null : taskId;
  const found = useStore(former.store, (tasks) => (missingId ? tasks[missingId] : undefined));

  useEffect(() => former.hold(missingId), [former, missingId]);

  if (live) return { state: 'live', task: live };
  if (found?.archived) return { state: 'archived', task: found };
  return { state: found === null ? 'deleted' : 'unknown' };
}
