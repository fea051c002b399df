import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/shared/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { weekdayOf } from '@domain/days';
import { countOf, type HabitDay } from '@domain/habitDays';

import { DayMarks } from './DayMarks';

const DAYS_IN_ROW = 14;

/** Two weeks to a row, so that a column is one weekday. Today is the last square. */
export function HabitGrid({ days }: { days: HabitDay[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const upper = days.slice(0, DAYS_IN_ROW);
  const spoken = t('habits.spokenGrid', {
    done: countOf(days, 'done'),
    missed: countOf(days, 'missed'),
    excused: countOf(days, 'excused'),
    pending: countOf(days, 'pending'),
  });
  return (
    <View accessible role="img" aria-label={spoken} style={styles.grid}>
      <View style={styles.row}>
        {upper.map(({ day }) => (
          <Text key={day} variant="caption" center maxFontSizeMultiplier={1.2} style={styles.cell}>
            {format.weekday(weekdayOf(day), 'narrow')}
          </Text>
        ))}
      </View>
      <DayMarks outcomes={days.map(({ outcome }) => outcome)} columns={DAYS_IN_ROW} width="100%" />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 4 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  cell: { width: '6%' },
});
