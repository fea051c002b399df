import { queries } from '@/stores/queries';

import { useTask } from './useFamily';
import { useLiveList } from './useLiveList';

/** A task, archived or not. It counts as deleted only once the server has said so. */
export function useStoredTask(id: string) {
  const running = useTask(id);
  const fetched = useLiveList(running ? null : queries.tasksById([id]));
  return { task: running ?? fetched?.[0], isDeleted: fetched?.length === 0 };
}
