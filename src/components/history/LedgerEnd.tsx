import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/shared/ui/Banner';
import { EmptyState } from '@/components/shared/ui/EmptyState';
import { ErrorState } from '@/components/shared/ui/ErrorState';
import { Skeleton } from '@/components/shared/ui/Skeleton';
import type { useLedger } from '@/hooks/history/useLedger';
import { useClientState } from '@/hooks/useClient';

/** Below the last row: what is still to come, or why nothing is. */
export function LedgerEnd({ entries, failed, hasMore, retry }: ReturnType<typeof useLedger>) {
  const { t } = useTranslation();
  const offline = useClientState((state) => state.offline);
  const awaited = !entries || hasMore;
  if (awaited && offline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t(`history.ledger.${entries ? 'restOffline' : 'offline'}`)}
      />
    );
  }
  if (failed && !offline) return <ErrorState onRetry={retry} />;
  if (awaited) return <Skeleton rows={2} />;
  if (entries.length > 0) return null;
  return (
    <EmptyState picture="star" title={t('history.ledger.emptyTitle')} text={t('history.ledger.emptyText')} />
  );
}
