import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { Text } from '@/components/shared/ui/Text';
import { useCodeRequest } from '@/hooks/auth/useCodeRequest';
import { useClientState } from '@/hooks/useClient';
import { useFormAction } from '@/hooks/useFormAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { stillWorks, useAwaitedCodes } from '@/stores/awaitedCodes';
import { addressFields } from '@domain/input/accountForms';

import { ADDRESS_FIELD } from './fieldKinds';

export function AddressForm({ toRedeem }: { toRedeem: boolean }) {
  const { t } = useTranslation();
  const attempt = useAwaitedCodes((awaited) => awaited.signIn);
  const codeStillWorks = useClientState(({ now }) => stillWorks(attempt, now));
  const { control, handleSubmit } = useSchemaForm(addressFields, { email: attempt?.email ?? '' });
  const { run, busy, errors, clearErrors } = useFormAction();
  const requestCode = useCodeRequest();

  const toCode = () => router.push('/code');
  const submit = () =>
    void handleSubmit(({ email }) => run(() => requestCode({ email, toRedeem }), toCode))();

  function resume() {
    useAwaitedCodes.setState({ signIn: attempt && { ...attempt, toRedeem } });
    toCode();
  }

  return (
    <Card>
      <FormTextField
        {...ADDRESS_FIELD}
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailExample')}
        autoComplete="email"
        enterKeyHint="send"
        error={errors.form}
        onChangeText={clearErrors}
        onSubmitEditing={submit}
      />
      <Button size="large" label={t('auth.sendCode')} busy={busy} onPress={submit} />
      {codeStillWorks ? (
        <Button tier="secondary" icon="mail-outline" label={t('auth.haveCode')} onPress={resume} />
      ) : (
        <Text variant="detail" center>
          {t('auth.noPassword')}
        </Text>
      )}
    </Card>
  );
}
