import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { PixelRatio, Platform, type TextStyle } from 'react-native';

export const FONT_FILES = { DMSans_400Regular, DMSans_500Medium, DMSans_700Bold, Fraunces_700Bold };

// Browsers paint in the second font until the first has arrived.
const family = (name: keyof typeof FONT_FILES, meanwhile = 'system-ui, sans-serif') =>
  Platform.OS === 'web' ? `${name}, ${meanwhile}` : name;

export const fonts = {
  regular: family('DMSans_400Regular'),
  medium: family('DMSans_500Medium'),
  bold: family('DMSans_700Bold'),
  display: family('Fraunces_700Bold', 'Georgia, serif'),
};

export const typography = {
  hero: { fontFamily: fonts.display, fontSize: 36, lineHeight: 44, letterSpacing: -0.6 },
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 35, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  figure: { fontFamily: fonts.display, fontSize: 34, lineHeight: 42 },
  name: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const longestWord = (text: string) => Math.max(...text.split(' ').map((word) => word.length));

/** Roughly the least room in which a row's title breaks no word and keeps to three lines. */
export const roomForTitle = (title: string) =>
  Math.max(84, longestWord(title) * 9, title.length * 3.2) * PixelRatio.getFontScale();
