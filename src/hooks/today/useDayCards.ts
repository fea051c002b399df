import { useMemo } from 'react';

import { useClientState } from '@/hooks/useClient';
import { selectSummaries, selectTodayRows } from '@/stores/daySelectors';
import { derive, selectChildren, selectTasksById, selectTime } from '@/stores/selectors';
import { reuseUnchanged } from '@/stores/sharing';
import { cardsOf, type DayCard } from '@domain/dayCards';
import { occurrenceId } from '@domain/occurrences';

const selectUnsentIds = derive([(state) => state.queue, (state) => state.offline], (queue, offline) =>
  queue
    .filter(({ refused, action }) => offline && !refused && !action.cancels)
    .map(({ action }) => occurrenceId(action)),
);

const selectFamilyDay = derive(
  [selectTodayRows, selectTasksById, selectChildren, selectTime, selectUnsentIds],
  (rows, tasks, children, time, unsentIds) => ({ rows, tasks, children, time, unsentIds }),
);

function cardsSelector(childId: string) {
  let cards: DayCard[] | undefined;
  return derive([selectSummaries, selectFamilyDay], (summaries, day) => {
    cards = reuseUnchanged(cards, cardsOf(childId, summaries.get(childId) ?? [], day));
    return cards;
  });
}

/** Today's cards. One that has not changed is the same object as before. */
export const useDayCards = (childId: string) =>
  useClientState(useMemo(() => cardsSelector(childId), [childId]));
