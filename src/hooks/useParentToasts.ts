import { useEffect } from 'react';

import { useToasts } from '@/stores/toasts';

import { useClient } from './useClient';

/** Takes a parent's button off the toast outside parent mode, also when the toast only comes after Lock. */
export function useParentToasts() {
  const { store } = useClient();
  useEffect(() => {
    function check() {
      const { toast } = useToasts.getState();
      if (!toast?.action || toast.action.whileLocked || store.getState().parentMode === 'unlocked') return;
      useToasts.setState({ toast: { ...toast, action: undefined } });
    }
    const stops = [useToasts.subscribe(check), store.subscribe((state) => state.parentMode, check)];
    return () => stops.forEach((stop) => stop());
  }, [store]);
}
