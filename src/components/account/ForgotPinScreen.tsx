import { useTranslation } from 'react-i18next';

import { MAILED_CODE_FIELD } from '@/components/auth/fieldKinds';
import { ResendButton } from '@/components/auth/ResendButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { NewPinFields } from '@/components/pin/NewPinFields';
import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { FieldError } from '@/components/shared/ui/Field';
import { Intro } from '@/components/shared/ui/Intro';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { usePinReset } from '@/hooks/account/usePinReset';
import { useDevice } from '@/hooks/useFamily';

export function ForgotPinScreen() {
  const { t } = useTranslation();
  const { email } = useDevice();
  const { form, sentAt, busy, errors, clearErrors, mailCode, start, submit } = usePinReset();
  const header = <ScreenHeader title={t('auth.pin.forgot')} />;

  if (!sentAt) {
    return (
      <Page width="narrow">
        {header}
        <Intro picture="key" text={t('account.pin.forgotText', { email })} />
        <FieldError text={errors.form} />
        <Button size="large" label={t('auth.sendCode')} busy={busy} onPress={start} />
      </Page>
    );
  }

  function clearCode() {
    clearErrors();
    form.resetField('code');
  }

  return (
    <Page
      width="narrow"
      footer={<Button size="large" label={t('account.pin.save')} busy={busy} onPress={submit} />}
    >
      {header}
      <Intro compact picture="envelope" text={t('auth.codeSent', { email })} />
      <Card>
        <FormTextField
          {...MAILED_CODE_FIELD}
          control={form.control}
          name="code"
          label={t('auth.code')}
          hint={t('auth.codeHint')}
          autoFocus
          error={errors.code}
          onChangeText={clearErrors}
          onSubmitEditing={submit}
        />
        <NewPinFields form={form} label={t('account.pin.new')} onSubmit={submit} />
        <FieldError text={errors.form} />
      </Card>
      <ResendButton sentAt={sentAt} resend={mailCode} onSent={clearCode} />
    </Page>
  );
}
