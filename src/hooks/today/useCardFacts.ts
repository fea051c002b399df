import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { isRun, isToDo, type DayCard } from '@domain/dayCards';

/** The words on a card besides its title and status. */
export function useCardFacts(card: DayCard) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, takenBy, sharing, dueTime, overdue, graduated, streak, note } = card;
  const toDo = isToDo(card);

  const facts = [
    takenBy && t('today.takenBy', { name: takenBy }),
    toDo && sharing !== 'each' && t(`today.${sharing}`),
    toDo && dueTime && t(overdue ? 'today.late' : 'today.dueBy', { time: format.time(dueTime) }),
    graduated && t('today.graduated'),
    isRun(card) && (toDo || status === 'approved') && t('today.streak', { count: streak }),
  ];
  const advice = note ? t('today.quote', { note }) : t('today.anotherGo');

  return { facts: facts.filter(Boolean).join(' · '), advice: status === 'rejected' ? advice : null };
}
