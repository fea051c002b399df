import { useTranslation } from 'react-i18next';

import { PictureCard } from '@/components/family/PictureCard';
import { PictureStatus } from '@/components/family/PictureStatus';
import { Button } from '@/components/shared/ui/Button';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { useShownChild } from '@/hooks/today/useShownChild';
import { useAction } from '@/hooks/useAction';
import { useClient } from '@/hooks/useClient';
import type { RewardRequest } from '@domain/model/points';

export function WaitingRequest({ request, onTap }: { request: RewardRequest; onTap: () => void }) {
  const { t } = useTranslation();
  const { server } = useClient();
  const { pictureView } = useShownChild();
  const { run, busy } = useAction();

  function onPress() {
    onTap();
    void run(server.send('cancelRequest', { id: request.id, revision: request.revision }));
  }

  const look = { picture: request.icon, title: request.title, points: request.cost };
  const status = t('rewards.status.pending');
  const label = t('common.cancel');
  const spokenLabel = t('common.labelAndValue', { label, value: request.title });

  return pictureView ? (
    <PictureCard
      {...look}
      spoken={[t('rewards.waiting')]}
      corner={{ label: spokenLabel, icon: 'arrow-undo', busy, onPress }}
    >
      <PictureStatus picture="hourglass" tone="warning" label={status} />
    </PictureCard>
  ) : (
    <ItemRow
      {...look}
      detail={status}
      right={<Button tier="outline" label={label} spokenLabel={spokenLabel} busy={busy} onPress={onPress} />}
    />
  );
}
