import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Instant } from '@domain/days';
import { MAILED_CODE } from '@domain/limits';

import type { Outcome } from './server';

interface Attempt {
  attemptId: string;
  sentAt: Instant;
}

export interface SignInAttempt extends Attempt {
  email: string;
  /** The parent came by "Use transfer code". */
  toRedeem: boolean;
}

interface AwaitedCodes {
  signIn: SignInAttempt | null;
  pinReset: (Attempt & { deviceId: string }) | null;
  restored: boolean;
}

/** The mailed codes this device has asked for. Saved, because fetching the mail may reload or close the app. */
export const useAwaitedCodes = create<AwaitedCodes>()(
  persist((): AwaitedCodes => ({ signIn: null, pinReset: null, restored: false }), {
    name: 'tidyfinch.awaitedCodes',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ signIn, pinReset }) => ({ signIn, pinReset }),
    onRehydrateStorage: () => (): void => void useAwaitedCodes.setState({ restored: true }),
  }),
);

export const stillWorks = (attempt: Attempt | null, now: Instant) =>
  attempt !== null && now < attempt.sentAt + MAILED_CODE.lasts;

/** When the code that was asked for left. "Too soon" means that one is on its way, perhaps after a lost reply. */
export function whenSent(outcome: Outcome, now: Instant): Outcome<Instant> {
  if (outcome.ok) return { ok: true, result: now };
  const { reason, until = now } = outcome.refused;
  return reason === 'resendTooSoon' ? { ok: true, result: until - MAILED_CODE.resendAfter } : outcome;
}
