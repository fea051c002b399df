import { recordDone } from '@domain/moves/reports';

import { enter } from '../../books/enter';
import { readCard } from '../../books/lookups';
import { withBooks, type BookCommand } from '../../books/withBooks';

export const recordTask: BookCommand<'recordTask'> = ({ revision, note, ...key }, call) =>
  withBooks(call, async (books) => {
    const card = await readCard(books, key);
    await enter(books, recordDone(card, { revision, note }));
    return { kind: 'task' as const, id: card.row.id, revision: revision + 1 };
  });
