import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClient } from '@/hooks/useClient';
import { useChildren } from '@/hooks/useFamily';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSubmission } from '@/hooks/useSubmission';
import { praiseFields } from '@domain/input/forms';

/** The praise sheet's state. What was typed is still there when the sheet is opened again. */
export function usePraiseForm() {
  const { t } = useTranslation();
  const { server } = useClient();
  const children = useChildren();
  const { submit, busy, error, clearError } = useSubmission();
  const [isOpen, setOpen] = useState(false);
  const blank = { childId: children[0]?.id, note: '', points: 0 };
  const form = useSchemaForm(praiseFields, blank);

  function open(suggested?: { childId: string; note?: string }) {
    const { childId, note } = form.getValues();
    const hasDraft = note !== '' && children.some(({ id }) => id === childId);
    if (suggested || !hasDraft) form.reset({ ...blank, ...suggested });
    clearError();
    setOpen(true);
  }

  function finish() {
    setOpen(false);
    form.reset(blank);
  }

  const send = form.handleSubmit((fields) => {
    const { childId, points, note } = fields;
    const name = children.find(({ id }) => id === childId)?.name;
    return submit({
      // Rewording a retry must not pay its points twice.
      terms: [childId, points || note],
      send: (id) => server.send('sendPraise', { id, fields }),
      news: points > 0 ? t('praise.sentWithPoints', { name, count: points }) : t('praise.sent', { name }),
      onDone: finish,
    });
  });

  return { form, isOpen, open, close: () => setOpen(false), send: () => void send(), busy, error };
}

export type PraiseForm = ReturnType<typeof usePraiseForm>;
