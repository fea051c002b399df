import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

// A device that cannot buzz must not fail the action that asked for it.
const feel = (buzz: Promise<void>) => void buzz.catch(() => undefined);

export const haptics = {
  /** A choice changed, or a key of the PIN pad was pressed. */
  choose: () => feel(selectionAsync()),
  /** A child tapped Done or Apply. */
  done: () => feel(impactAsync(ImpactFeedbackStyle.Medium)),
  /** An approval, praise or a granted reward. */
  celebrate: () => feel(notificationAsync(NotificationFeedbackType.Success)),
  /** A wrong PIN or a refused action. */
  refuse: () => feel(notificationAsync(NotificationFeedbackType.Error)),
};
