import { router, useSegments } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useClient } from '@/hooks/useClient';
import type { PushEvent } from '@/services/pushNotifier';
import { selectCopy } from '@/stores/selectors';
import { showToast } from '@/stores/toasts';
import type { WaitingItem } from '@domain/arrivals';

import { useArrivals } from './useArrivals';
import { withNotifier } from './withNotifier';

const TOGGLES = { report: 'onReport', request: 'onRequest' } as const;

/** Announces new reports and requests, in the app and through the notifier. */
export function useAlerts() {
  const { t } = useTranslation();
  const client = useClient();
  const segments: string[] = useSegments();

  function announce(event: PushEvent, items: WaitingItem[]) {
    const state = client.store.getState();
    const { prefs, device, children, family } = selectCopy(state);
    if (!prefs[TOGGLES[event]]) return;

    const texts = items.flatMap(({ childId, title }) => {
      const name = children.find(({ id }) => id === childId)?.name;
      return name ? t(`notifications.alert.${event}`, { name, title }) : [];
    });
    for (const text of texts) void withNotifier(client, (notifier) => notifier.send(family.id, event, text));

    const isParentHere = state.parentMode === 'unlocked' || device.role === 'parent';
    // Approvals shows the thing itself, and an alert would push its Undo aside.
    if (!texts[0] || !isParentHere || segments.includes('child') || segments.includes('approvals')) return;
    showToast({
      tone: 'accent',
      text: texts.length > 1 ? t('notifications.alert.several', { count: texts.length }) : texts[0],
      action: {
        label: t('notifications.alert.view'),
        onPress: () => router.navigate('/parent/approvals'),
        whileLocked: device.role === 'parent',
      },
    });
  }

  useArrivals('reports', (items) => announce('report', items));
  useArrivals('pendingRequests', (items) => announce('request', items));
}
