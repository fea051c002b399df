import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/toasts';
import type { Task } from '@domain/model/tasks';

import { useAction } from '../useAction';
import { useClient } from '../useClient';

export function useRestoreTask() {
  const { t } = useTranslation();
  const { server } = useClient();
  const { run, busy } = useAction();

  async function restore({ id, revision, title }: Pick<Task, 'id' | 'revision' | 'title'>) {
    const { ok } = await run(server.send('archiveTask', { id, revision, archived: false }));
    if (ok) showToast({ text: t('plan.archive.restored', { title }), tone: 'success' });
  }

  return { restore, busy };
}
