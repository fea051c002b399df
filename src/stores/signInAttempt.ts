import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Instant } from '@domain/days';

export interface SignInAttempt {
  email: string;
  attemptId: string;
  sentAt: Instant;
  /** The parent came by "Use transfer code". */
  toRedeem: boolean;
}

interface Kept {
  attempt: SignInAttempt | null;
  restored: boolean;
}

/** The code being waited for. It is saved, because fetching the mail may reload or close the app. */
export const useSignInAttempt = create<Kept>()(
  persist((): Kept => ({ attempt: null, restored: false }), {
    name: 'tidyfinch.signInAttempt',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ attempt }) => ({ attempt }),
    onRehydrateStorage: () => (): void => void useSignInAttempt.setState({ restored: true }),
  }),
);
