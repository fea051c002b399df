import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Disclosure } from '@/components/shared/ui/Disclosure';
import { Segments } from '@/components/shared/ui/Segments';
import { ToggleRow } from '@/components/shared/ui/ToggleRow';
import { useChoice } from '@/hooks/plan/useChoice';
import type { TaskDraft } from '@domain/input/taskDraft';
import { DAY_PARTS } from '@domain/model/tasks';

import { StepsField } from './StepsField';

export function TaskOptions() {
  const { t } = useTranslation();
  const { control } = useFormContext<TaskDraft>();
  const { errors, isSubmitting } = useFormState({ control });
  const dayPart = useChoice(control, 'dayPart');
  const trusted = useChoice(control, 'trusted');
  return (
    <Disclosure summary={t('plan.task.optionsSummary')} reveal={Boolean(errors.steps) && !isSubmitting}>
      <Segments
        {...dayPart}
        label={t('plan.task.dayPart')}
        options={DAY_PARTS.map((value) => ({ value, label: t(`today.parts.${value}`) }))}
      />
      <ToggleRow
        label={t('plan.task.trusted')}
        detail={t('plan.task.trustedDetail')}
        value={trusted.value}
        onChange={trusted.onChange}
      />
      <StepsField />
    </Disclosure>
  );
}
