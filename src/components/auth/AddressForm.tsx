import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { Text } from '@/components/shared/ui/Text';
import { TextField } from '@/components/shared/ui/TextField';
import { useCodeRequest } from '@/hooks/auth/useCodeRequest';
import { useClientState } from '@/hooks/useClient';
import { useFormAction } from '@/hooks/useFormAction';
import { stillWorks, useAwaitedCodes } from '@/stores/awaitedCodes';
import { cleanAddress, isAddress } from '@domain/input/typing';

import { ADDRESS_FIELD } from './fieldKinds';

/** It is in the web's first download, which has no room for the form and schema libraries. */
export function AddressForm({ toRedeem }: { toRedeem: boolean }) {
  const { t } = useTranslation();
  const attempt = useAwaitedCodes((awaited) => awaited.signIn);
  const codeStillWorks = useClientState(({ now }) => stillWorks(attempt, now));
  const [typed, setTyped] = useState(attempt?.email ?? '');
  const [submitted, setSubmitted] = useState(false);
  const input = useRef<TextInput>(null);
  const email = cleanAddress(typed);
  const { run, busy, errors, clearErrors } = useFormAction();
  const requestCode = useCodeRequest();

  const toCode = () => router.push('/code');

  function submit() {
    setSubmitted(true);
    if (isAddress(email)) void run(() => requestCode({ email, toRedeem }), toCode);
    else input.current?.focus();
  }

  function change(text: string) {
    setTyped(text);
    clearErrors();
  }

  function resume() {
    useAwaitedCodes.setState({ signIn: attempt && { ...attempt, toRedeem } });
    toCode();
  }

  return (
    <Card>
      <TextField
        {...ADDRESS_FIELD}
        ref={input}
        value={typed}
        label={t('auth.email')}
        placeholder={t('auth.emailExample')}
        autoComplete="email"
        enterKeyHint="send"
        error={submitted && !isAddress(email) ? t('problems.email') : errors.form}
        onChangeText={change}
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
