export interface DigitKeys {
  enabled: boolean;
  onDigit: (digit: string) => void;
  onErase: () => void;
}

/** Phones report a physical keyboard only to a text field. There the pad's own keys do the typing. */
export function useDigitKeys(_keys: DigitKeys) {}
