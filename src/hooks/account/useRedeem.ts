import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { useClient, useClientState } from '@/hooks/useClient';
import { useFormAction } from '@/hooks/useFormAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { selectPhase } from '@/stores/selectors';
import { showToast } from '@/stores/toasts';
import { transferFields } from '@domain/input/accountForms';

/** Outside the screen, which the gate takes down and puts up again while the family's data arrives. */
const useMove = create<{ deviceId?: string; stage: 'typing' | 'asked' | 'moved' }>(() => ({
  stage: 'typing',
}));

export function useRedeem() {
  const { t } = useTranslation();
  const { session } = useClient();
  const { control, handleSubmit } = useSchemaForm(transferFields, { code: '' });
  const { run, errors, clearErrors } = useFormAction();
  const deviceId = useClientState((state) => state.copy.device?.id);
  const stage = useMove((move) => (move.deviceId === deviceId ? move.stage : 'typing'));
  const familyIsHere = useClientState(selectPhase) === 'ready';

  useEffect(() => {
    if (stage !== 'moved' || !familyIsHere) return;
    useMove.setState({ stage: 'typing' });
    showToast({ text: t('account.redeem.done'), tone: 'success' });
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }, [stage, familyIsHere, t]);

  async function redeem(code: string) {
    useMove.setState({ deviceId, stage: 'asked' });
    const outcome = await session.redeemTransfer(code);
    useMove.setState({ stage: outcome.ok ? 'moved' : 'typing' });
    return outcome;
  }

  return {
    control,
    busy: stage !== 'typing',
    error: errors.form,
    clearErrors,
    submit: () => void handleSubmit(({ code }) => run(() => redeem(code)))(),
  };
}
