import { useState, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';
import { useSheetOpen } from './layers';
import { useInFront } from './useInFront';

/**
 * Holds a list still while its screen is covered. In a browser its rows would then measure nothing, and it
 * would draw ever more of them. React's Activity will not do: FlashList takes that for being unmounted.
 */
export function ListRest({ children }: { children: ReactNode }) {
  const covered = !useInFront() && Platform.OS === 'web';
  const sheetOpen = useSheetOpen();
  const [wasResting, setWasResting] = useState(false);
  // A sheet that one of its rows opened has to step aside first.
  const resting = covered && (wasResting || !sheetOpen);
  if (resting !== wasResting) setWasResting(resting);
  return <Freeze freeze={resting}>{children}</Freeze>;
}
