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

async function outcomeOf(books: Books, { kind, id, revision }: ItemRef) {
  if (kind === 'task') {
    const row = orRefuse(await books.get('occurrences', id), 'changed');
    return undoReportDecision(await readCard(books, row), revision);
  }
  const wish = await readWish(books, id);
  return undoRequestDecision(wish, await books.get('rewards', wish.request.rewardId), revision);
}

async function restoreEarlierPraise(books: Books, child: Child, withdrawn: string[]) {
  const keepsakes = await books.list(latestKeepsakes(child.id));
  const earlier = keepsakes.find((moment) => hasPraise(moment) && !withdrawn.includes(moment.id));
  books.save('children', withLastPraise(child, earlier));
}

export const undoDecision: BookCommand<'undoDecision'> = (item, call) =>
  withBooks(call, async (books) => {
    const outcome = await outcomeOf(books, item);
    await enter(books, outcome);
    const { child, withdrawn = [] } = outcome;
    if (child?.lastPraise && withdrawn.includes(child.lastPraise.id)) {
      await restoreEarlierPraise(books, child, withdrawn);
    }
  });
