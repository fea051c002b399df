import type { Books } from './books';

type Deletable = 'children' | 'tasks' | 'rewards';

export function leaveTombstone(books: Books, id: string) {
  books.save('tombstones', { id, deletedAt: books.now });
}

export function deleteForGood(books: Books, shelf: Deletable, id: string) {
  books.remove(shelf, id);
  leaveTombstone(books, id);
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
