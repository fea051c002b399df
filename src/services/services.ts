import type { Backend } from './backend';
import type { PushNotifier } from './pushNotifier';

/** What an entry point hands to the app. */
export interface Services {
  /** Called after the first screen is drawn, so that Firebase never delays it. */
  loadBackend: () => Promise<Backend>;
  pushNotifier?: PushNotifier;
}
