import { useRef, useState } from 'react';

import { haptics } from '@/services/haptics';
import type { Failure, Outcome } from '@/stores/server';

import { useFailureText } from './useFailure';

/**
 * For a form that words the server's refusal in place: beside the field that `fieldOf` names for the
 * reason, and otherwise as `errors.form`.
 */
export function useFormAction<const Field extends string = never>(
  fieldOf: Partial<Record<Failure['reason'], Field>> = {},
) {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  const running = useRef(false);
  const textOf = useFailureText();

  async function run<Result>(work: () => Promise<Outcome<Result>>, onDone?: (result: Result) => void) {
    // A busy button ignores presses, but the keyboard's Enter does not.
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    const outcome = await work();
    running.current = false;
    setBusy(false);
    if (outcome.ok) return onDone?.(outcome.result);
    haptics.refuse();
    setFailure(outcome.refused);
  }

  const errors: Partial<Record<Field | 'form', string>> = {};
  if (failure) errors[fieldOf[failure.reason] ?? 'form'] = textOf(failure);

  return { run, busy, errors, clearErrors: () => setFailure(undefined) };
}
