import { useTranslation } from 'react-i18next';

import type { Moment } from '@domain/model/points';
import { hasPraise } from '@domain/moves/outcome';
import type { PictureId } from '@domain/pictures';

const PICTURES: Partial<Record<Moment['kind'], PictureId>> = {
  praise: 'loveLetter',
  milestone: 'medal',
  graduation: 'graduationCap',
};

/** A moment as a child sees it: a picture, what happened, and the parent's words if any. */
export function useMomentLook() {
  const { t } = useTranslation();

  function headlineOf({ kind, title, points, streak }: Moment) {
    if (kind === 'adjustment') {
      return t(points > 0 ? 'today.moments.given' : 'today.moments.taken', { count: Math.abs(points) });
    }
    return t(`today.moments.${kind}`, { title, count: streak ?? 0 });
  }

  return (moment: Moment) => ({
    picture: PICTURES[moment.kind] ?? moment.icon ?? 'star',
    headline: headlineOf(moment),
    isPraise: hasPraise(moment),
    quote: moment.note && t('today.quote', { note: moment.note }),
  });
}
