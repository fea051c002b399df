import { useTranslation } from 'react-i18next';

import { PictureCard } from '@/components/family/PictureCard';
import { Button, type ButtonProps } from '@/components/shared/ui/Button';
import type { IconName } from '@/components/shared/ui/Icon';
import { IconButton } from '@/components/shared/ui/IconButton';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { useShownChild } from '@/hooks/today/useShownChild';
import type { Reward } from '@domain/model/points';

type Props = {
  reward: Pick<Reward, 'title' | 'icon' | 'cost'>;
  detail: string | undefined;
  /** In picture view its icon takes the place of its label. */
  action: ButtonProps & { icon: IconName };
};

export function RewardCard({ reward, detail, action: { icon, ...action } }: Props) {
  const { t } = useTranslation();
  const { pictureView } = useShownChild();
  const look = { picture: reward.icon, title: reward.title, points: reward.cost, detail };
  const spokenLabel = t('common.labelAndValue', { label: action.label, value: reward.title });

  return pictureView ? (
    <PictureCard {...look} spoken={[t('common.points', { count: reward.cost }), detail]}>
      <IconButton {...action} size="large" icon={icon} label={spokenLabel} />
    </PictureCard>
  ) : (
    <ItemRow {...look} right={<Button {...action} size="large" spokenLabel={spokenLabel} />} />
  );
}
