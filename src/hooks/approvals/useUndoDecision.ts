import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClient } from '@/hooks/useClient';
import { useFailureText } from '@/hooks/useFailure';
import { haptics } from '@/services/haptics';
import { showToast } from '@/stores/toasts';
import type { ItemRef } from '@domain/model/points';

import { inBatches } from './inBatches';

/** Puts decided items back in Approvals, and says in a toast how that went. */
export function useUndoDecision() {
  const { t } = useTranslation();
  const { server } = useClient();
  const failureText = useFailureText();
  const [busy, setBusy] = useState(false);

  /** Each item names the revision that its decision left. True if all were undone. */
  const undo = async (items: ItemRef[]): Promise<boolean> => {
    setBusy(true);
    if (items.length > 1)
      showToast({ tone: 'neutral', text: t('approvals.undoing', { count: items.length }) });
    const refs = items.map(({ kind, id, revision }) => ({ kind, id, revision }));
    const { done, unsent, failure } = await inBatches(
      (batch) => server.send('undoDecisions', { items: batch }),
      refs,
    );
    const undone = done.length;
    setBusy(false);
    if (!failure) {
      showToast({ tone: 'success', text: t('approvals.undone', { count: undone }) });
      return true;
    }

    const reason = failureText(failure);
    haptics.refuse();
    showToast({
      tone: 'warning',
      text: undone > 0 ? t('approvals.partlyUndone', { done: undone, total: items.length, reason }) : reason,
      action: unsent.length > 0 ? { label: t('common.retry'), onPress: () => void undo(unsent) } : undefined,
    });
    return false;
  };

  return { undo, busy };
}
