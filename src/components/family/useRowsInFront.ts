import { Platform } from 'react-native';

import { useInFront } from '@/components/shared/ui/useInFront';

/**
 * The data for a FlashList. In a browser the rows of a hidden screen measure nothing, and the list would
 * draw more and more of them to fill its window, until React gives up.
 */
export function useRowsInFront<Item>(rows: readonly Item[] | null | undefined) {
  return useInFront() || Platform.OS !== 'web' ? rows : undefined;
}
