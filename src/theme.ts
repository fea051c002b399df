import type { PaletteId } from '@domain/looks';
import { weakMapMemoize } from 'reselect';
import tinycolor from 'tinycolor2';

export type Scheme = 'light' | 'dark';
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const space = { xs: 6, sm: 10, md: 14, lg: 18, xl: 24, xxl: 32 } as const;
export const radius = { sm: 12, md: 16, lg: 22, xl: 28, pill: 999 } as const;
/** The smallest side of anything tappable; `large` is for a child's main buttons. */
export const target = { regular: 44, large: 56 } as const;
export const maxWidth = { narrow: 560, wide: 1000, full: Infinity } as const;

const TEXT_CONTRAST = 4.5;
const SHAPE_CONTRAST = 3;

type Seed = Record<'page' | 'card' | 'line' | 'text' | 'accent', string>;

const SEEDS: Record<PaletteId, Record<Scheme, Seed>> = {
  meadow: {
    light: { page: '#F2F5F1', card: '#FAFDF9', line: '#DDE5DE', text: '#17221D', accent: '#44705F' },
    dark: { page: '#0D1210', card: '#151D19', line: '#25332B', text: '#EDF4EF', accent: '#7DBBA3' },
  },
  harbour: {
    light: { page: '#F0F4F8', card: '#FAFCFF', line: '#DAE3EC', text: '#16202B', accent: '#33648F' },
    dark: { page: '#0C1117', card: '#141C25', line: '#24313F', text: '#ECF2F8', accent: '#85B6E2' },
  },
  blossom: {
    light: { page: '#F9F2F2', card: '#FFFBFB', line: '#EDDDDF', text: '#2A1A1E', accent: '#A24560' },
    dark: { page: '#150E10', card: '#20161A', line: '#39272D', text: '#F8EEF0', accent: '#E89AB0' },
  },
  honey: {
    light: { page: '#F8F4EA', card: '#FFFDF7', line: '#E9E0CC', text: '#272013', accent: '#8A5E17' },
    dark: { page: '#13100A', card: '#1E1A11', line: '#362E1E', text: '#F7F2E6', accent: '#E0B565' },
  },
  heather: {
    light: { page: '#F4F2F9', card: '#FCFBFF', line: '#E2DEED', text: '#1F1A2C', accent: '#69539F' },
    dark: { page: '#100E17', card: '#1A1724', line: '#2E293F', text: '#F1EEF9', accent: '#B5A3E8' },
  },
};

const SIGNALS = {
  light: { success: '#27804F', warning: '#B07A12', danger: '#C23B32' },
  dark: { success: '#6FCB98', warning: '#EBBE5C', danger: '#F28B80' },
};

const mix = (from: string, to: string, percent: number) => tinycolor.mix(from, to, percent).toHexString();
const faded = (color: string, alpha: number) => tinycolor(color).setAlpha(alpha).toRgbString();

// A theme compares the same few colours hundreds of times, and tinycolor would parse them for each.
const brightnessOf = weakMapMemoize((color: string) => tinycolor(color).getLuminance() + 0.05, {
  maxSize: 500,
});
const contrastOf = (a: string, b: string) =>
  Math.max(brightnessOf(a), brightnessOf(b)) / Math.min(brightnessOf(a), brightnessOf(b));

/** The nearest shade of `color` that stands out from every ground. */
function legible(color: string, grounds: string[], scheme: Scheme, contrast = TEXT_CONTRAST) {
  const step = scheme === 'light' ? -1 : 1;
  let shade = color;
  for (let amount = 1; amount <= 100; amount++) {
    if (grounds.every((ground) => contrastOf(shade, ground) >= contrast)) break;
    shade = tinycolor(color)
      .lighten(step * amount)
      .toHexString();
  }
  return shade;
}

function buildTheme(palette: PaletteId, scheme: Scheme, childColor?: string) {
  const { page, card, line, text, accent: paletteAccent } = SEEDS[palette][scheme];
  const light = scheme === 'light';
  const signals = SIGNALS[scheme];
  const hue = childColor ?? paletteAccent;
  const surfaces = {
    page,
    pageEnd: mix(page, paletteAccent, 5),
    card,
    field: mix(card, paletteAccent, 7),
    accentWash: mix(card, hue, 20),
    accentTint: mix(card, hue, light ? 13 : 17),
    neutralTint: mix(card, text, 8),
    successTint: mix(card, signals.success, 13),
    warningTint: mix(card, signals.warning, 15),
    dangerTint: mix(card, signals.danger, 12),
  };
  const grounds = Object.values(surfaces);
  // In the dark a colour at the bare minimum looks muddy, so it is lifted further.
  const accent = legible(hue, grounds, scheme, light ? TEXT_CONTRAST : 5);
  const onAccent = light ? '#FFFFFF' : page;
  const glow = light ? accent : '#000000';

  return {
    palette,
    scheme,
    colors: {
      ...surfaces,
      line,
      /** The edge of an empty control, such as a text field or an unticked box. */
      outline: legible(mix(line, text, 25), [card, page], scheme, SHAPE_CONTRAST),
      text,
      muted: legible(mix(text, card, 32), grounds, scheme),
      accent,
      /** The top of a primary button's gradient. */
      accentSheen: legible(mix(accent, '#FFFFFF', 16), [onAccent], scheme),
      accentLine: mix(card, accent, 38),
      onAccent,
      success: legible(signals.success, grounds, scheme),
      warning: legible(signals.warning, grounds, scheme),
      danger: legible(signals.danger, grounds, scheme),
      scrim: light ? faded(text, 0.36) : faded('#000000', 0.64),
    },
    shadows: {
      card: `0 6px 16px ${faded(glow, light ? 0.09 : 0.3)}`,
      button: `0 4px 10px ${faded(glow, 0.26)}`,
      floating: `0 8px 24px ${faded(light ? text : glow, light ? 0.14 : 0.55)}`,
    },
  };
}

export type Theme = ReturnType<typeof buildTheme>;
/** The colours that text and icons may take. All but `onAccent` are legible on every surface. */
export type Ink = 'text' | 'muted' | 'accent' | 'onAccent' | 'success' | 'warning' | 'danger';

const themes = new Map<string, Theme>();

/** The same arguments give the same object, so styles can be cached by theme. */
export function themeFor(palette: PaletteId, scheme: Scheme, childColor?: string): Theme {
  const key = `${palette} ${scheme} ${childColor}`;
  const theme = themes.get(key) ?? buildTheme(palette, scheme, childColor);
  themes.set(key, theme);
  return theme;
}

export const inkOf = (tone: Tone): Ink => (tone === 'neutral' ? 'muted' : tone);
