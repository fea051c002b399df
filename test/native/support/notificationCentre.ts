import { Platform } from 'react-native';

/** What a phone's system holds. The functions below stand in for expo-notifications on top of it. */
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

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DAILY: 'daily' };

export const setNotificationHandler = (handler) => void (centre.handler = handler);
export const setNotificationChannelAsync = async (id, channel) => void centre.channels.set(id, channel);
export const cancelScheduledNotificationAsync = async (id) => void centre.alarms.delete(id);
export const getPermissionsAsync = async () => ({
  status: centre.permission,
  granted: centre.permission === 'granted',
});

export function requestPermissionsAsync() {
  const canPrompt = Platform.OS === 'ios' || centre.channels.size > 0;
  if (canPrompt && centre.permission === 'undetermined') centre.permission = centre.answer;
  return getPermissionsAsync();
}

/** Both systems keep one alarm for each identifier. */
export async function scheduleNotificationAsync({
  identifier = `made-${centre.alarms.size}`,
  content,
  trigger,
}) {
  if (trigger) centre.alarms.set(identifier, { content, trigger });
  else if ((await centre.handler?.handleNotification())?.shouldShowBanner) centre.shown.push(content.title);
  return identifier;
}
