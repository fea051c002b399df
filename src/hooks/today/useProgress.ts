import { useShallow } from 'zustand/react/shallow';

import { useClientState } from '@/hooks/useClient';
import { selectTodayRows } from '@/stores/daySelectors';
import { progressOf } from '@domain/dayCards';

export const useProgress = (childId: string) =>
  useClientState(
    useShallow((state) => progressOf(selectTodayRows(state).filter((row) => row.childId === childId))),
  );
