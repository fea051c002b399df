import { useTranslation } from 'react-i18next';

import { useFamily, useToday } from '@/hooks/useFamily';
import { useFormat } from '@/i18n/useFormat';
import type { Day, Instant } from '@domain/days';
import { wallClock } from '@domain/zones';

/** Names the day that an item is for, with the time if it was sent on that day. */
export function useWhenText(day: Day, sentAt: Instant | null): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useFamily();
  const today = useToday();
  if (sentAt === null || wallClock(timeZone, sentAt).day !== day) return format.dayShort(day);
  return day === today
    ? t('approvals.todayAt', { time: format.instantTime(sentAt, timeZone) })
    : format.instant(sentAt, timeZone);
}
