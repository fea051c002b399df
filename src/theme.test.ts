import { CHILD_COLORS, PALETTES } from '@domain/looks';
import fc from 'fast-check';
import tinycolor from 'tinycolor2';
import { describe, expect, test } from 'vitest';
import { themeFor } from './theme';

const INKS = ['text', 'muted', 'accent', 'success', 'warning', 'danger'];
const TINTS = ['accentTint', 'neutralTint', 'successTint', 'warningTint', 'dangerTint'];
const SURFACES = ['page', 'pageEnd', 'card', 'field', 'accentWash', ...TINTS];
const PAIRS = [
  ...INKS.flatMap((ink) => SURFACES.map((surface) => [ink, surface, 4.5])),
  ['onAccent', 'accent', 4.5],
  ['onAccent', 'accentSheen', 4.5],
  ['outline', 'card', 3],
];

const faintPairs = ({ colors }) =>
  PAIRS.filter(([ink, surface, least]) => tinycolor.readability(colors[ink], colors[surface]) < least);

describe.each(
  PALETTES.flatMap((palette) => [
    [palette, 'light'],
    [palette, 'dark'],
  ]),
)('%s, %s', (palette, scheme) => {
  test('every ink is legible on every surface, whichever child it is', () => {
    expect(faintPairs(themeFor(palette, scheme))).toEqual([]);
    for (const { id, value } of CHILD_COLORS)
      expect(faintPairs(themeFor(palette, scheme, value)), id).toEqual([]);
  });

  test('so is a colour that the picker does not offer', () => {
    const color = fc.integer({ min: 0, max: 0xffffff }).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
    fc.assert(
      fc.property(color, (value) => faintPairs(themeFor(palette, scheme, value)).length === 0),
      { seed: 1, numRuns: 25, examples: [['#FFFFFF'], ['#000000'], ['#FFFF00']] },
    );
  });
});

test('a theme is built once', () => {
  expect(themeFor('meadow', 'dark', '#E4572E')).toBe(themeFor('meadow', 'dark', '#E4572E'));
});
