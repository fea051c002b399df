import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { Message } from '@/components/moments/Message';
import { ReadAloud } from '@/components/moments/ReadAloud';
import { Card } from '@/components/shared/ui/Card';
import { News } from '@/hooks/moments/useNews';
import { useFormat } from '@/i18n/useFormat';
import type { Child } from '@domain/model/family';

export function LatestPraise({ praise }: { praise: NonNullable<Child['lastPraise']> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isStillNews = use(News).moments.some(({ id }) => id === praise.id);
  if (isStillNews) return null;

  const { note, title, points } = praise;
  const quote = t('today.quote', { note });
  const source = title ? t('today.praiseFor', { title }) : t('today.moments.praise');
  return (
    <Card>
      <Message
        picture="loveLetter"
        text={quote}
        detail={points > 0 ? `${source} · ${format.signed(points)}` : source}
      >
        <ReadAloud name={quote} lines={[quote]} />
      </Message>
    </Card>
  );
}
