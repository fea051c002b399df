import { Platform } from 'react-native';

/** What a phone's system holds. */
export const centre = {
  permission: 'undetermined',
  /** What the user says to the prompt. */
  answer: 'granted',
  channels: new Map(),
  alarms: new Map(),
  shown: [],
  handler: undefined,
};

export const resetCentre = (changes = {}) =>
  Object.assign(centre, {
    permission: 'undetermined',
    answer: 'granted',
    channels: new Map(),
    alarms: new Map(),
    shown: [],
    ...changes,
  });

/** On Android the library answers "denied" whenever notifications are off, also before the prompt. */
const permission = () => ({
  status: Platform.OS === 'android' && centre.permission !== 'granted' ? 'denied' : centre.permission,
  granted: centre.permission === 'granted',
  canAskAgain: centre.permission !== 'denied',
});

/** Stands in for the library, some of whose Android modules jest-expo lacks. */
export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: (handler) => void (centre.handler = handler),
  setNotificationChannelAsync: async (id, channel) => void centre.channels.set(id, channel),
  cancelScheduledNotificationAsync: async (id) => void centre.alarms.delete(id),
  getPermissionsAsync: async () => permission(),

  async requestPermissionsAsync() {
    const canPrompt = Platform.OS === 'ios' || centre.channels.size > 0;
    if (canPrompt && centre.permission === 'undetermined') centre.permission = centre.answer;
    return permission();
  },

  /** Both systems keep one alarm for each identifier. */
  async scheduleNotificationAsync({ identifier = `made-${centre.alarms.size}`, content, trigger }) {
    if (trigger) centre.alarms.set(identifier, { content, trigger });
    else if ((await centre.handler?.handleNotification())?.shouldShowBanner) centre.shown.push(content.title);
    return identifier;
  },
};
