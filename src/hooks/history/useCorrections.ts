import { useTranslation } from 'react-i18next';

import { useUndoDecision } from '@/hooks/approvals/useUndoDecision';
import { useAction } from '@/hooks/useAction';
import { useClient } from '@/hooks/useClient';
import { haptics } from '@/services/haptics';
import { showToast } from '@/stores/toasts';
import type { Child } from '@domain/model/family';
import type { Occurrence, Task } from '@domain/model/tasks';

/** What a parent does to one occurrence. Each says in a toast how it went. */
export function useCorrections(
  { id, taskId, childId, date, revision }: Occurrence,
  about: { title: string; name: string },
) {
  const { t } = useTranslation();
  const { server } = useClient();
  const { run, busy } = useAction();
  const { undo, busy: undoing } = useUndoDecision();
  const named = { taskId, childId, date, revision };

  async function record(onRecorded?: () => void) {
    const outcome = await run(server.send('recordTask', { ...named, note: null }));
    if (!outcome.ok) return;
    onRecorded?.();
    haptics.celebrate();
    showToast({
      tone: 'success',
      text: t('history.news.recorded', about),
      action: { label: t('common.undo'), onPress: () => void undo([outcome.result]) },
    });
  }

  async function setExcused(excused: boolean) {
    if (!(await run(server.send('excuse', { ...named, excused }))).ok) return;
    showToast({ tone: 'success', text: t(`history.news.${excused ? 'excused' : 'countsAgain'}`, about) });
  }

  async function handOver(task: Task, sibling: Child) {
    const turn = { id: task.id, revision: task.revision, date, childId: sibling.id };
    if (!(await run(server.send('handOverTurn', turn))).ok) return;
    showToast({ tone: 'success', text: t('history.news.handedOver', { ...about, name: sibling.name }) });
  }

  return {
    busy: busy || undoing,
    record,
    setExcused,
    handOver,
    undoDecision: () => undo([{ kind: 'task', id, revision }]),
  };
}
