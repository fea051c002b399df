import { useEffect } from 'react';

import { useClient, useClientState } from '@/hooks/useClient';
import type { Client } from '@/stores/client';
import { useDeviceNotifications } from '@/stores/deviceNotifications';
import { selectCopy } from '@/stores/selectors';
import { LIMITS } from '@domain/limits';

import { wantsAny } from './useNotificationSettings';
import { withNotifier } from './withNotifier';

async function register(client: Client) {
  const token = await withNotifier(client, (notifier) => notifier.registerDevice());
  const kept = client.store.getState().copy.prefs?.deviceTokens;
  if (!token || !kept || kept.includes(token)) return;
  await client.server.editPrefs({ deviceTokens: [...kept, token].slice(-LIMITS.devices) });
}

/** Keeps this device's token in the prefs, which only parent mode may write. */
export function useDeviceToken() {
  const client = useClient();
  const isAllowed = useDeviceNotifications(({ permission }) => permission === 'granted');
  const isDue = useClientState(
    (state) => state.parentMode === 'unlocked' && !state.offline && wantsAny(selectCopy(state).prefs),
  );

  useEffect(() => {
    if (isAllowed && isDue) void register(client);
  }, [client, isAllowed, isDue]);
}
