import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import type { DayRange } from '@domain/daysOff';

export function useRangeText() {
  const { t } = useTranslation();
  const { dayShort, dayMonth } = useFormat();
  return ({ from, to }: DayRange): string =>
    from === to ? dayShort(from) : t('daysOff.range', { from: dayMonth(from), to: dayMonth(to) });
}
