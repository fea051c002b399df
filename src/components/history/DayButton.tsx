import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/shared/ui/Text';
import { makeStyles } from '@/hooks/useTheme';
import { useFormat } from '@/i18n/useFormat';
import { radius, target } from '@/theme';
import { dayOfMonth, type Day } from '@domain/days';

type Props = { day: Day; today: Day; busy: boolean; chosen: boolean; onChoose: (day: Day) => void };

/** A plain Pressable: a month of springing buttons would be slow to turn. */
export const DayButton = memo(function DayButton({ day, today, busy, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const isToday = day === today;
  return (
    <Pressable
      role="button"
      aria-label={format.dayLong(day)}
      aria-current={isToday ? 'date' : undefined}
      accessibilityHint={busy ? t('history.hasTasks') : undefined}
      onPress={() => onChoose(day)}
      style={({ pressed }) => [
        styles.day,
        isToday && styles.today,
        pressed && styles.pressed,
        chosen && styles.chosen,
      ]}
    >
      <Text
        variant="label"
        bold={isToday || chosen}
        color={chosen ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {dayOfMonth(day)}
      </Text>
      {busy ? (
        <View
          role="img"
          aria-label={t('history.hasTasks')}
          style={[styles.dot, day > today ? styles.planned : styles.past, chosen && styles.chosenDot]}
        />
      ) : (
        <View style={styles.dot} />
      )}
    </Pressable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: target.regular,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent },
  pressed: { backgroundColor: colors.accentTint },
  chosen: { backgroundColor: colors.accent },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
  past: { backgroundColor: colors.accent },
  planned: { borderWidth: 1.5, borderColor: colors.outline },
  chosenDot: { borderColor: colors.onAccent, backgroundColor: colors.onAccent },
}));
