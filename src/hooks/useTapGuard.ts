import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

const DOUBLE_TAP_MS = 500;

/**
 * After `rest()`, a view with `guardStyle` takes no touch for a moment, so that the second half of a double
 * tap cannot land on whatever the first half put there.
 */
export function useTapGuard() {
  const [resting, setResting] = useState(false);

  useEffect(() => {
    if (!resting) return;
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [resting]);

  return { resting, rest: () => setResting(true), guardStyle: resting ? styles.deaf : undefined };
}

const styles = StyleSheet.create({ deaf: { pointerEvents: 'none' } });
