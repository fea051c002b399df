import { refreshRowsOf } from '../../books/enter';
import { checkWereDeleted, deleteTaskForGood } from '../../books/tombstones';
import { withBooks, type BookCommand } from '../../books/withBooks';

/** Its history stays, and so does a report that waits for a parent. */
export const deleteTask: BookCommand<'deleteTask'> = ({ id }, call) =>
  withBooks(call, async (books) => {
    const task = await books.get('tasks', id);
    if (!task) return checkWereDeleted(books, [id], 'taskGone');
    deleteTaskForGood(books, task);
    await refreshRowsOf(books, id);
  });
