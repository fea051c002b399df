import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { Segments } from '@/components/shared/ui/Segments';
import { useFormat } from '@/i18n/useFormat';
import type { TaskDraft } from '@domain/input/taskDraft';

const USUAL_POINTS = [2, 5, 10, 20];

export function PointsField() {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, setValue } = useFormContext<TaskDraft>();
  const points = useWatch({ control, name: 'points' });
  const [askedForOther, setAskedForOther] = useState(false);
  const usual = askedForOther ? undefined : USUAL_POINTS.find((value) => value === points);

  function choose(value: number | null) {
    setAskedForOther(value === null);
    if (value !== null) setValue('points', value, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Segments<number | null>
        label={t('common.pointsLabel')}
        options={[
          ...USUAL_POINTS.map((value) => ({ value, label: format.number(value) })),
          { value: null, label: t('plan.task.otherPoints') },
        ]}
        value={usual ?? null}
        onChange={choose}
      />
      {usual ? null : (
        <FormTextField
          control={control}
          name="points"
          label={t('plan.task.otherPointsLabel')}
          inputMode="numeric"
          autoFocus={askedForOther}
          selectTextOnFocus
        />
      )}
    </>
  );
}
