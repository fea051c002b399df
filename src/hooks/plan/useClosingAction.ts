import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import type { Outcome } from '@/stores/server';
import { showToast, type Toast } from '@/stores/toasts';

import { useAction } from '../useAction';

/** Goes back, unless the parent has already left while the server was answering. */
export function useLeave() {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/parent');
  };
}

/** An action that closes its editor once the server has agreed. */
export function useClosingAction() {
  const { run, busy } = useAction();
  const leave = useLeave();
  const [done, setDone] = useState(false);

  async function closeAfter(work: Promise<Outcome>, toast: Pick<Toast, 'text' | 'action'>) {
    if (!(await run(work)).ok) return;
    setDone(true);
    showToast({ ...toast, tone: 'success' });
    leave();
  }

  return { closeAfter, busy: busy || done, done };
}
