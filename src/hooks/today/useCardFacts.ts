import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { isRun, isToDo, type DayCard } from '@domain/dayCards';

/** The words on a card besides its title and status; null where there are none. */
export function useCardFacts(card: DayCard) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, takenBy, sharing, dueTime, overdue, graduated, streak, note } = card;
  // A report leaves the terms in place, so that the card keeps its height.
  const isUnderWay = isToDo(card) || status === 'reported';

  const terms = [
    takenBy && t('today.takenBy', { name: takenBy }),
    isUnderWay && dueTime && t(overdue ? 'today.late' : 'today.dueBy', { time: format.time(dueTime) }),
    isUnderWay && sharing !== 'each' && t(`today.${sharing}`),
    graduated && t('today.graduated'),
  ];
  const showsRun = isRun(card) && (isToDo(card) || status === 'approved');
  const advice = note ? t('today.quote', { note }) : t('today.anotherGo');

  return {
    run: showsRun ? t('today.streak', { count: streak }) : null,
    terms: terms.filter(Boolean).join(' · ') || null,
    advice: status === 'rejected' ? advice : null,
  };
}
