import { useState } from 'react';

import type { Outcome } from '@/stores/server';

import { useFailureToast } from './useFailure';

/** For a button that needs the server: `busy` while it runs, and a toast when it fails. */
export function useAction() {
  const [busy, setBusy] = useState(false);
  const toastFailure = useFailureToast();

  async function run<Result>(work: Promise<Outcome<Result>>) {
    setBusy(true);
    const outcome = await work;
    setBusy(false);
    if (!outcome.ok) toastFailure(outcome.refused);
    return outcome;
  }

  return { run, busy };
}
