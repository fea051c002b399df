import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Page } from '@/components/shared/ui/Page';
import { useMonthSummaries } from '@/hooks/history/useMonthSummaries';
import { useToday } from '@/hooks/useFamily';
import { useWide } from '@/hooks/useWide';
import { space } from '@/theme';
import { monthOf, type Day, type Month } from '@domain/days';

import { DaySheet } from './DaySheet';
import { Ledger } from './Ledger';
import { MonthCalendar } from './MonthCalendar';

export function HistoryScreen() {
  const wide = useWide();
  const today = useToday();
  const [turnedTo, turnTo] = useState<Month | null>(null);
  const [day, openDay] = useState<Day | null>(null);
  const month = turnedTo ?? monthOf(day ?? today);
  const summaries = useMonthSummaries(month);
  const calendar = (
    <MonthCalendar month={month} summaries={summaries} onTurn={turnTo} chosen={day} onChoose={openDay} />
  );
  return (
    <>
      <Page
        list={({ paddingHorizontal, ...ends }) =>
          wide ? (
            <View style={[styles.columns, { paddingHorizontal }]}>
              <ScrollView style={styles.column} contentContainerStyle={ends}>
                {calendar}
              </ScrollView>
              <View style={styles.column}>
                <Ledger contentStyle={ends} />
              </View>
            </View>
          ) : (
            <Ledger above={calendar} contentStyle={{ paddingHorizontal, ...ends }} />
          )
        }
      />
      {day ? <DaySheet day={day} summaries={summaries} onClose={() => openDay(null)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.lg },
  column: { flex: 1 },
});
