import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChildChoice } from '@/components/family/ChildChoice';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/shared/ui/Button';
import { FieldError } from '@/components/shared/ui/Field';
import { Segments } from '@/components/shared/ui/Segments';
import { Sheet } from '@/components/shared/ui/Sheet';
import type { PointsForm } from '@/hooks/praise/usePointsForm';
import { useChild } from '@/hooks/useFamily';
import { availablePoints } from '@domain/points';

export function PointsSheet({ form: { control }, isOpen, close, send, busy, error, clearError }: PointsForm) {
  const { t } = useTranslation();
  const { field: who } = useController({ control, name: 'childId', rules: { onChange: clearError } });
  const { field: direction } = useController({ control, name: 'direction', rules: { onChange: clearError } });
  const child = useChild(who.value);
  return (
    <Sheet
      open={isOpen}
      onClose={close}
      title={t('praise.points.title')}
      footer={
        <>
          <FieldError text={error} />
          <Button
            size="large"
            label={t(`praise.points.confirm.${direction.value}`)}
            busy={busy}
            onPress={send}
          />
        </>
      }
    >
      <ChildChoice label={t('praise.who')} value={who.value} onChange={who.onChange} />
      <Segments
        label={t('praise.points.direction')}
        options={[
          { value: 'give', label: t('praise.points.give'), icon: 'add' },
          { value: 'take', label: t('praise.points.take'), icon: 'remove' },
        ]}
        value={direction.value}
        onChange={direction.onChange}
      />
      <FormTextField
        control={control}
        name="points"
        label={t('praise.points.amount')}
        hint={child && t('praise.points.available', { name: child.name, count: availablePoints(child) })}
        inputMode="numeric"
        onChangeText={clearError}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('praise.points.reason')}
        hint={t('praise.points.reasonHint')}
        enterKeyHint="done"
      />
    </Sheet>
  );
}
