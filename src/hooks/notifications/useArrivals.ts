import { useEffect, useEffectEvent } from 'react';

import { useClient, useClientState } from '@/hooks/useClient';
import { queries } from '@/stores/queries';
import { selectFamily } from '@/stores/selectors';
import { sourceOf } from '@/stores/server';
import { trackArrivals, type WaitingItem } from '@domain/arrivals';

const SOURCES = {
  reports: (familyId: string) => sourceOf(familyId, queries.reports()),
  pendingRequests: (familyId: string) => sourceOf(familyId, queries.pendingRequests()),
};

/** Tells of what joins a waiting list after launch. */
export function useArrivals(list: keyof typeof SOURCES, onArrival: (items: WaitingItem[]) => void) {
  const { store, server, serverNow } = useClient();
  const identity = useClientState((state) => state.identity);
  const familyId = useClientState((state) => selectFamily(state).id);
  const tell = useEffectEvent(onArrival);

  useEffect(() => {
    if (!identity) return;
    let pickNew: ReturnType<typeof trackArrivals> | undefined;
    // The saved copy may be days old. Only the server's first answer says what was already waiting.
    const stopAsking = server.listen<WaitingItem>(SOURCES[list](familyId), (waiting) => {
      pickNew ??= trackArrivals(waiting, serverNow());
    });
    const stopWatching = store.subscribe(
      (state) => state.copy[list],
      (waiting = []) => {
        const arrivals = pickNew?.(waiting) ?? [];
        if (arrivals.length > 0) tell(arrivals);
      },
    );
    return () => {
      stopAsking();
      stopWatching();
    };
  }, [store, server, serverNow, identity, familyId, list]);
}
