import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import type { DayRange } from '@domain/daysOff';

export function useRangeText() {
  const { t } = useTranslation();
  const { dayShort, dayMonth } = useFormat();
  const unbroken = (day: string) => dayMonth(day).replaceAll(' ', '\u00a0');
  return ({ from, to }: DayRange): string =>
    from === to ? dayShort(from) : t('daysOff.range', { from: unbroken(from), to: unbroken(to) });
}
