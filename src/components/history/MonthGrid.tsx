import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/shared/ui/Text';
import { useCalendar } from '@/hooks/useFamily';
import { useFormat } from '@/i18n/useFormat';
import { space } from '@/theme';
import type { Day, Month } from '@domain/days';
import { weeksOfMonth } from '@domain/monthView';

import { DayButton } from './DayButton';

type Props = { month: Month; busy: Set<Day>; chosen: Day | null; onChoose: (day: Day) => void };

export function MonthGrid({ month, busy, chosen, onChoose }: Props) {
  const format = useFormat();
  const { today, weekStart } = useCalendar();
  return (
    <View>
      <View aria-hidden style={[styles.week, styles.names]}>
        {Array.from({ length: 7 }, (_, place) => (
          <Text key={place} variant="caption" center style={styles.cell}>
            {format.weekday((weekStart + place) % 7, 'narrow')}
          </Text>
        ))}
      </View>
      {/* Keyed by place, so that turning a month reuses the buttons. */}
      {weeksOfMonth(month, weekStart).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, place) => (
            <View key={place} style={styles.cell}>
              {day ? (
                <DayButton
                  day={day}
                  today={today}
                  busy={busy.has(day)}
                  chosen={day === chosen}
                  onChoose={onChoose}
                />
              ) : null}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  names: { paddingVertical: space.xs },
  cell: { flex: 1 },
});
