import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/shared/ui/Card';
import { Picture } from '@/components/shared/ui/Picture';
import { Points } from '@/components/shared/ui/Points';
import { ProgressBar } from '@/components/shared/ui/ProgressBar';
import { Row } from '@/components/shared/ui/Row';
import { Text } from '@/components/shared/ui/Text';
import { useWeekRate } from '@/hooks/dashboard/useWeekRate';
import { AccentProvider } from '@/hooks/useTheme';
import { useFormat } from '@/i18n/useFormat';
import { space } from '@/theme';
import type { Child } from '@domain/model/family';

export function ChildWeek({ child: { id, name, icon, color, pointsBalance, heldPoints } }: { child: Child }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { approved, scheduled } = useWeekRate(id);
  const week =
    scheduled > 0
      ? t('dashboard.rate', { percent: format.percent(approved / scheduled), approved, scheduled })
      : t('dashboard.noRate');
  return (
    <AccentProvider color={color}>
      <Card
        label={t('dashboard.childSpoken', {
          name,
          points: t('common.points', { count: pointsBalance }),
          week,
        })}
        onPress={() => router.push(`/parent/habits/${id}`)}
        style={styles.card}
      >
        <Picture id={icon} frame="avatar" size={58} />
        <View style={styles.words}>
          <Row wrap justify="space-between" style={styles.top}>
            <Text variant="strong" style={styles.name}>
              {name}
            </Text>
            <Points value={pointsBalance} />
          </Row>
          <ProgressBar label={t('dashboard.weekOf', { name })} value={approved} max={scheduled} />
          <View style={styles.figures}>
            <Text variant="detail">{week}</Text>
            {heldPoints > 0 ? (
              <Text variant="detail">{t('approvals.held', { count: heldPoints })}</Text>
            ) : null}
          </View>
        </View>
      </Card>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  words: { flex: 1, gap: 4 },
  top: { rowGap: 0 },
  name: { maxWidth: '100%' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
