import { useTranslation } from 'react-i18next';

import { useClient } from '@/hooks/useClient';
import { useFormAction } from '@/hooks/useFormAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { deviceName } from '@/services/deviceName';
import { useJourney } from '@/stores/journey';
import { useAwaitedCodes, type SignInAttempt } from '@/stores/awaitedCodes';
import { codeFields } from '@domain/input/accountForms';
import { LENGTHS } from '@domain/limits';

export function useCodeEntry({ email, attemptId, toRedeem }: SignInAttempt) {
  const { t } = useTranslation();
  const { session } = useClient();
  const { control, handleSubmit, reset } = useSchemaForm(codeFields, { code: '' });
  const { run, busy, errors, clearErrors } = useFormAction();

  function labelOfDevice() {
    const { device, browser } = deviceName();
    const label = device && browser ? t('auth.browserOnDevice', { browser, device }) : device || browser;
    return (label || t('auth.someBrowser')).slice(0, LENGTHS.deviceLabel);
  }

  async function verify(code: string) {
    // Set first: the gate moves on as soon as the device is signed in.
    useJourney.setState({ next: toRedeem ? '/redeem' : null });
    const outcome = await session.verifyCode({ email, attemptId, code, deviceLabel: labelOfDevice() });
    if (outcome.ok) useAwaitedCodes.setState({ signIn: null });
    else useJourney.setState({ next: null });
    return outcome;
  }

  const submit = () => void handleSubmit(({ code }) => run(() => verify(code)))();

  return {
    control,
    submit,
    busy,
    error: errors.form,
    onType(code: string) {
      clearErrors();
      if (codeFields.safeParse({ code }).success) submit();
    },
    startOver() {
      clearErrors();
      reset();
    },
  };
}
