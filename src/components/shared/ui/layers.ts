import { createContext, useEffect, useId } from 'react';
import { create } from 'zustand';

type Layers = {
  /** The open sheets, topmost last. */
  sheets: string[];
  /** How much of the bottom edge the tab bar and a pinned footer take on the screen in front. */
  bottomClearance: number;
  /** Whether a phone's keyboard is up. */
  keyboard: boolean;
  /** The confetti in the air, if any. */
  burst: string | null;
};

/** What floats above the screens. */
export const useLayers = create<Layers>(() => ({
  sheets: [],
  bottomClearance: 0,
  keyboard: false,
  burst: null,
}));

export const InSheetContext = createContext(false);

/** Counts the caller as an open sheet while it is shown, and says whether it is the topmost. */
export function useSheetLayer(shown = true) {
  const id = useId();
  useEffect(() => {
    if (!shown) return;
    useLayers.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
    return () => useLayers.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== id) }));
  }, [id, shown]);
  return useLayers(({ sheets }) => sheets.at(-1) === id);
}

export const useSheetOpen = () => useLayers(({ sheets }) => sheets.length > 0);
