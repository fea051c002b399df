import type { StoreApi } from 'zustand/vanilla';

import type { Backend } from '@/services/backend';
import type { Platform } from '@/services/platform';
import type { FamilyCopy } from '@/services/savedCopy';
import type { QueuedAction } from '@/services/savedQueue';
import type { Instant } from '@domain/days';

export interface Identity {
  uid: string;
  deviceId: string;
}

export interface ClientState {
  /** `starting` until storage has been read; `signedIn` at once if it held a copy, before Firebase confirms. */
  session: 'starting' | 'unknown' | 'signedOut' | 'signedIn';
  /** Set once Firebase has confirmed the sign-in. Listeners run only then. */
  identity: Identity | null;
  /** Why the device is signed out, when nobody here asked for that. */
  signedOutBecause: 'ended' | 'lost' | null;
  copy: Partial<FamilyCopy> & Pick<FamilyCopy, 'clockOffset'>;

  offline: boolean;
  inFront: boolean;
  /** The server's time, refreshed each minute. */
  now: Instant;

  queue: QueuedAction[];
  /** Ids of queued actions that storage would not take: they live only until the app closes. */
  unsavedActions: string[];
  queueUnreadable: boolean;

  /** `lapsed` covers the parent's screens with the PIN pad and keeps what is under it. */
  parentMode: 'locked' | 'unlocked' | 'lapsed';
  offlinePinLockedUntil: Instant;
  /** Waiting items that this device has decided, with the revision it decided. */
  decided: Record<string, number>;
}

export const initialState = (now: Instant): ClientState => ({
  session: 'starting',
  identity: null,
  signedOutBecause: null,
  copy: { clockOffset: 0 },
  offline: false,
  inFront: true,
  now,
  queue: [],
  unsavedActions: [],
  queueUnreadable: false,
  parentMode: 'locked',
  offlinePinLockedUntil: 0,
  decided: {},
});

/** What every part of the client is built on. */
export interface Core {
  store: StoreApi<ClientState>;
  platform: Platform;
  backend: () => Promise<Backend>;
  /** The device's clock, corrected by its last known difference from the server's. */
  serverNow: () => Instant;
  /** Calls back whenever the selected value changes. */
  watch: <Value>(
    select: (state: ClientState) => Value,
    listener: (value: Value, before: Value) => void,
  ) => () => void;
}
