import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplication } from '@/hooks/rewards/useApplication';
import { useShownChild } from '@/hooks/today/useShownChild';
import type { Reward } from '@domain/model/points';

import { RewardCard } from './RewardCard';

export const Offer = memo(function Offer({ reward, onTap }: { reward: Reward; onTap: () => void }) {
  const { t } = useTranslation();
  const { apply, busy, reason } = useApplication(reward, useShownChild());
  const { limit } = reward;
  const allowance = limit ? t(`rewards.limit.${limit.per}`, { count: limit.times }) : undefined;

  function onPress() {
    onTap();
    void apply();
  }

  return (
    <RewardCard
      reward={reward}
      detail={reason ?? allowance}
      action={{ label: t('rewards.apply'), icon: 'hand-right', disabled: Boolean(reason), busy, onPress }}
    />
  );
});
