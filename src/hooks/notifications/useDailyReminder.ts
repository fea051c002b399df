import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useClientState } from '@/hooks/useClient';
import { checkPermission, keepReminder, useDeviceNotifications } from '@/stores/deviceNotifications';
import { selectCopy } from '@/stores/selectors';

/** Keeps this device's one alarm at the family's time, in the language on screen. */
export function useDailyReminder() {
  const { t } = useTranslation();
  const time = useClientState((state) => selectCopy(state).prefs.dailyReminder);
  const inFront = useClientState((state) => state.inFront);
  const permission = useDeviceNotifications((state) => state.permission);

  useEffect(() => {
    if (inFront) void checkPermission();
  }, [inFront]);

  // iOS may refuse an alarm that it could not show, so a change of permission sets it again.
  useEffect(() => {
    if (!time) return void keepReminder(null);
    void keepReminder({
      hour: Number(time.slice(0, 2)),
      minute: Number(time.slice(3)),
      title: t('notifications.reminder.title'),
      body: t('notifications.reminder.body'),
      channelName: t('notifications.reminder.toggle'),
    });
  }, [time, t, permission]);
}
