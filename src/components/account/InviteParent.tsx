import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ADDRESS_FIELD, PIN_FIELD } from '@/components/auth/fieldKinds';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/shared/ui/Button';
import { FieldError } from '@/components/shared/ui/Field';
import { Sheet } from '@/components/shared/ui/Sheet';
import { useClient } from '@/hooks/useClient';
import { useFormAction } from '@/hooks/useFormAction';
import { useLanguage } from '@/hooks/useLanguage';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/stores/toasts';
import { invitationFields } from '@domain/input/accountForms';

export function InviteParent() {
  const { t } = useTranslation();
  const { server } = useClient();
  const { language } = useLanguage();
  const [open, setOpen] = useState(false);
  const { control, handleSubmit, reset, resetField } = useSchemaForm(invitationFields, {
    email: '',
    pin: '',
  });
  const { run, busy, errors, clearErrors } = useFormAction({ wrongPin: 'pin', alreadyParent: 'email' });

  /** The address is kept for a sheet closed by accident. The PIN is not left lying about. */
  function close() {
    setOpen(false);
    clearErrors();
    resetField('pin');
  }

  function finish({ mailed }: { mailed: boolean }) {
    close();
    reset();
    if (mailed) showToast({ text: t('account.parents.sent'), tone: 'success' });
    else showToast({ text: t('account.parents.notMailed'), tone: 'warning' });
  }

  const submit = () =>
    void handleSubmit((fields) => run(() => server.send('inviteParent', { ...fields, language }), finish))();
  const eachField = { control, onChangeText: clearErrors, onSubmitEditing: submit };

  return (
    <>
      <Button
        size="large"
        icon="person-add-outline"
        label={t('account.parents.invite')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={close}
        title={t('account.parents.invite')}
        detail={t('account.parents.inviteDetail')}
        footer={<Button size="large" label={t('account.parents.send')} busy={busy} onPress={submit} />}
      >
        <FormTextField
          {...ADDRESS_FIELD}
          {...eachField}
          name="email"
          label={t('account.parents.email')}
          autoComplete="off"
          error={errors.email}
        />
        <FormTextField
          {...PIN_FIELD}
          {...eachField}
          name="pin"
          label={t('account.pin.yours')}
          error={errors.pin}
        />
        <FieldError text={errors.form} />
      </Sheet>
    </>
  );
}
