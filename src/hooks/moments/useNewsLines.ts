import { useTranslation } from 'react-i18next';

import type { Moment } from '@domain/model/points';
import { arrangeNews } from '@domain/news';

import { useMomentLook } from './useMomentLook';

/** Several moments as the lines that are shown or read aloud. */
export function useNewsLines() {
  const { t } = useTranslation();
  const lookOf = useMomentLook();

  return (moments: Moment[]) => {
    const { listed, bundled } = arrangeNews(moments);
    const lines = listed.map((moment) => ({ id: moment.id, points: moment.points, ...lookOf(moment) }));
    if (bundled.length === 0) return lines;
    return lines.concat({
      id: 'approvals',
      points: bundled.reduce((sum, { points }) => sum + points, 0),
      picture: 'clap',
      headline: t('today.moments.approvals', { count: bundled.length }),
      isPraise: false,
      quote: null,
    });
  };
}
