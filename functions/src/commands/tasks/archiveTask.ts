import { checkRoom } from '@domain/moves/room';
import { setArchived } from '@domain/moves/tasks';

import { enter } from '../../books/enter';
import { readTask } from '../../books/lookups';
import { runningTasks } from '../../books/queries';
import { withBooks, type BookCommand } from '../../books/withBooks';

export const archiveTask: BookCommand<'archiveTask'> = ({ id, revision, archived }, call) =>
  withBooks(call, async (books) => {
    const outcome = setArchived(await readTask(books, id), revision, archived, books.today);
    if (outcome.task && !archived) checkRoom('tasks', (await books.list(runningTasks())).length + 1);
    await enter(books, outcome);
  });
