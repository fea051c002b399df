import type { InputOf } from '@domain/commands/catalog';
import { checkRoom } from '@domain/moves/room';
import { newTask } from '@domain/moves/tasks';

import type { Books } from '../../books/books';
import { checkChildrenExist } from '../../books/lookups';
import { allRewards, runningTasks } from '../../books/queries';
import { neverCreated } from '../../books/tombstones';
import { withBooks, type BookCommand } from '../../books/withBooks';

type Additions = InputOf<'addToPlan'>;

async function addTasks(books: Books, added: Additions['tasks']) {
  const running = await books.list(runningTasks());
  checkRoom('tasks', running.length + added.length);
  const firstOrder = Math.max(-1, ...running.map((task) => task.order)) + 1;
  added.forEach(({ id, fields }, index) => {
    const identity = { id, familyId: books.family.id, order: firstOrder + index, createdAt: books.now };
    books.save('tasks', newTask(fields, identity, books.calendar));
  });
}

async function addRewards(books: Books, added: Additions['rewards']) {
  checkRoom('rewards', (await books.list(allRewards())).length + added.length);
  for (const { id, fields } of added) {
    books.save('rewards', { ...fields, id, familyId: books.family.id, createdAt: books.now });
  }
}

export const addToPlan: BookCommand<'addToPlan'> = (input, call) =>
  withBooks(call, async (books) => {
    const [tasks, rewards] = await Promise.all([
      neverCreated(books, 'tasks', input.tasks),
      neverCreated(books, 'rewards', input.rewards),
    ]);
    await checkChildrenExist(
      books,
      [...tasks, ...rewards].flatMap(({ fields }) => fields.childIds ?? []),
    );
    if (tasks.length > 0) await addTasks(books, tasks);
    if (rewards.length > 0) await addRewards(books, rewards);
  });
