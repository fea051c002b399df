import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/shared/ui/Icon';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { Row } from '@/components/shared/ui/Row';
import { StatusPill } from '@/components/shared/ui/StatusPill';
import { Text } from '@/components/shared/ui/Text';
import type { Tone } from '@/theme';
import { isRun } from '@domain/dayCards';
import type { Finding } from '@domain/habitFindings';
import type { HabitReport } from '@domain/habits';
import type { Child } from '@domain/model/family';

import { Graduation } from './Graduation';
import { HabitGrid } from './HabitGrid';

const TONES: Record<HabitReport['standing'], Tone> = {
  new: 'neutral',
  growing: 'success',
  strong: 'success',
  needsHelp: 'warning',
};

const ICONS: Partial<Record<Finding, IconName>> = { improving: 'trending-up', slipping: 'trending-down' };

export const HabitCard = memo(function HabitCard({ habit, child }: { habit: HabitReport; child: Child }) {
  const { t } = useTranslation();
  const { task, recent, standing, steady, graduated } = habit;
  const rate = recent.counted > 0 ? t('habits.rate', recent) : t('habits.nothingCounted');
  return (
    <ItemRow
      picture={task.icon}
      title={task.title}
      detail={isRun(habit) ? `${rate} · ${t('today.streak', { count: habit.streak })}` : rate}
      right={<StatusPill tone={TONES[standing]} label={t(`habits.standings.${standing}`)} />}
    >
      <HabitGrid days={habit.grid} />
      {habit.findings.map((finding) => (
        <Row key={finding} gap="xs">
          <Icon
            name={ICONS[finding] ?? 'calendar-outline'}
            size={18}
            color={finding === 'improving' ? 'success' : 'warning'}
          />
          <Text variant="detail" color="text" style={styles.finding}>
            {t(`habits.findings.${finding}`)}
          </Text>
        </Row>
      ))}
      {steady || graduated ? <Graduation task={task} child={child} graduated={graduated} /> : null}
    </ItemRow>
  );
});

const styles = StyleSheet.create({ finding: { flex: 1 } });
