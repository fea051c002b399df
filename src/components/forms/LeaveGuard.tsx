import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ConfirmSheet } from '@/components/shared/ui/ConfirmSheet';

/**
 * Asks before its screen is left with unsaved changes. A form that has saved may turn `when` off and
 * leave in the same breath: a departure that was held goes ahead as soon as nothing is left to lose.
 */
export function LeaveGuard({ when }: { when: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const [discarded, setDiscarded] = useState(false);
  const guarding = when && !discarded;

  usePreventRemove(guarding, ({ data }) => setHeld(data.action));

  useEffect(() => {
    if (held && !guarding) navigation.dispatch(held);
  }, [held, guarding, navigation]);

  useEffect(() => {
    if (Platform.OS !== 'web' || !guarding) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [guarding]);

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
