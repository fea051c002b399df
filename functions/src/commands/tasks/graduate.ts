import { setGraduated } from '@domain/moves/tasks';

import { enter } from '../../books/enter';
import { readChild, readTask } from '../../books/lookups';
import { withBooks, type BookCommand } from '../../books/withBooks';

export const graduate: BookCommand<'graduate'> = ({ id, ...graduation }, call) =>
  withBooks(call, async (books) => {
    const task = await readTask(books, id);
    await readChild(books, graduation.childId);
    await enter(books, setGraduated(task, graduation, books.now));
  });
