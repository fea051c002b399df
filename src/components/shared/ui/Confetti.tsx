import { lazy, Suspense, useEffect, useId, type ComponentType } from 'react';
import { useLayers } from './layers';
import { useReducedMotion } from './useReducedMotion';

const Shower = lazy<ComponentType>(() =>
  import('./ConfettiShower').then(
    ({ ConfettiShower }) => ({ default: ConfettiShower }),
    // A browser that cannot fetch it goes without, rather than losing the screen.
    () => ({ default: () => null }),
  ),
);

/** Mount it anywhere for one burst over the whole screen, sheets included. A new `key` fires again. */
export function Confetti() {
  const id = useId();
  useEffect(() => {
    useLayers.setState({ burst: id });
    return () => useLayers.setState(({ burst }) => ({ burst: burst === id ? null : burst }));
  }, [id]);
  return null;
}

export function ConfettiHost() {
  const burst = useLayers((state) => state.burst);
  const still = useReducedMotion();
  return <Suspense>{burst && !still ? <Shower key={burst} /> : null}</Suspense>;
}
