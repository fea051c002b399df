import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClient } from '@/hooks/useClient';
import { useFailureText } from '@/hooks/useFailure';
import { haptics } from '@/services/haptics';
import type { Failure, Server } from '@/stores/server';
import { showToast } from '@/stores/toasts';
import type { ItemRef } from '@domain/model/points';

/** These would meet every later item too, and pass by themselves. */
const INTERRUPTIONS: Failure['reason'][] = ['offline', 'parentModeNeeded'];

const PROGRESS_EVERY = 10;

/** One at a time, since they all move the same few balances. */
async function undoEach(server: Server, items: ItemRef[], onProgress: (left: number) => void) {
  let undone = 0;
  let failure: Failure | undefined;
  for (const [index, { kind, id, revision }] of items.entries()) {
    if (items.length > 1 && index % PROGRESS_EVERY === 0) onProgress(items.length - index);
    const outcome = await server.send('undoDecision', { kind, id, revision });
    if (outcome.ok) undone += 1;
    else failure = outcome.refused;
    if (failure && INTERRUPTIONS.includes(failure.reason))
      return { undone, failure, left: items.slice(index) };
  }
  return { undone, failure, left: [] };
}

/** Puts decided items back in Approvals, and says in a toast how that went. */
export function useUndoDecision() {
  const { t } = useTranslation();
  const { server } = useClient();
  const failureText = useFailureText();
  const [busy, setBusy] = useState(false);

  /** Each item names the revision that its decision left. True if all were undone. */
  async function undo(items: ItemRef[]): Promise<boolean> {
    setBusy(true);
    const { undone, failure, left } = await undoEach(server, items, (count) =>
      showToast({ tone: 'neutral', text: t('approvals.undoing', { count }) }),
    );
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
      action: left.length > 0 ? { label: t('common.retry'), onPress: () => void undo(left) } : undefined,
    });
    return false;
  }

  return { undo, busy };
}
