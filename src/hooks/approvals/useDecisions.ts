import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClient } from '@/hooks/useClient';
import { useFailureText, useFailureToast } from '@/hooks/useFailure';
import { haptics } from '@/services/haptics';
import { showToast } from '@/stores/toasts';
import type { Decision } from '@domain/commands/activity';
import { note } from '@domain/input/fields';

import { inBatches } from './inBatches';
import { createDrafts } from './drafts';
import { useUndoDecision } from './useUndoDecision';
import type { WaitingItem } from './waitingItems';

/** `onSend` is called as the rows are about to go. */
export function useDecisions(onSend: () => void) {
  const { t } = useTranslation();
  const client = useClient();
  const { undo } = useUndoDecision();
  const failureText = useFailureText();
  const toastFailure = useFailureToast();
  const [drafts] = useState(createDrafts);

  /** A parent's own words go with any decision; a phrase of praise only with a yes. */
  function decisionOn({ kind, row: { id, revision } }: WaitingItem, approve: boolean): Decision {
    const { text, phrase } = drafts.read(id);
    const praise = approve && phrase ? t(`praise.phrases.${phrase}`) : null;
    return { kind, id, revision, approve, note: note.parse(text) ?? praise };
  }

  /** `news` is the toast for when all of them went through. */
  async function decide(items: WaitingItem[], approve: boolean, news: string) {
    const faulty = items.find(({ row }) => !note.safeParse(drafts.read(row.id).text).success);
    if (faulty) {
      haptics.refuse();
      const text = t('approvals.checkNote', { title: faulty.row.title, name: faulty.child.name });
      return showToast({ tone: 'warning', text });
    }

    onSend();
    haptics[approve ? 'celebrate' : 'choose']();
    const decisions = items.map((item) => decisionOn(item, approve));
    const { done: decided, refused, failure } = await inBatches(client.decide, decisions);
    for (const refusal of refused) drafts.change(refusal.id, { refusal });
    if (failure && decided.length === 0) return toastFailure(failure);

    const restoreDrafts = drafts.clear(decided.map(({ id }) => id));
    showToast({
      tone: failure ? 'warning' : 'success',
      text: failure
        ? t('approvals.partlyApproved', {
            done: decided.length,
            total: items.length,
            reason: failureText(failure),
          })
        : news,
      action: {
        label: t('common.undo'),
        onPress() {
          restoreDrafts();
          void undo(decided.map(({ kind, id, revision }) => ({ kind, id, revision: revision + 1 })));
        },
      },
    });
  }

  return { drafts, decide };
}

export type Decisions = ReturnType<typeof useDecisions>;
