import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChildrenField } from '@/components/plan/ChildrenField';
import { Card } from '@/components/shared/ui/Card';
import { Segments } from '@/components/shared/ui/Segments';
import { useChoice } from '@/hooks/plan/useChoice';
import { usePlanWords } from '@/hooks/plan/usePlanWords';
import { useChildren } from '@/hooks/useFamily';
import type { TaskDraft } from '@domain/input/taskDraft';
import { SHARINGS } from '@domain/model/tasks';

export function WhoCard() {
  const { t } = useTranslation();
  const words = usePlanWords();
  const { control } = useFormContext<TaskDraft>();
  const sharing = useChoice(control, 'sharing');
  const childIds = useWatch({ control, name: 'childIds' });
  const isShared = useChildren().filter(({ id }) => childIds.includes(id)).length > 1;
  return (
    <Card>
      <ChildrenField label={t('plan.form.who')} />
      {isShared ? (
        <Segments
          {...sharing}
          label={t('plan.task.sharing')}
          hideLabel
          hint={t(`plan.task.sharingHints.${sharing.value}`, { names: words.names(childIds) })}
          options={SHARINGS.map((value) => ({ value, label: t(`plan.task.sharings.${value}`) }))}
        />
      ) : null}
    </Card>
  );
}
