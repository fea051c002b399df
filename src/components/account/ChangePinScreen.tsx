import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PIN_FIELD } from '@/components/auth/fieldKinds';
import { FormTextField } from '@/components/forms/FormTextField';
import { NewPinFields } from '@/components/pin/NewPinFields';
import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { FieldError } from '@/components/shared/ui/Field';
import { Intro } from '@/components/shared/ui/Intro';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { useClient } from '@/hooks/useClient';
import { useFormAction } from '@/hooks/useFormAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/stores/toasts';
import { pinChangeFields } from '@domain/input/accountForms';
import * as field from '@domain/input/fields';

export function ChangePinScreen() {
  const { t } = useTranslation();
  const { parentMode } = useClient();
  const form = useSchemaForm(pinChangeFields, { currentPin: '', pin: '', pinAgain: '' });
  const { run, busy, errors, clearErrors } = useFormAction({ wrongPin: 'currentPin' });

  function leave() {
    showToast({ text: t('account.pin.changed'), tone: 'success' });
    router.dismissTo('/parent/settings');
  }

  const submit = () =>
    void form.handleSubmit(({ currentPin, pin }) =>
      run(() => parentMode.changePin({ currentPin, pin }), leave),
    )();

  return (
    <Page
      width="narrow"
      footer={<Button size="large" label={t('account.pin.save')} busy={busy} onPress={submit} />}
    >
      <ScreenHeader title={t('account.pin.changeTitle')} />
      <Intro compact picture="lock" text={t('account.pin.changeText')} />
      <Card>
        <FormTextField
          {...PIN_FIELD}
          control={form.control}
          name="currentPin"
          label={t('account.pin.current')}
          autoFocus
          error={errors.currentPin}
          onChangeText={(typed) => {
            clearErrors();
            if (field.pin.safeParse(typed).success) form.setFocus('pin');
          }}
          onSubmitEditing={submit}
        />
        <NewPinFields form={form} label={t('account.pin.new')} onSubmit={submit} />
        <FieldError text={errors.form} />
      </Card>
    </Page>
  );
}
