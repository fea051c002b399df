import { useCallback, useSyncExternalStore } from 'react';

import type { Instant } from '@domain/days';

import { useClient } from './useClient';

/** Several looks a second, so that a late timer never skips a figure. */
const LOOK_EVERY = 250;

/** Counts down to 0 by the server's clock. No timer runs once the moment has passed. */
export function useSecondsUntil(moment: Instant) {
  const { serverNow } = useClient();

  const subscribe = useCallback(
    (notify: () => void) => {
      const timer = setInterval(() => {
        if (serverNow() >= moment) clearInterval(timer);
        notify();
      }, LOOK_EVERY);
      return () => clearInterval(timer);
    },
    [moment, serverNow],
  );

  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((moment - serverNow()) / 1000)));
}
