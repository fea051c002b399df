import type { Day } from '@domain/days';
import type { OccurrenceKey, Task } from '@domain/model/tasks';
import type { Card } from '@domain/moves/reports';
import type { Wish } from '@domain/moves/requests';
import { findOccurrence, occurrenceId, type Situation } from '@domain/occurrences';
import { Refusal } from '@domain/refusals';

import type { Books } from './books';
import { orRefuse } from './guards';
import { allChildren } from './queries';

export const readTask = async (books: Books, id: string) =>
  orRefuse(await books.get('tasks', id), 'taskGone');

export const readChild = async (books: Books, id: string) =>
  orRefuse(await books.get('children', id), 'childGone');

export async function checkChildrenExist(books: Books, ids: string[]) {
  if ((await books.getMany('children', ids)).length < ids.length) throw new Refusal('childGone');
}

export const isShared = (task: Task | undefined): task is Task =>
  task !== undefined && task.sharing !== 'each';

/** Read by id, stored or not, so that two transactions racing for a shared chore conflict. */
export async function everyChildsRow(books: Books, taskId: string, date: Day) {
  const children = await books.list(allChildren());
  return books.getMany(
    'occurrences',
    children.map((child) => occurrenceId({ taskId, childId: child.id, date })),
  );
}

export async function readCard(
  books: Books,
  key: OccurrenceKey,
): Promise<Card & Situation & Pick<Task, 'sharing'>> {
  const [task, child, ownRow] = await Promise.all([
    books.get('tasks', key.taskId),
    books.get('children', key.childId),
    books.getMany('occurrences', [occurrenceId(key)]),
  ]);
  const sharing = (task ?? (await books.get('tombstones', key.taskId)))?.sharing ?? 'each';
  const rows = sharing === 'each' ? ownRow : await everyChildsRow(books, key.taskId, key.date);
  const situation = { task, rows, calendar: books.calendar };
  return {
    ...situation,
    sharing,
    child: orRefuse(child, 'childGone'),
    row: orRefuse(findOccurrence(key, situation), 'taskGone'),
    now: books.now,
  };
}

export async function readWish(books: Books, requestId: string): Promise<Wish> {
  const request = orRefuse(await books.get('requests', requestId), 'changed');
  return { request, child: await readChild(books, request.childId), now: books.now };
}
