import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Banner } from '@/components/shared/ui/Banner';
import type { Permission } from '@/services/notifications';

type Props = { permission: Permission | undefined; onAllow: () => void };

/** What keeps notifications from this device, and the way out. */
export function PermissionNotice({ permission, onAllow }: Props) {
  const { t } = useTranslation();
  if (!permission || permission === 'granted') return null;

  const text = t('notifications.permission.deniedText');
  const toSettings = {
    label: t('notifications.permission.openSettings'),
    onPress: () => Linking.openSettings(),
  };
  const advice = {
    undetermined: { text, action: { label: t('notifications.permission.allow'), onPress: onAllow } },
    // No page may link to a browser's own settings.
    denied:
      Platform.OS === 'web'
        ? { text: t('notifications.permission.deniedInBrowser') }
        : { text, action: toSettings },
    unavailable: { text },
  };
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title={t(`notifications.permission.${permission}`)}
      {...advice[permission]}
    />
  );
}
