import type { ViewStyle } from 'react-native';
import { radius, space, type Theme } from '@/theme';

export const cardSurface = ({ colors, shadows }: Theme) =>
  ({
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  }) satisfies ViewStyle;

export const fieldSurface = ({ colors }: Theme) =>
  ({
    minHeight: 52,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
  }) satisfies ViewStyle;
