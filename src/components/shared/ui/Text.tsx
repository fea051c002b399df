import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import type { Ink } from '@/theme';
import { fonts, typography, type TextVariant } from '@/typography';

type Props = TextProps & { variant?: TextVariant; color?: Ink; bold?: boolean; center?: boolean };

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = { hero: 1, title: 1, heading: 2, section: 2 };
const QUIET: TextVariant[] = ['detail', 'caption', 'eyebrow'];

export function Text({ variant = 'body', color, bold, center, style, ...rest }: Props) {
  const inks = useInks();
  const level = HEADING_LEVELS[variant];
  const ink = color ?? (QUIET.includes(variant) ? 'muted' : 'text');
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={typography[variant].fontSize > 20 ? 1.5 : 2}
      style={[styles.text, variants[variant], inks[ink], bold && styles.bold, center && styles.center, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  // In a row, a browser lets one long word overflow unless the text may be narrower than it.
  text: { minWidth: 0 },
  bold: { fontFamily: fonts.bold },
  center: { textAlign: 'center', maxWidth: '100%' },
});

const useInks = makeStyles(({ colors }) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  success: { color: colors.success },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
}));
