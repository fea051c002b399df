import { create } from 'zustand';

/** Where to go, instead of the usual first screen, once the sign-in or set-up under way has finished. */
export const useJourney = create<{ next: '/redeem' | '/parent/children/new?first=1' | null }>(() => ({
  next: null,
}));
