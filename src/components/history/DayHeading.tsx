import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/shared/ui/Text';
import { useToday } from '@/hooks/useFamily';
import { useFormat } from '@/i18n/useFormat';
import { space } from '@/theme';
import { daysBetween, type Day } from '@domain/days';

/** Further back than this, the year says more than the weekday. */
const RECENT_DAYS = 180;

export function DayHeading({ day }: { day: Day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const age = daysBetween(day, useToday());
  const nearby = [t('history.ledger.today'), t('history.ledger.yesterday')][age];
  return (
    <Text variant="eyebrow" role="heading" aria-level={3} style={styles.heading}>
      {nearby ?? (age > RECENT_DAYS ? format.dayWithYear(day) : format.dayLong(day))}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm, paddingBottom: space.xs, paddingLeft: 4 },
});
