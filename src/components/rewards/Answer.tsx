import { useTranslation } from 'react-i18next';

import { ParentNote } from '@/components/family/ParentNote';
import { PictureCard } from '@/components/family/PictureCard';
import { PictureStatus } from '@/components/family/PictureStatus';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { StatusPill } from '@/components/shared/ui/StatusPill';
import type { RewardRequest } from '@domain/model/points';

const LOOKS = {
  granted: { tone: 'success', icon: 'checkmark-circle', picture: 'partyPopper' },
  declined: { tone: 'neutral', icon: 'remove-circle-outline', picture: 'cloud' },
} as const;

export function Answer({ request, pictureView }: { request: RewardRequest; pictureView: boolean }) {
  const { t } = useTranslation();
  const status = request.status === 'granted' ? 'granted' : 'declined';
  const { tone, icon, picture } = LOOKS[status];
  const label = t(`rewards.status.${status}`);
  const look = { picture: request.icon, title: request.title, points: request.cost };
  const note = request.note ? <ParentNote text={t('today.quote', { note: request.note })} /> : null;

  return pictureView ? (
    <PictureCard {...look} spoken={[label, request.note]}>
      {note}
      <PictureStatus picture={picture} tone={tone} label={label} />
    </PictureCard>
  ) : (
    <ItemRow {...look} right={<StatusPill icon={icon} tone={tone} label={label} />}>
      {note}
    </ItemRow>
  );
}
