import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Banner } from '@/components/shared/ui/Banner';
import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { HeaderCard } from '@/components/shared/ui/HeaderCard';
import { IconButton } from '@/components/shared/ui/IconButton';
import { Row } from '@/components/shared/ui/Row';
import { useClientState } from '@/hooks/useClient';
import { useTasks, useToday } from '@/hooks/useFamily';
import { useFormat } from '@/i18n/useFormat';
import { space } from '@/theme';
import { addMonths, monthOf, type Day, type Month } from '@domain/days';
import type { Summary } from '@domain/model/tasks';
import { busyDays } from '@domain/monthView';

import { MonthGrid } from './MonthGrid';

interface Props {
  month: Month;
  summaries: Summary[] | undefined;
  /** Null returns to today's month. */
  onTurn: (month: Month | null) => void;
  chosen: Day | null;
  onChoose: (day: Day) => void;
}

/** On a narrower phone, seven days that fit a thumb need the whole width. */
const ROOM_FOR_MARGINS = 350;

export function MonthCalendar({ month, summaries, onTurn, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const tasks = useTasks();
  const offline = useClientState((state) => state.offline);
  const format = useFormat();
  const cramped = useWindowDimensions().width < ROOM_FOR_MARGINS;
  const year = month.slice(0, 4);
  return (
    <View style={styles.stack}>
      <HeaderCard
        label={today.startsWith(year) ? t('history.label') : year}
        title={format.monthName(month)}
        right={
          <Row gap="xs">
            <IconButton
              icon="chevron-back"
              label={t('history.previousMonth')}
              onPress={() => onTurn(addMonths(month, -1))}
            />
            <IconButton
              icon="chevron-forward"
              label={t('history.nextMonth')}
              onPress={() => onTurn(addMonths(month, 1))}
            />
          </Row>
        }
      />
      <Card
        label={format.month(month)}
        aria-busy={!summaries && !offline}
        style={[styles.card, cramped && styles.edgeToEdge]}
      >
        <MonthGrid
          month={month}
          busy={busyDays(month, summaries ?? [], tasks, today)}
          chosen={chosen}
          onChoose={onChoose}
        />
        {!summaries && offline ? (
          <Banner icon="cloud-offline-outline" title={t('history.monthOffline')} />
        ) : null}
        {month === monthOf(today) ? null : (
          <Button
            tier="ghost"
            icon="today-outline"
            label={t('history.backToToday')}
            onPress={() => onTurn(null)}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  card: { gap: space.xs, padding: space.xs },
  edgeToEdge: { marginHorizontal: -space.md, paddingHorizontal: 4, borderRadius: 0 },
});
