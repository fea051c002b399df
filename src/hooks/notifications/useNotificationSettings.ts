import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstantEdit } from '@/hooks/settings/useInstantEdit';
import { useClient } from '@/hooks/useClient';
import { askPermission, useDeviceNotifications } from '@/stores/deviceNotifications';
import type { Time } from '@domain/days';
import type { NotificationPrefs } from '@domain/model/family';

import { withNotifier } from './withNotifier';

const AFTER_SCHOOL = '17:00';

export const wantsAny = ({ onReport, onRequest, dailyReminder }: NotificationPrefs) =>
  onReport || onRequest || dailyReminder !== null;

export function useNotificationSettings() {
  const { t } = useTranslation();
  const client = useClient();
  const { permission, reminderFailed } = useDeviceNotifications();
  const [prefs, edit] = useInstantEdit('prefs', client.server.editPrefs);
  const [lastTime, setLastTime] = useState(AFTER_SCHOOL);

  async function allow() {
    const answer = await askPermission(t('notifications.reminder.toggle'));
    // After a no, the notifier's own request would put the same question again.
    if (answer === 'granted') await withNotifier(client, (notifier) => notifier.requestPermission());
  }

  function toggle(on: boolean, fields: Partial<NotificationPrefs>) {
    void edit(fields);
    // Browsers prompt only during the tap itself, so this does not wait for the server.
    if (on) void allow();
  }

  function setReminder(on: boolean) {
    setLastTime(prefs.dailyReminder ?? lastTime);
    toggle(on, { dailyReminder: on ? lastTime : null });
  }

  return {
    prefs,
    hasPush: client.pushNotifier !== undefined,
    /** Undefined while nothing that is on needs it. */
    permission: wantsAny(prefs) ? permission : undefined,
    reminderFailed: reminderFailed && permission === 'granted',
    allow,
    setOnReport: (onReport: boolean) => toggle(onReport, { onReport }),
    setOnRequest: (onRequest: boolean) => toggle(onRequest, { onRequest }),
    setByEmail: (byEmail: boolean) => void edit({ byEmail }),
    setReminder,
    setReminderTime: (dailyReminder: Time) => void edit({ dailyReminder }),
  };
}
