import { useEffect } from 'react';

import type { ActivityWatcherProps } from './ActivityWatcher';

export function ActivityWatcher({ onActivity, children }: ActivityWatcherProps) {
  useEffect(() => {
    const listening = new AbortController();
    for (const event of ['pointerdown', 'keydown', 'wheel']) {
      document.addEventListener(event, onActivity, {
        capture: true,
        passive: true,
        signal: listening.signal,
      });
    }
    return () => listening.abort();
  }, [onActivity]);
  return children;
}
