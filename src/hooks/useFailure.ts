import { useTranslation } from 'react-i18next';

import { haptics } from '@/services/haptics';
import type { Failure } from '@/stores/server';
import { showToast } from '@/stores/toasts';

/** Words any refusal, or the lack of a connection. */
export function useFailureText() {
  const { t } = useTranslation();
  return ({ reason, limit, available, triesLeft }: Failure): string =>
    t(`refusals.${reason}`, { count: limit ?? available ?? triesLeft ?? 0 });
}

export function useFailureToast() {
  const textOf = useFailureText();
  return (failure: Failure) => {
    haptics.refuse();
    showToast({ text: textOf(failure), tone: 'warning' });
  };
}
