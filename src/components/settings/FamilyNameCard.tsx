import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { useFamilyName } from '@/hooks/settings/useFamilyName';

export function FamilyNameCard() {
  const { t } = useTranslation();
  const { control, isDirty, busy, error, save } = useFamilyName();
  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('settings.family.name')}
        error={error}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      {isDirty ? <Button label={t('settings.family.saveName')} busy={busy} onPress={save} /> : null}
      <LeaveGuard when={isDirty} />
    </Card>
  );
}
