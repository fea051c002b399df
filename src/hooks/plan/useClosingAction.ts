import { useState } from 'react';

import type { Outcome } from '@/stores/server';
import { showToast, type Toast } from '@/stores/toasts';

import { useAction } from '../useAction';
import { useLeave } from './useLeave';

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
