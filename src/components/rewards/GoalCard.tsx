import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/shared/ui/Card';
import { Icon } from '@/components/shared/ui/Icon';
import { Picture } from '@/components/shared/ui/Picture';
import { ProgressBar } from '@/components/shared/ui/ProgressBar';
import { Text } from '@/components/shared/ui/Text';
import { useSavings } from '@/hooks/rewards/useSavings';
import { useFormat } from '@/i18n/useFormat';
import { space } from '@/theme';
import type { Child } from '@domain/model/family';
import type { Reward } from '@domain/model/points';
import type { Savings } from '@domain/savings';

import { GoalSheet } from './GoalSheet';

export function GoalCard({
  child,
  offers,
  onChosen,
}: {
  child: Child;
  offers: Reward[];
  onChosen: () => void;
}) {
  const savings = useSavings(child);
  const [choosing, setChoosing] = useState(false);
  const choose = () => setChoosing(true);

  function close() {
    onChosen();
    setChoosing(false);
  }

  return (
    <>
      {savings ? <Goal savings={savings} onPress={choose} /> : <NoGoal onPress={choose} />}
      <GoalSheet open={choosing} onClose={close} child={child} offers={offers} />
    </>
  );
}

function Goal({ savings: { reward, saved }, onPress }: { savings: Savings; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const progress = t('rewards.goal.progress', {
    saved: format.number(saved),
    cost: format.number(reward.cost),
  });
  return (
    <Card
      label={t('rewards.goal.spoken', { title: reward.title, progress })}
      onPress={onPress}
      style={styles.card}
    >
      <Picture id={reward.icon} size={64} />
      <View style={styles.words}>
        <Text variant="eyebrow" color="accent">
          {t('rewards.goal.label')}
        </Text>
        <Text variant="strong">{reward.title}</Text>
        <ProgressBar label={progress} value={saved} max={reward.cost} />
        <Text variant="detail">{progress}</Text>
      </View>
      <Icon name="chevron-forward" color="muted" />
    </Card>
  );
}

function NoGoal({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Card label={t('rewards.goal.choose')} onPress={onPress} style={styles.card}>
      <Picture id="target" size={44} />
      <Text variant="strong" style={styles.words}>
        {t('rewards.goal.choose')}
      </Text>
      <Icon name="chevron-forward" color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 4 },
});
