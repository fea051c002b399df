import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/shared/ui/Row';
import { Text } from '@/components/shared/ui/Text';
import { space } from '@/theme';

import { DayMarks } from './DayMarks';

const OUTCOMES = ['done', 'missed', 'pending', 'excused', 'free'] as const;

/** For the eye only: each grid speaks its own summary. */
export function Legend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {OUTCOMES.map((outcome) => (
        <Row key={outcome} gap="xs">
          <DayMarks outcomes={[outcome]} columns={1} width={16} />
          <Text variant="caption">{t(`habits.outcomes.${outcome}`)}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    rowGap: space.xs,
    paddingHorizontal: 4,
  },
});
