import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditorNotice } from '@/components/plan/EditorNotice';
import { useOpenedFull } from '@/hooks/plan/useOpenedFull';
import { useRewards } from '@/hooks/useFamily';
import { LIMITS } from '@domain/limits';

import { RewardForm } from './RewardForm';

const FULL = { reason: 'tooManyRewards', limit: LIMITS.rewards } as const;

export function RewardEditorScreen() {
  const { t } = useTranslation();
  const { rewardId } = useLocalSearchParams<{ rewardId: string }>();
  const reward = useRewards().find(({ id }) => id === rewardId);
  const full = useOpenedFull('rewards');
  if (reward) return <RewardForm key={reward.id} reward={reward} />;
  if (rewardId !== 'new') {
    return <EditorNotice title={t('plan.reward.edit')} failure={{ reason: 'rewardGone' }} />;
  }
  return full ? <EditorNotice title={t('plan.reward.new')} failure={FULL} /> : <RewardForm />;
}
