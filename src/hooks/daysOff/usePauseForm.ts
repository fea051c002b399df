import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useClient } from '@/hooks/useClient';
import { useCalendar, useChild } from '@/hooks/useFamily';
import { useProblemText, useSchemaForm } from '@/hooks/useSchemaForm';
import { useSubmission } from '@/hooks/useSubmission';
import { showToast } from '@/stores/toasts';
import { firstDayBack } from '@domain/daysOff';
import { pauseFields } from '@domain/input/forms';
import type { Pause } from '@domain/model/family';

import { useRangeText } from './useRangeText';

export function usePauseForm() {
  const { t } = useTranslation();
  const { server } = useClient();
  const { today, pauses } = useCalendar();
  const rangeText = useRangeText();
  const problemText = useProblemText();
  const { submit, busy, error, clearError } = useSubmission();
  const { control, reset, handleSubmit } = useSchemaForm(pauseFields, {
    childId: null,
    from: today,
    to: today,
  });
  const [childId, from, to] = useWatch({ control, name: ['childId', 'from', 'to'] });
  const { errors } = useFormState({ control });
  const name = useChild(childId)?.name;

  const add = handleSubmit((fields) => {
    if (firstDayBack(pauses, fields.childId, fields.from) > fields.to)
      return showToast({ tone: 'neutral', text: t('daysOff.alreadyOff') });
    const days = rangeText(fields);
    return submit({
      terms: [fields],
      send: (id) => server.send('addPause', { id, fields }),
      news: name ? t('daysOff.addedForChild', { name, days }) : t('daysOff.addedForFamily', { days }),
    });
  });

  return {
    pause: { childId, from, to },
    change(changed: Partial<Omit<Pause, 'id'>>) {
      reset({ childId, from, to, ...changed });
      clearError();
    },
    errors: { from: problemText(errors.from), to: problemText(errors.to), refusal: error },
    add: () => void add(),
    busy,
  };
}
