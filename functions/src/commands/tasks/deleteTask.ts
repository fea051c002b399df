import { refreshRowsOf } from '../../books/enter';
import { deleteForGood } from '../../books/tombstones';
import { withBooks, type BookCommand } from '../../books/withBooks';

/** Its history stays, and so does a report that waits for a parent. */
export const deleteTask: BookCommand<'deleteTask'> = ({ id }, call) =>
  withBooks(call, async (books) => {
    if (!(await books.get('tasks', id))) return;
    deleteForGood(books, 'tasks', id);
    await refreshRowsOf(books, id);
  });
