import type { PushNotifier } from '@/services/pushNotifier';
import { installToken } from './localNotifierToken';

export const localNotifier: PushNotifier = {
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  registerDevice: installToken,
  async send(_familyId, _event, text) {
    if (Notification.permission === 'granted') new Notification(text, { icon: '/icon-192.png' });
  },
};
