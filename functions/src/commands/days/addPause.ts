import { withPause } from '@domain/moves/pauses';

import { readChild } from '../../books/lookups';
import { changePauses } from '../../books/upkeep';
import { withBooks, type BookCommand } from '../../books/withBooks';

export const addPause: BookCommand<'addPause'> = ({ id, fields }, call) =>
  withBooks(call, async (books) => {
    if (books.family.pauses.some((pause) => pause.id === id) || (await books.get('tombstones', id))) return;
    if (fields.childId) await readChild(books, fields.childId);
    changePauses(books, withPause(books.calendar, { id, ...fields }), fields);
  });
