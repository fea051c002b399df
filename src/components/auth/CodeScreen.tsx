import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { Banner } from '@/components/shared/ui/Banner';
import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { Intro } from '@/components/shared/ui/Intro';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { LoadingScreen } from '@/components/shell/LoadingScreen';
import { useCodeEntry } from '@/hooks/auth/useCodeEntry';
import { useCodeRequest } from '@/hooks/auth/useCodeRequest';
import { useAwaitedCodes, type SignInAttempt } from '@/stores/awaitedCodes';

import { MAILED_CODE_FIELD } from './fieldKinds';
import { ResendButton } from './ResendButton';

const toWelcome = () => router.dismissTo('/welcome');

export function CodeScreen() {
  const { signIn: attempt, restored } = useAwaitedCodes();
  // An accepted code ends the attempt a moment before the gate moves on. The form stays until then.
  const [latest, setLatest] = useState(attempt);
  if (attempt && attempt !== latest) setLatest(attempt);

  if (latest) return <CodeForm attempt={latest} />;
  return restored ? <Redirect href="/welcome" /> : <LoadingScreen />;
}

function CodeForm({ attempt }: { attempt: SignInAttempt }) {
  const { t } = useTranslation();
  const { control, submit, busy, error, onType, startOver } = useCodeEntry(attempt);
  const requestCode = useCodeRequest();
  return (
    <Page width="narrow">
      <ScreenHeader title={t('auth.codeTitle')} onBack={toWelcome} />
      <Intro picture="envelope" text={t('auth.codeSent', { email: attempt.email })} />
      <Card>
        <FormTextField
          {...MAILED_CODE_FIELD}
          control={control}
          name="code"
          label={t('auth.code')}
          hint={t('auth.codeHint')}
          autoFocus
          error={error}
          onChangeText={onType}
          onSubmitEditing={submit}
        />
        <Button size="large" label={t('auth.signIn')} busy={busy} onPress={submit} />
      </Card>
      {attempt.toRedeem ? (
        <Banner tone="accent" icon="swap-horizontal" title={t('auth.transferNext')} />
      ) : null}
      <ResendButton sentAt={attempt.sentAt} resend={() => requestCode(attempt)} onSent={startOver} />
      <Button tier="ghost" label={t('auth.changeAddress')} onPress={toWelcome} />
    </Page>
  );
}
