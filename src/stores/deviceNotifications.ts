import { create } from 'zustand';

import { systemNotifications, type Permission, type Reminder } from '@/services/notifications';

import { inTurn } from './inTurn';

/** What this device's system allows, and whether it took the reminder. */
export const useDeviceNotifications = create<{ permission?: Permission; reminderFailed: boolean }>(() => ({
  reminderFailed: false,
}));

export async function checkPermission() {
  const permission = await systemNotifications.readPermission().catch(() => undefined);
  useDeviceNotifications.setState({ permission });
  return permission;
}

export const askPermission = (channelName: string) =>
  systemNotifications.askPermission(channelName).then(checkPermission, checkPermission);

// A slow change of time must not land after the sign-out that followed it.
const next = inTurn();

export const keepReminder = (reminder: Reminder | null) =>
  next(() =>
    reminder ? systemNotifications.setReminder(reminder) : systemNotifications.clearReminder(),
  ).then(
    () => useDeviceNotifications.setState({ reminderFailed: false }),
    () => useDeviceNotifications.setState({ reminderFailed: true }),
  );
