/** The family's palettes. The first is the default. */
export const PALETTES = ['meadow', 'harbour', 'blossom', 'honey', 'heather'] as const;
export type PaletteId = (typeof PALETTES)[number];

/** A child stores the `value`; the `id` only names the colour aloud. */
export const CHILD_COLORS = [
  { id: 'coral', value: '#E4572E' },
  { id: 'blue', value: '#1F66B0' },
  { id: 'purple', value: '#7A52B3' },
  { id: 'green', value: '#2F9152' },
  { id: 'pink', value: '#DB4C8C' },
  { id: 'teal', value: '#12918C' },
  { id: 'orange', value: '#E8831A' },
  { id: 'indigo', value: '#4F56CC' },
  { id: 'red', value: '#CC2F45' },
  { id: 'sky', value: '#2A9FD6' },
  { id: 'lime', value: '#7BA428' },
  { id: 'brown', value: '#8C5E42' },
] as const;

export const LANGUAGES = ['en', 'fr', 'es', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];
