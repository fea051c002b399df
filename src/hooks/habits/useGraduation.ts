import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useClient } from '@/hooks/useClient';
import { haptics } from '@/services/haptics';
import { showToast } from '@/stores/toasts';
import type { Child } from '@domain/model/family';
import type { Task } from '@domain/model/tasks';

export function useGraduation({ id, revision, title }: Task, child: Child) {
  const { t } = useTranslation();
  const { server } = useClient();
  const { run, busy } = useAction();
  const [asking, setAsking] = useState(false);

  async function setGraduated(graduated: boolean) {
    if (!(await run(server.send('graduate', { id, revision, childId: child.id, graduated }))).ok) return;
    setAsking(false);
    if (graduated) haptics.celebrate();
    const text = t(`habits.graduation.${graduated ? 'done' : 'undone'}`, { title, name: child.name });
    showToast({ tone: 'success', text });
  }

  return { asking, setAsking, setGraduated, busy };
}
