import { changeTask } from '@domain/moves/tasks';

import { enter } from '../../books/enter';
import { checkChildrenExist, readTask } from '../../books/lookups';
import { withBooks, type BookCommand } from '../../books/withBooks';

export const editTask: BookCommand<'editTask'> = ({ id, revision, fields }, call) =>
  withBooks(call, async (books) => {
    const task = await readTask(books, id);
    await checkChildrenExist(books, fields.childIds);
    await enter(books, changeTask(task, revision, fields, books.today));
  });
