import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NoChildren } from '@/components/family/NoChildren';
import { EditorNotice } from '@/components/plan/EditorNotice';
import { Skeleton } from '@/components/shared/ui/Skeleton';
import { useOpenedFull } from '@/hooks/plan/useOpenedFull';
import { useClientState } from '@/hooks/useClient';
import { useChildren, useTask } from '@/hooks/useFamily';
import { useLiveList } from '@/hooks/useLiveList';
import { queries } from '@/stores/queries';
import { LIMITS } from '@domain/limits';

import { TaskForm } from './TaskForm';

export function TaskEditorScreen() {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return taskId === 'new' ? <NewTask /> : <StoredTask key={taskId} id={taskId} />;
}

function NewTask() {
  const title = useTranslation().t('plan.task.new');
  const hasChildren = useChildren().length > 0;
  const full = useOpenedFull('tasks');
  if (full) return <EditorNotice title={title} failure={{ reason: 'tooManyTasks', limit: LIMITS.tasks }} />;
  if (hasChildren) return <TaskForm />;
  return (
    <EditorNotice title={title}>
      <NoChildren />
    </EditorNotice>
  );
}

function StoredTask({ id }: { id: string }) {
  const title = useTranslation().t('plan.task.edit');
  const offline = useClientState((state) => state.offline);
  // The device's copy holds no archived tasks.
  const fetched = useLiveList(queries.tasksById([id]));
  const task = useTask(id) ?? fetched?.[0];
  if (task) return <TaskForm task={task} />;
  if (fetched) return <EditorNotice title={title} failure={{ reason: 'taskGone' }} />;
  return (
    <EditorNotice title={title} failure={offline ? { reason: 'offline' } : undefined}>
      <Skeleton />
    </EditorNotice>
  );
}
