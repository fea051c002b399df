import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PIN_FIELD } from '@/components/auth/fieldKinds';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/shared/ui/Button';
import { FieldError } from '@/components/shared/ui/Field';
import { Segments } from '@/components/shared/ui/Segments';
import { Sheet } from '@/components/shared/ui/Sheet';
import { useRoleChoices } from '@/hooks/account/useRoleChoices';
import { useClient } from '@/hooks/useClient';
import { useFormAction } from '@/hooks/useFormAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { pinFields } from '@domain/input/accountForms';
import type { Device } from '@domain/model/account';

export function DeviceRoleSheet({ device, onClose }: { device: Device; onClose: () => void }) {
  const { t } = useTranslation();
  const { server } = useClient();
  const [value, setValue] = useState(device.childId ?? device.role);
  const { choices, chosen } = useRoleChoices(value);
  const { control, handleSubmit } = useSchemaForm(pinFields, { pin: '' });
  const { run, busy, errors, clearErrors } = useFormAction({ wrongPin: 'pin' });

  const save = (pin: string) =>
    server.send('setDeviceRole', { deviceId: device.id, role: chosen.role, childId: chosen.childId, pin });
  const submit = () => void handleSubmit(({ pin }) => run(() => save(pin), onClose))();

  return (
    <Sheet
      open
      onClose={onClose}
      title={device.label}
      footer={<Button size="large" label={t('common.save')} busy={busy} onPress={submit} />}
    >
      <Segments
        label={t('account.devices.whose')}
        hint={t(`account.devices.meaning.${chosen.role}`)}
        options={choices.map(({ option }) => option)}
        value={chosen.option.value}
        onChange={setValue}
      />
      <FormTextField
        {...PIN_FIELD}
        control={control}
        name="pin"
        label={t('account.pin.yours')}
        error={errors.pin}
        onChangeText={clearErrors}
        onSubmitEditing={submit}
      />
      <FieldError text={errors.form} />
    </Sheet>
  );
}
