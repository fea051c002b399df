import { NewsCard } from '@/components/moments/NewsCard';
import { Page } from '@/components/shared/ui/Page';
import { useShownChild } from '@/hooks/today/useShownChild';

import { DayCards } from './DayCards';
import { LatestPraise } from './LatestPraise';
import { QueueNotices } from './QueueNotices';
import { TodayHeader } from './TodayHeader';

export function TodayScreen() {
  const child = useShownChild();
  return (
    <Page>
      <TodayHeader child={child} />
      <QueueNotices childId={child.id} />
      <NewsCard />
      {child.lastPraise ? <LatestPraise praise={child.lastPraise} /> : null}
      <DayCards childId={child.id} pictureView={child.pictureView} />
    </Page>
  );
}
