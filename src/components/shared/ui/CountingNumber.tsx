import { useEffect, useRef, useState, type ComponentProps } from 'react';
import { useFormat } from '@/i18n/useFormat';
import { useReducedMotion } from './useReducedMotion';
import { Text } from './Text';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { value: number };

const STEPS = 10;
const STEP_MS = 40;

/** Starts at its value, and counts its way to each new one. */
export function CountingNumber({ value, ...text }: Props) {
  const format = useFormat();
  const still = useReducedMotion();
  const [shown, setShown] = useState(value);
  const reached = useRef(value);

  useEffect(() => {
    const from = reached.current;
    if (from === value) return;
    let step = 0;
    const timer = setInterval(() => {
      step += 1;
      reached.current = Math.round(value - (value - from) * (1 - step / STEPS) ** 2);
      setShown(reached.current);
      if (step === STEPS) clearInterval(timer);
    }, STEP_MS);
    return () => clearInterval(timer);
  }, [value]);

  return <Text {...text}>{format.number(still ? value : shown)}</Text>;
}
