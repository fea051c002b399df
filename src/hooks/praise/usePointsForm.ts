import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClient } from '@/hooks/useClient';
import { useChildren } from '@/hooks/useFamily';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSubmission } from '@/hooks/useSubmission';
import { adjustmentFields } from '@domain/input/forms';

/** The state of the sheet that gives or takes points. It is kept until it has been sent. */
export function usePointsForm() {
  const { t } = useTranslation();
  const { server } = useClient();
  const children = useChildren();
  const form = useSchemaForm(adjustmentFields, { childId: '', direction: 'give', points: '', note: '' });
  const { submit, ...submission } = useSubmission();
  const [isOpen, setOpen] = useState(false);
  const nameOf = (childId: string) => children.find(({ id }) => id === childId)?.name;

  function open() {
    if (!nameOf(form.getValues('childId'))) form.setValue('childId', children[0]?.id ?? '');
    submission.clearError();
    setOpen(true);
  }

  function finish() {
    setOpen(false);
    form.reset();
  }

  const send = form.handleSubmit((fields) => {
    const { childId, direction, points } = fields;
    return submit({
      terms: [childId, direction, points],
      send: (id) => server.send('adjustPoints', { id, fields }),
      news: t(`praise.points.done.${direction}`, { name: nameOf(childId), count: points }),
      onDone: finish,
    });
  });

  return { ...submission, form, isOpen, open, close: () => setOpen(false), send: () => void send() };
}

export type PointsForm = ReturnType<typeof usePointsForm>;
