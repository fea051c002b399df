import { useClientState } from '@/hooks/useClient';
import { useCalendar, useChildren } from '@/hooks/useFamily';
import { useLiveList } from '@/hooks/useLiveList';
import { selectDayReader } from '@/stores/daySelectors';
import { queries } from '@/stores/queries';
import { selectCopy } from '@/stores/selectors';
import { lineOf, summarisedLines } from '@domain/dayLines';
import type { Day } from '@domain/days';
import type { Summary } from '@domain/model/tasks';

/** A day's occurrences. Offline, a closed day falls back on its month's summaries. */
export function useDay(day: Day, summaries: Summary[] | undefined) {
  const children = useChildren();
  const read = useClientState(selectDayReader);
  const offline = useClientState((state) => state.offline);
  const unclosed = useClientState((state) => selectCopy(state).occurrences);
  const isClosed = day <= useCalendar().closedThrough;
  const fetched = useLiveList(isClosed ? queries.occurrencesOn(day) : null);

  const stored = isClosed ? fetched : unclosed;
  const fallback = offline && summaries ? summarisedLines(summaries, day) : undefined;
  const lines = stored ? read(day, fetched).map(lineOf) : fallback;

  return {
    /** Child by child. Undefined while nothing is known. */
    lines: lines && children.flatMap(({ id }) => lines.filter(({ childId }) => childId === id)),
    /** The rows that the server holds, void ones included. */
    stored,
  };
}
