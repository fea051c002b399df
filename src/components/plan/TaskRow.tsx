import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components/shared/ui/ItemRow';
import { usePlanWords } from '@/hooks/plan/usePlanWords';
import { useChild } from '@/hooks/useFamily';
import { AccentProvider } from '@/hooks/useTheme';
import type { Task } from '@domain/model/tasks';

export const openTask = ({ id }: Task) => router.push(`/parent/tasks/${id}`);

/** A task of one child wears that child's colour. */
export function TaskRow({ task, ...slots }: { task: Task; right?: ReactNode; children?: ReactNode }) {
  const words = usePlanWords();
  const owner = useChild(task.childIds.length === 1 ? task.childIds[0] : null);
  return (
    <AccentProvider color={owner?.color}>
      <ItemRow
        {...slots}
        picture={task.icon}
        title={task.title}
        points={task.points}
        detail={words.task(task)}
        onPress={() => openTask(task)}
      />
    </AccentProvider>
  );
}
