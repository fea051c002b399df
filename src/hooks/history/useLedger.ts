import { useState } from 'react';

import { useChild, useChildren } from '@/hooks/useFamily';
import { usePagedList } from '@/hooks/usePagedList';
import { queries } from '@/stores/queries';
import { reversedIds } from '@domain/corrections';

/** Most visits to History never scroll, and each row is a billed read. */
const FIRST_PAGE = 25;
const LATER_PAGES = 100;

export function useLedger() {
  const children = useChildren();
  const [chosenId, chooseChild] = useState<string | null>(null);
  const childId = useChild(chosenId)?.id ?? null;
  const { rows, ...paging } = usePagedList(
    childId ? queries.ledgerOf(childId, FIRST_PAGE) : queries.ledger(FIRST_PAGE),
    LATER_PAGES,
  );

  return {
    ...paging,
    // Pages that were read before a child was deleted still hold that child's rows.
    entries: rows?.filter((entry) => children.some(({ id }) => id === entry.childId)),
    reversed: reversedIds(rows ?? []),
    childId,
    chooseChild,
  };
}
