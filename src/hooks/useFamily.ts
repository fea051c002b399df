import {
  selectCalendar,
  selectChildren,
  selectCopy,
  selectFamily,
  selectRewards,
  selectTasks,
  selectTasksById,
  selectToday,
  selectWaiting,
} from '@/stores/selectors';

import { useClientState } from './useClient';

// What screens behind the family gate read. All of it comes from the device and needs no network.

export const useFamily = () => useClientState(selectFamily);
export const useDevice = () => useClientState((state) => selectCopy(state).device);
export const useToday = () => useClientState(selectToday);
export const useCalendar = () => useClientState(selectCalendar);
export const useChildren = () => useClientState(selectChildren);
export const useTasks = () => useClientState(selectTasks);
export const useRewards = () => useClientState(selectRewards);
export const useWaiting = () => useClientState(selectWaiting);

export const useChild = (id: string | null | undefined) =>
  useClientState((state) => selectCopy(state).children.find((child) => child.id === id));

/** Undefined for a task that is archived or deleted. */
export const useTask = (id: string) => useClientState((state) => selectTasksById(state).get(id));
