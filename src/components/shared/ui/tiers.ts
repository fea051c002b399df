import { Platform } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { radius, target, type Ink } from '@/theme';

export type Tier = 'primary' | 'secondary' | 'outline' | 'ghost' | 'danger';
export type ButtonSize = keyof typeof target;

const INKS: Record<Tier, Ink> = {
  primary: 'onAccent',
  secondary: 'accent',
  outline: 'text',
  ghost: 'accent',
  danger: 'danger',
};

/** The surface and ink that Button and IconButton share. */
export function useTier(tier: Tier, size: ButtonSize, disabled = false) {
  const styles = useStyles();
  const ink: Ink = disabled ? 'muted' : INKS[tier];
  return {
    ink,
    surface: [styles.base, styles[size], disabled && tier !== 'ghost' ? styles.disabled : styles[tier]],
  };
}

// A style rather than a gradient view, since a long list has a button on every row.
const GRADIENT = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

const useStyles = makeStyles(({ colors, shadows }) => ({
  base: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  regular: { minHeight: target.regular, minWidth: target.regular },
  large: { minHeight: target.large, minWidth: target.large },
  primary: {
    backgroundColor: colors.accent,
    [GRADIENT]: `linear-gradient(${colors.accentSheen}, ${colors.accent})`,
    boxShadow: shadows.button,
  },
  secondary: { backgroundColor: colors.accentTint, borderWidth: 1, borderColor: colors.accentWash },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  ghost: { backgroundColor: 'transparent' },
  danger: { backgroundColor: colors.dangerTint },
  disabled: { backgroundColor: colors.neutralTint },
}));
