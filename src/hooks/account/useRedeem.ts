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
const useStage = create<'typing' | 'asked' | 'moved'>(() => 'typing');

export function useRedeem() {
  const { t } = useTranslation();
  const { session } = useClient();
  const { control, handleSubmit } = useSchemaForm(transferFields, { code: '' });
  const { run, errors, clearErrors } = useFormAction();
  const stage = useStage();
  const familyIsHere = useClientState(selectPhase) === 'ready';

  useEffect(() => {
    if (stage !== 'moved' || !familyIsHere) return;
    useStage.setState('typing');
    showToast({ text: t('account.redeem.done'), tone: 'success' });
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }, [stage, familyIsHere, t]);

  async function redeem(code: string) {
    useStage.setState('asked');
    const outcome = await session.redeemTransfer(code);
    useStage.setState(outcome.ok ? 'moved' : 'typing');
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
