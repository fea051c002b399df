import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/shared/ui/Button';
import { Sheet } from '@/components/shared/ui/Sheet';
import type { StarterChange } from '@/hooks/starters/useStarters';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { starterFields, type Starter } from '@domain/starters';

interface Props {
  starter: Starter;
  onSave: (change: StarterChange) => void;
  onClose: () => void;
}

export function StarterSheet({ starter: { kind, title, points }, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(starterFields[kind], { title, points });
  const save = handleSubmit((fields) => {
    onSave(fields);
    onClose();
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title={t(kind === 'tasks' ? 'plan.task.edit' : 'plan.reward.edit')}
      footer={<Button size="large" label={t('common.save')} onPress={save} />}
    >
      <FormTextField control={control} name="title" label={t('plan.form.title')} autoComplete="off" />
      <FormTextField
        control={control}
        name="points"
        label={t(kind === 'tasks' ? 'common.pointsLabel' : 'plan.reward.cost')}
        inputMode="numeric"
        selectTextOnFocus
      />
    </Sheet>
  );
}
