import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ConfirmSheet } from '@/components/shared/ui/ConfirmSheet';
import { useInFront } from '@/components/shared/ui/useInFront';

/**
 * Asks before its screen is left with unsaved changes. A form that has saved may turn `when` off and
 * leave in the same breath: a departure that was held goes ahead as soon as nothing is left to lose.
 */
export function LeaveGuard({ when }: { when: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inFront = useInFront();
  const [held, setHeld] = useState<{ leave: () => void } | null>(null);
  const [discarded, setDiscarded] = useState(false);
  const guarding = when && !discarded;

  // Under the PIN pad nobody would see the question, and the pad's own way out has to work.
  usePreventRemove(guarding && inFront, ({ data }) =>
    setHeld({ leave: () => navigation.dispatch(data.action) }),
  );

  useEffect(() => {
    if (!guarding) held?.leave();
  }, [held, guarding]);

  // The router asks no nested screen about a browser's Back, reload or close.
  useEffect(() => {
    if (Platform.OS !== 'web' || !guarding) return;
    const listening = new AbortController();
    const { signal } = listening;
    const holdBack = (event: NavigateEvent) => {
      if (event.navigationType !== 'traverse' || !event.cancelable || !inFront) return;
      event.preventDefault();
      setHeld({ leave: () => window.navigation.traverseTo(event.destination.key) });
    };
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    window.navigation?.addEventListener('navigate', holdBack, { signal });
    return () => listening.abort();
  }, [guarding, inFront]);

  return (
    <ConfirmSheet
      open={guarding && held !== null}
      onClose={() => setHeld(null)}
      title={t('plan.leave.title')}
      text={t('plan.leave.text')}
      confirmLabel={t('plan.leave.discard')}
      cancelLabel={t('plan.leave.stay')}
      onConfirm={() => setDiscarded(true)}
      danger
    />
  );
}
