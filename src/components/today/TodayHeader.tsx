import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwitchProfile } from '@/components/family/SwitchProfile';
import { HeaderCard } from '@/components/shared/ui/HeaderCard';
import { Points } from '@/components/shared/ui/Points';
import { ProgressBar } from '@/components/shared/ui/ProgressBar';
import { Text } from '@/components/shared/ui/Text';
import { useSavings } from '@/hooks/rewards/useSavings';
import { useProgress } from '@/hooks/today/useProgress';
import { useClientState } from '@/hooks/useClient';
import { selectTime } from '@/stores/selectors';
import { space } from '@/theme';
import { partOfDayAt } from '@domain/dayCards';
import type { Child } from '@domain/model/family';

export function TodayHeader({ child }: { child: Child }) {
  const { t } = useTranslation();
  const partOfDay = useClientState((state) => partOfDayAt(selectTime(state)));
  const { done, total } = useProgress(child.id);
  const savings = useSavings(child);

  const progress = total > 0 && t('today.progress', { done, total });
  const goal =
    savings &&
    t(savings.missing > 0 ? 'today.saving' : 'today.saved', {
      count: savings.missing,
      title: savings.reward.title,
    });

  return (
    <HeaderCard
      label={t(`today.greeting.${partOfDay}`)}
      title={child.name}
      right={
        <>
          <Points value={child.pointsBalance} size="large" />
          <SwitchProfile icon={child.icon} />
        </>
      }
    >
      {progress ? <ProgressBar label={progress} value={done} max={total} /> : null}
      {(progress || goal) && !child.pictureView ? (
        <View style={styles.lines}>
          {progress ? <Text variant="detail">{progress}</Text> : null}
          {goal ? (
            <Text variant="detail" style={styles.goal}>
              {goal}
            </Text>
          ) : null}
        </View>
      ) : null}
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  goal: { flexShrink: 1 },
});
