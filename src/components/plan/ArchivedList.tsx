import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { EmptyState } from '@/components/shared/ui/EmptyState';
import { ErrorState } from '@/components/shared/ui/ErrorState';
import { Row } from '@/components/shared/ui/Row';
import { Skeleton } from '@/components/shared/ui/Skeleton';
import { useArchivedTasks } from '@/hooks/plan/useArchivedTasks';
import { useRestoreTask } from '@/hooks/plan/useRestoreTask';
import { useAction } from '@/hooks/useAction';
import { useClient, useClientState } from '@/hooks/useClient';
import { useToday } from '@/hooks/useFamily';
import { showToast } from '@/stores/toasts';
import type { Task } from '@domain/model/tasks';
import { isOver } from '@domain/schedule';

import { DeleteQuestion } from './DeleteQuestion';
import { PlanList, type ListFrame } from './PlanList';
import { openTask, TaskRow } from './TaskRow';

export function ArchivedList({ padding }: ListFrame) {
  const { t } = useTranslation();
  const { server } = useClient();
  const { run, busy } = useAction();
  const pages = useArchivedTasks();
  const [doomed, setDoomed] = useState<Task | null>(null);

  async function remove({ id, title }: Task) {
    if (!(await run(server.send('deleteTask', { id }))).ok) return;
    setDoomed(null);
    pages.retry();
    showToast({ text: t('plan.form.deleted', { name: title }), tone: 'success' });
  }

  return (
    <>
      <PlanList
        padding={padding}
        data={pages.rows}
        renderRow={(task) => (
          <TaskRow task={task}>
            <Actions key={task.id} task={task} onDelete={() => setDoomed(task)} />
          </TaskRow>
        )}
        onEndReached={pages.loadMore}
        ListFooterComponent={<ListEnd {...pages} />}
      />
      {doomed ? (
        <DeleteQuestion
          name={doomed.title}
          text={t('plan.task.deleteText')}
          busy={busy}
          onConfirm={() => remove(doomed)}
          onClose={() => setDoomed(null)}
        />
      ) : null}
    </>
  );
}

function Actions({ task, onDelete }: { task: Task; onDelete: () => void }) {
  const { t } = useTranslation();
  const { restore, busy } = useRestoreTask();
  const needsNewDate = isOver(task, useToday());
  const named = (label: string) => ({
    label,
    spokenLabel: t('common.labelAndValue', { label, value: task.title }),
  });
  return (
    <Row justify="flex-end" wrap>
      <Button {...named(t('common.delete'))} tier="outline" icon="trash-outline" onPress={onDelete} />
      <Button
        {...named(t('plan.archive.restore'))}
        tier="outline"
        icon="arrow-undo-outline"
        busy={busy}
        onPress={() => (needsNewDate ? openTask(task) : restore(task))}
      />
    </Row>
  );
}

function ListEnd({ rows, failed, hasMore, retry }: ReturnType<typeof useArchivedTasks>) {
  const { t } = useTranslation();
  const offline = useClientState((state) => state.offline);
  const awaited = !rows || hasMore;
  if (awaited && offline) {
    return <EmptyState picture="cloud" title={t('plan.form.offline')} text={t('refusals.offline')} />;
  }
  if (failed && !offline) return <ErrorState onRetry={retry} />;
  if (awaited) return <Skeleton rows={2} />;
  if (rows.length > 0) return null;
  return <EmptyState picture="box" title={t('plan.archive.emptyTitle')} text={t('plan.archive.emptyText')} />;
}
