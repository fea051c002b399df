import { withdrawRequest } from '@domain/moves/requests';

import { enter } from '../../books/enter';
import { checkActsFor } from '../../books/guards';
import { readWish } from '../../books/lookups';
import { withBooks, type BookCommand } from '../../books/withBooks';

export const cancelRequest: BookCommand<'cancelRequest'> = ({ id, revision }, call) =>
  withBooks(call, async (books) => {
    const wish = await readWish(books, id);
    checkActsFor(call, wish.child.id);
    await enter(books, withdrawRequest(wish, revision));
  });
