import type { BatchResult } from '@domain/commands/activity';
import type { ItemRef } from '@domain/model/points';
import { Refusal } from '@domain/refusals';

import type { Books } from '../../books/books';

/** Fetches in two steps what the items then read one by one, however many they are. */
async function readAhead(books: Books, items: ItemRef[]) {
  const idsOf = (kind: ItemRef['kind']) => items.filter((item) => item.kind === kind).map(({ id }) => id);
  const [rows, requests] = await Promise.all([
    books.getMany('occurrences', idsOf('task')),
    books.getMany('requests', idsOf('reward')),
  ]);
  const taskIds = rows.map((row) => row.taskId);
  const childIds = [...rows, ...requests].map((item) => item.childId);
  await Promise.all([books.getMany('tasks', taskIds), books.getMany('children', childIds)]);
}

/** Works through reports and requests. One that is refused is listed, and the others still go through. */
export async function eachItem<Item extends ItemRef>(
  books: Books,
  items: Item[],
  work: (item: Item) => Promise<void>,
): Promise<BatchResult> {
  await readAhead(books, items);
  const refused: BatchResult['refused'] = [];
  for (const item of items) {
    try {
      await work(item);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.push({ id: item.id, ...error.refused });
    }
  }
  return { refused };
}
