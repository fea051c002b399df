import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@domain/looks';

export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  scheme: 'light' | 'dark' | 'system';
}

/** This device's own choices. They outlast a sign-out; change them with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, scheme: 'system' }), {
    name: 'tidyfinch.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
