export type PushEvent = 'report' | 'request';

/** Push has no vendor yet. An entry point may hand in an implementation; the app works without one. */
export interface PushNotifier {
  /** True when the system allows notifications. */
  requestPermission(): Promise<boolean>;
  /** The token under which this device is kept in the family's notification prefs. */
  registerDevice(): Promise<string>;
  send(familyId: string, event: PushEvent, text: string): Promise<void>;
}
