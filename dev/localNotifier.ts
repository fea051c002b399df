import { requestPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import type { PushNotifier } from '@/services/pushNotifier';
import { installToken } from './localNotifierToken';

/** Stands in for a push vendor: each event shows as a notification on the device that saw it. */
export const localNotifier: PushNotifier = {
  requestPermission: async () => (await requestPermissionsAsync()).granted,
  registerDevice: installToken,
  async send(familyId, event, text) {
    await scheduleNotificationAsync({ content: { title: text, data: { familyId, event } }, trigger: null });
  },
};
