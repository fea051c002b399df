import type { Task } from '@domain/model/tasks';
import { Refusal, type RefusalReason } from '@domain/refusals';

import type { Books } from './books';

type Deletable = 'children' | 'tasks' | 'rewards';

export function leaveTombstone(books: Books, id: string) {
  books.save('tombstones', { id, deletedAt: books.now });
}

export function deleteForGood(books: Books, shelf: Exclude<Deletable, 'tasks'>, id: string) {
  books.remove(shelf, id);
  leaveTombstone(books, id);
}

export function deleteTaskForGood(books: Books, { id, sharing }: Task) {
  books.remove('tasks', id);
  books.save('tombstones', { id, deletedAt: books.now, sharing });
}

/** Tells what this family has deleted, which a repeat may still name, from what it never had. */
export async function checkWereDeleted(books: Books, ids: string[], otherwise: RefusalReason) {
  if ((await books.getMany('tombstones', ids)).length < ids.length) throw new Refusal(otherwise);
}

/** The items whose ids are neither in use nor deleted, each once. */
export async function neverCreated<Item extends { id: string }>(
  books: Books,
  shelf: Deletable,
  items: Item[],
) {
  const fresh = new Map(items.map((item) => [item.id, item]));
  const ids = [...fresh.keys()];
  const known = await Promise.all([books.getMany(shelf, ids), books.getMany('tombstones', ids)]);
  for (const { id } of known.flat()) fresh.delete(id);
  return [...fresh.values()];
}
