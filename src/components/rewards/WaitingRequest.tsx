import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useClient } from '@/hooks/useClient';
import type { RewardRequest } from '@domain/model/points';

import { RewardCard } from './RewardCard';

export function WaitingRequest({ request, onTap }: { request: RewardRequest; onTap: () => void }) {
  const { t } = useTranslation();
  const { server } = useClient();
  const { run, busy } = useAction();

  function onPress() {
    onTap();
    void run(server.send('cancelRequest', { id: request.id, revision: request.revision }));
  }

  return (
    <RewardCard
      reward={request}
      detail={t('rewards.status.pending')}
      action={{ label: t('common.cancel'), icon: 'close', tier: 'outline', busy, onPress }}
    />
  );
}
