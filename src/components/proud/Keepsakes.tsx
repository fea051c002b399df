import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { EmptyState } from '@/components/shared/ui/EmptyState';
import { ErrorState } from '@/components/shared/ui/ErrorState';
import { Grid } from '@/components/shared/ui/Grid';
import { Skeleton } from '@/components/shared/ui/Skeleton';
import { useScreenfuls } from '@/hooks/useScreenfuls';
import { useClientState } from '@/hooks/useClient';
import { usePagedList } from '@/hooks/usePagedList';
import { queries } from '@/stores/queries';

import { Keepsake } from './Keepsake';

const FIRST_PAGE = 10;
const LATER_PAGES = 20;

export function Keepsakes({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const offline = useClientState((state) => state.offline);
  const { rows, failed, hasMore, loadMore, retry } = usePagedList(
    queries.keepsakes(childId, FIRST_PAGE),
    LATER_PAGES,
  );
  const drawn = useScreenfuls(rows ?? []);

  if (!rows) {
    if (offline)
      return <EmptyState picture="cloud" title={t('proud.offlineTitle')} text={t('proud.offlineText')} />;
    return failed ? <ErrorState onRetry={retry} /> : <Skeleton rows={3} />;
  }
  if (rows.length === 0) {
    return <EmptyState picture="seedling" title={t('proud.emptyTitle')} text={t('proud.emptyText')} />;
  }
  return (
    <>
      <Grid>
        {drawn.map((moment) => (
          <Keepsake key={moment.id} moment={moment} />
        ))}
      </Grid>
      {hasMore ? (
        <Button
          tier="outline"
          size="large"
          icon="chevron-down"
          label={t('proud.more')}
          disabled={offline}
          onPress={failed ? retry : loadMore}
        />
      ) : null}
    </>
  );
}
