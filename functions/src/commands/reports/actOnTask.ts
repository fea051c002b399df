import { applyChildAction } from '@domain/childActions';
import { applyTrust } from '@domain/moves/reports';

import { enter } from '../../books/enter';
import { checkActsFor } from '../../books/guards';
import { readCard } from '../../books/lookups';
import { withBooks, type BookCommand } from '../../books/withBooks';

export const actOnTask: BookCommand<'actOnTask'> = async (action, call) => {
  checkActsFor(call, action.childId);
  const { row, moved } = await withBooks(call, async (books) => {
    const card = await readCard(books, action);
    const acted = applyChildAction({ ...action, at: Math.min(action.at, books.now) }, card);
    await enter(books, acted.moved ? applyTrust({ ...card, row: acted.row }) : { row: acted.row });
    return { row: (await readCard(books, action)).row, moved: acted.moved };
  });
  if (moved && row.status === 'reported') await call.announce('report');
  return row;
};
