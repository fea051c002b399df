import { useState } from 'react';

import { useChild, useChildren } from '@/hooks/useFamily';
import { usePagedList } from '@/hooks/usePagedList';
import { queries } from '@/stores/queries';
import { reversedIds } from '@domain/corrections';

const PAGE_SIZE = 50;

export function useLedger() {
  const children = useChildren();
  const [chosenId, chooseChild] = useState<string | null>(null);
  const childId = useChild(chosenId)?.id ?? null;
  const { rows, ...paging } = usePagedList(
    childId ? queries.ledgerOf(childId, PAGE_SIZE) : queries.ledger(PAGE_SIZE),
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
