import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureCard } from '@/components/family/PictureCard';
import { Button } from '@/components/shared/ui/Button';
import { IconButton } from '@/components/shared/ui/IconButton';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { useApplication } from '@/hooks/rewards/useApplication';
import { useShownChild } from '@/hooks/today/useShownChild';
import type { Reward } from '@domain/model/points';

export const Offer = memo(function Offer({ reward, onTap }: { reward: Reward; onTap: () => void }) {
  const { t } = useTranslation();
  const child = useShownChild();
  const { apply, busy, reason } = useApplication(reward, child);
  const { icon, title, cost, limit } = reward;

  function onPress() {
    onTap();
    void apply();
  }

  const allowance = limit ? t(`rewards.limit.${limit.per}`, { count: limit.times }) : undefined;
  const look = { picture: icon, title, points: cost, detail: reason ?? allowance };
  const button = { tier: 'primary', size: 'large', disabled: Boolean(reason), busy, onPress } as const;
  const label = t('rewards.apply');
  const spokenLabel = t('common.labelAndValue', { label, value: title });

  return child.pictureView ? (
    <PictureCard {...look} spoken={[t('common.points', { count: cost }), look.detail]}>
      <IconButton {...button} icon="gift" label={spokenLabel} />
    </PictureCard>
  ) : (
    <ItemRow {...look} right={<Button {...button} label={label} spokenLabel={spokenLabel} />} />
  );
});
