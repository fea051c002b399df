import { useEffect, useEffectEvent } from 'react';

import { cleanNumber } from '@domain/input/typing';

import type { DigitKeys } from './useDigitKeys';

export function useDigitKeys({ enabled, onDigit, onErase }: DigitKeys) {
  const onKey = useEffectEvent(({ key, repeat, ctrlKey, metaKey, altKey }: KeyboardEvent) => {
    if (ctrlKey || metaKey || altKey) return;
    const digit = cleanNumber(key);
    if (key === 'Backspace') onErase();
    // A key held down would spend every try.
    else if (/^\d$/.test(digit) && !repeat) onDigit(digit);
  });

  useEffect(() => {
    if (!enabled) return;
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [enabled]);
}
