import { useClientState } from '@/hooks/useClient';
import { useToday } from '@/hooks/useFamily';
import { useLiveList } from '@/hooks/useLiveList';
import { selectSummaries } from '@/stores/daySelectors';
import { SUMMARY_MONTHS_BACK } from '@/stores/feeds';
import { queries } from '@/stores/queries';
import { monthOf, monthsBetween, type Month } from '@domain/days';

/** Every child's summary of a month. One too old for the saved copy is undefined until it has come. */
export function useMonthSummaries(month: Month) {
  const recent = useClientState(selectSummaries);
  const isOld = monthsBetween(month, monthOf(useToday())) > SUMMARY_MONTHS_BACK;
  const fetched = useLiveList(isOld ? queries.summariesOf(month) : null);
  return isOld
    ? fetched?.filter(({ childId }) => recent.has(childId))
    : [...recent.values()].flat().filter((summary) => summary.month === month);
}
