import type { Child } from '@domain/model/family';
import type { ItemRef } from '@domain/model/points';
import { hasPraise, withLastPraise } from '@domain/moves/outcome';
import { undoReportDecision } from '@domain/moves/reports';
import { undoRequestDecision } from '@domain/moves/requests';

import type { Books } from '../../books/books';
import { enter } from '../../books/enter';
import { orRefuse } from '../../books/guards';
import { readCard, readWish } from '../../books/lookups';
import { latestKeepsakes } from '../../books/queries';
import { withBooks, type BookCommand } from '../../books/withBooks';
import { eachItem } from './eachItem';

async function outcomeOf(books: Books, { kind, id, revision }: ItemRef) {
  if (kind === 'task') {
    const row = orRefuse(await books.get('occurrences', id), 'changed');
    return undoReportDecision(await readCard(books, row), revision);
  }
  const wish = await readWish(books, id);
  return undoRequestDecision(wish, await books.get('rewards', wish.request.rewardId), revision);
}

async function restoreEarlierPraise(books: Books, child: Child) {
  const ids = (await books.list(latestKeepsakes(child.id))).map(({ id }) => id);
  // Read again by id, which leaves out those withdrawn in this transaction.
  books.save('children', withLastPraise(child, (await books.getMany('moments', ids)).find(hasPraise)));
}

async function undo(books: Books, item: ItemRef) {
  const outcome = await outcomeOf(books, item);
  await enter(books, outcome);
  const { child, withdrawn = [] } = outcome;
  if (child?.lastPraise && withdrawn.includes(child.lastPraise.id)) await restoreEarlierPraise(books, child);
}

export const undoDecisions: BookCommand<'undoDecisions'> = ({ items }, call) =>
  withBooks(call, (books) => eachItem(books, items, (item) => undo(books, item)));
