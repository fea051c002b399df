import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export type Permission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface Reminder {
  hour: number;
  minute: number;
  title: string;
  body: string;
  /** What Android's settings call it. */
  channelName: string;
}

export interface SystemNotifications {
  readPermission(): Promise<Permission>;
  askPermission(channelName: string): Promise<void>;
  /** Takes the place of the one before. */
  setReminder(reminder: Reminder): Promise<void>;
  clearReminder(): Promise<void>;
}

const REMINDER = 'daily-reminder';

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function nameChannel(name: string) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const systemNotifications: SystemNotifications = {
  async readPermission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android says "denied" even before it has asked.
    return status === 'denied' && !granted && canAskAgain ? 'undetermined' : status;
  },

  async askPermission(channelName) {
    // Android shows no prompt for an app without a channel.
    await nameChannel(channelName);
    await Notifications.requestPermissionsAsync();
  },

  async setReminder({ hour, minute, title, body, channelName }) {
    await nameChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: REMINDER },
    });
  },

  clearReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER),
};
