import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/ui/EmptyState';
import { Skeleton } from '@/components/shared/ui/Skeleton';
import { useClientState } from '@/hooks/useClient';

/** Stands in for a list that is not part of the saved copy. It loads by itself once there is a connection. */
export function ListOnItsWay() {
  const { t } = useTranslation();
  const offline = useClientState((state) => state.offline);
  if (!offline) return <Skeleton rows={1} />;
  return <EmptyState picture="cloud" title={t('refusals.offline')} text={t('account.listOffline')} />;
}
