import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/ui/EmptyState';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { Row } from '@/components/shared/ui/Row';
import { StatusPill } from '@/components/shared/ui/StatusPill';
import { usePlanWords } from '@/hooks/plan/usePlanWords';
import { useRewards } from '@/hooks/useFamily';
import type { Reward } from '@domain/model/points';

import { PlanList, type ListFrame } from './PlanList';
import { StartersButton } from './StartersButton';

const openReward = (id: string) => router.push(`/parent/rewards/${id}`);

export function RewardList({ padding }: ListFrame) {
  const { t } = useTranslation();
  const words = usePlanWords();
  const rewards = useRewards();

  const renderRow = (reward: Reward) => (
    <ItemRow
      picture={reward.icon}
      title={reward.title}
      points={reward.cost}
      detail={words.reward(reward)}
      right={reward.active ? null : <StatusPill tone="neutral" label={t('plan.rewards.inactive')} />}
      onPress={() => openReward(reward.id)}
    />
  );

  const tools = (
    <Row>
      <StartersButton />
    </Row>
  );

  return (
    <PlanList
      padding={padding}
      data={rewards}
      renderRow={renderRow}
      ListHeaderComponent={rewards.length > 0 ? tools : null}
      ListEmptyComponent={
        <EmptyState
          picture="gift"
          title={t('plan.rewards.emptyTitle')}
          text={t('plan.rewards.emptyText')}
          action={{ label: t('plan.rewards.emptyAction'), onPress: () => openReward('new') }}
        >
          <StartersButton />
        </EmptyState>
      }
    />
  );
}
