import { useDeferredValue, type ReactNode } from 'react';

/** For what starts out of sight on a phone: the screen opens without waiting for it. */
export function BelowFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
