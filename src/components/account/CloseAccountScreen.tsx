import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CAPITALS_FIELD } from '@/components/auth/fieldKinds';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { Text } from '@/components/shared/ui/Text';
import { useClient, useClientState } from '@/hooks/useClient';
import { useFormAction } from '@/hooks/useFormAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/stores/toasts';
import { closingFields } from '@domain/input/accountForms';

import { Facts } from './Facts';
import { FounderOnly } from './FounderOnly';

/** Serves a founder in parent mode, and also someone signed in who has no family. */
export function CloseAccountScreen() {
  const { t } = useTranslation();
  const { session } = useClient();
  const isInvited = useClientState(({ copy }) => Boolean(copy.family) && !copy.device?.founder);
  const { control, handleSubmit } = useSchemaForm(closingFields, { confirmation: '' });
  const { run, busy, errors } = useFormAction();
  const header = <ScreenHeader title={t('account.close.title')} />;

  if (isInvited) {
    return (
      <Page width="narrow">
        {header}
        <FounderOnly
          text={t('account.close.founderOnly')}
          action={{ label: t('account.close.toParents'), onPress: () => router.replace('/parent/parents') }}
        />
      </Page>
    );
  }

  const sayDone = () => showToast({ text: t('account.close.done'), tone: 'success' });
  const submit = () =>
    void handleSubmit(({ confirmation }) => run(() => session.closeAccount(confirmation), sayDone))();

  return (
    <Page
      width="narrow"
      footer={
        <Button size="large" tier="danger" label={t('account.close.submit')} busy={busy} onPress={submit} />
      }
    >
      {header}
      <WhatGoes />
      <Card>
        <FormTextField
          {...CAPITALS_FIELD}
          control={control}
          name="confirmation"
          label={t('account.close.confirm')}
          error={errors.form}
          onSubmitEditing={submit}
        />
      </Card>
    </Page>
  );
}

function WhatGoes() {
  const { t } = useTranslation();
  const family = useClientState((state) => state.copy.family?.name);
  const email = useClientState((state) => state.copy.device?.email);
  return (
    <Card>
      <Text variant="section">{t('account.close.forGood')}</Text>
      <Facts color="danger" facts={[['mail-outline', t('account.close.signIn', { email })]]} />
      {family ? (
        <>
          <Facts
            color="danger"
            facts={[
              ['trash-outline', t('account.close.family', { family })],
              ['log-out-outline', t('account.close.devices')],
            ]}
          />
          <Button
            tier="outline"
            icon="download-outline"
            label={t('account.close.exportFirst')}
            onPress={() => router.push('/parent/exports')}
          />
        </>
      ) : null}
    </Card>
  );
}
