import type { PushNotifier } from '@/services/pushNotifier';
import type { Client } from '@/stores/client';

/** Push is an extra: with no notifier, or one that fails, the result is undefined and all else goes on. */
export async function withNotifier<Result>(
  { pushNotifier }: Client,
  work: (notifier: PushNotifier) => Promise<Result>,
) {
  try {
    return pushNotifier && (await work(pushNotifier));
  } catch {
    return undefined;
  }
}
