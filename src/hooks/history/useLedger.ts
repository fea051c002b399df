import { useState } from 'react';

import { useChild, useChildren } from '@/hooks/useFamily';
import { usePagedList } from '@/hooks/usePagedList';
import { queries } from '@/stores/queries';
import { reversedIds } from '@domain/corrections';
import type { Collections } from '@domain/model/collections';

/** Most visits to History never scroll, and each row is a billed read. */
const FIRST_PAGE = 25;
const LATER_PAGES = 100;

export function useLedger() {
  const children = useChildren();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const childId = useChild(chosenId)?.id ?? null;
  const { rows: fetched, ...paging } = usePagedList(
    childId ? queries.ledgerOf(childId, FIRST_PAGE) : queries.ledger(FIRST_PAGE),
    LATER_PAGES,
  );

  // A child's newest rows are among everyone's, so those show while the rest are fetched.
  const [ofEveryone, setOfEveryone] = useState<Collections['ledger'][]>([]);
  const atHand = ofEveryone.filter((entry) => entry.childId === childId);
  const rows = fetched ?? (atHand.length > 0 ? atHand : undefined);

  function chooseChild(id: string | null) {
    if (!childId) setOfEveryone(fetched ?? []);
    setChosenId(id);
  }

  return {
    ...paging,
    hasMore: paging.hasMore || !fetched,
    // Pages that were read before a child was deleted still hold that child's rows.
    entries: rows?.filter((entry) => children.some(({ id }) => id === entry.childId)),
    reversed: reversedIds(rows ?? []),
    childId,
    chooseChild,
  };
}
