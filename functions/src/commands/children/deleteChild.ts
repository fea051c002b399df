import type { Task } from '@domain/model/tasks';
import { rewardWithoutChild, taskWithoutChild } from '@domain/moves/children';

import type { Books } from '../../books/books';
import { enter, refreshRowsOf } from '../../books/enter';
import { allRewards, allTasks } from '../../books/queries';
import { checkWereDeleted, deleteForGood, deleteTaskForGood } from '../../books/tombstones';
import { withBooks, type BookCommand } from '../../books/withBooks';

async function takeOffTask(books: Books, task: Task, childId: string) {
  const left = taskWithoutChild(task, childId);
  // Even a shared chore that is no longer theirs may be claimed by them today.
  if (left === task && (task.archived || task.sharing === 'each')) return;
  if (left) return enter(books, { task: left });
  deleteTaskForGood(books, task);
  await refreshRowsOf(books, task.id);
}

/** The child goes at once. Their history follows in pages, as upkeep. */
export const deleteChild: BookCommand<'deleteChild'> = ({ id }, call) =>
  withBooks(call, async (books) => {
    if (!(await books.get('children', id))) return checkWereDeleted(books, [id], 'childGone');
    const [tasks, rewards] = await Promise.all([books.list(allTasks()), books.list(allRewards())]);
    await books.freeDevicesOf(id);

    const { pauses, purging } = books.family;
    books.changeFamily({ pauses: pauses.filter((pause) => pause.childId !== id), purging: [...purging, id] });
    deleteForGood(books, 'children', id);
    books.save('rewards', ...rewards.map((reward) => rewardWithoutChild(reward, id)));
    await Promise.all(tasks.map((task) => takeOffTask(books, task, id)));
  });
