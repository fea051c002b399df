import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components/shared/ui/ItemRow';
import { usePlanWords } from '@/hooks/plan/usePlanWords';
import { useChild } from '@/hooks/useFamily';
import { AccentProvider } from '@/hooks/useTheme';
import type { Task } from '@domain/model/tasks';

export const openTask = ({ id }: Task) => router.push(`/parent/tasks/${id}`);

interface Props {
  task: Task;
  /** Says only what tells it from its neighbours, to leave room for buttons. */
  brief?: boolean;
  right?: ReactNode;
  children?: ReactNode;
}

/** A task of one child wears that child's colour. */
export function TaskRow({ task, brief, ...slots }: Props) {
  const words = usePlanWords();
  const owner = useChild(task.childIds.length === 1 ? task.childIds[0] : null);
  return (
    <AccentProvider color={owner?.color}>
      <ItemRow
        {...slots}
        picture={task.icon}
        title={task.title}
        points={brief ? undefined : task.points}
        detail={brief ? words.taskInBrief(task) : words.task(task)}
        onPress={() => openTask(task)}
      />
    </AccentProvider>
  );
}
