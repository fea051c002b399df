// Keyboard and autofill for the kinds of field that several forms have. None limits the length: a pasted
// value may hold spaces, and the schema judges what is left.

export const ADDRESS_FIELD = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } as const;

export const MAILED_CODE_FIELD = { code: true, inputMode: 'numeric', autoComplete: 'one-time-code' } as const;

/** Marked as a one-time code so that no password manager keeps it, and then fills it in for a child. */
export const PIN_FIELD = { ...MAILED_CODE_FIELD, secureTextEntry: true } as const;

export const CAPITALS_FIELD = {
  code: true,
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;
