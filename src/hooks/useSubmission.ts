import { useRef } from 'react';

import { haptics } from '@/services/haptics';
import type { Outcome } from '@/stores/server';
import { showToast } from '@/stores/toasts';

import { useClient } from './useClient';
import { useFormAction } from './useFormAction';

interface Submission {
  /**
   * A retry with the same terms keeps its id, so a lost reply never makes two. Other terms get another,
   * or the server would take them for a repeat and do nothing.
   */
  terms: unknown[];
  send: (id: string) => Promise<Outcome>;
  /** The toast for when it has gone through. */
  news: string;
  onDone?: () => void;
}

/** For a form that makes something new each time it is sent. */
export function useSubmission() {
  const { newId } = useClient();
  const { run, busy, errors, clearErrors } = useFormAction();
  const unanswered = useRef(new Map<string, string>());

  function submit({ terms, send, news, onDone }: Submission) {
    const key = JSON.stringify(terms);
    const id = unanswered.current.get(key) ?? newId();
    unanswered.current.set(key, id);
    return run(
      () => send(id),
      () => {
        unanswered.current.delete(key);
        haptics.done();
        showToast({ tone: 'success', text: news });
        onDone?.();
      },
    );
  }

  return { submit, busy, error: errors.form, clearError: clearErrors };
}
