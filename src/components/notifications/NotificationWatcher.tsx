import { useAlerts } from '@/hooks/notifications/useAlerts';
import { useDailyReminder } from '@/hooks/notifications/useDailyReminder';
import { useDeviceToken } from '@/hooks/notifications/useDeviceToken';

/** Acts on the family's notification prefs, whichever screen is in front. */
export function NotificationWatcher() {
  useAlerts();
  useDeviceToken();
  useDailyReminder();
  return null;
}
