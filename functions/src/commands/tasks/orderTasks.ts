import { checkWereDeleted } from '../../books/tombstones';
import { withBooks, type BookCommand } from '../../books/withBooks';

/** No revision moves: an editor open on another phone has nothing to lose by a new order. */
export const orderTasks: BookCommand<'orderTasks'> = ({ ids }, call) =>
  withBooks(call, async (books) => {
    const tasks = await books.getMany('tasks', ids);
    const missing = ids.filter((id) => !tasks.some((task) => task.id === id));
    await checkWereDeleted(books, missing, 'taskGone');
    books.save('tasks', ...tasks.map((task, order) => ({ ...task, order })));
  });
