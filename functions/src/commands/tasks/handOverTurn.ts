import { handOver } from '@domain/moves/tasks';

import { enter } from '../../books/enter';
import { everyChildsRow, readChild, readTask } from '../../books/lookups';
import { withBooks, type BookCommand } from '../../books/withBooks';

export const handOverTurn: BookCommand<'handOverTurn'> = ({ id, ...turn }, call) =>
  withBooks(call, async (books) => {
    const task = await readTask(books, id);
    const rows = await everyChildsRow(books, id, turn.date);
    await readChild(books, turn.childId);
    await enter(books, handOver(task, turn, rows, books.calendar));
  });
