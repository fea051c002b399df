import { isDeepStrictEqual } from 'node:util';

import { calendarOf, todayOf } from '@domain/calendar';
import type { Day, Instant } from '@domain/days';
import type { CollectionName, Query } from '@domain/model/collections';
import type { Occurrence } from '@domain/model/tasks';

import type { Shelf, Shelves, StorageTransaction, StoredFamily, Write } from './storage';

interface Slot<S extends Shelf> {
  /** As read, with undefined for a document known to be missing. A blind write has no entry here. */
  read: Map<string, Shelves[S] | undefined>;
  written: Map<string, Shelves[S] | undefined>;
}

/**
 * One family's data during one transaction. Nothing is fetched twice, writes wait for the end, and a
 * document that ends as it was read is not written. `get` sees earlier writes; `list` does not.
 */
export class Books {
  readonly today: Day;
  family: StoredFamily;

  private readonly slots = new Map<Shelf, Slot<Shelf>>();
  private readonly lists = new Map<string, Promise<unknown>>();
  private readonly freedDeviceIds: string[] = [];

  constructor(
    private readonly transaction: StorageTransaction,
    private readonly familyAsRead: StoredFamily,
    readonly now: Instant,
  ) {
    this.family = familyAsRead;
    this.today = todayOf(familyAsRead, now);
  }

  get calendar() {
    return calendarOf(this.family, this.today);
  }

  async get<S extends Shelf>(shelf: S, id: string) {
    return (await this.getMany(shelf, [id])).at(0);
  }

  /** Those that exist. */
  async getMany<S extends Shelf>(shelf: S, ids: string[]): Promise<Shelves[S][]> {
    const { read, written } = this.slot(shelf);
    const unread = [...new Set(ids)].filter((id) => !read.has(id));
    if (unread.length > 0) {
      const found = await this.transaction.getMany(shelf, unread);
      for (const id of unread) read.set(id, undefined);
      for (const doc of found) read.set(doc.id, doc);
    }
    return ids.map((id) => (written.has(id) ? written : read).get(id)).filter((doc) => doc !== undefined);
  }

  async list<C extends CollectionName>(query: Query<C>) {
    const key = JSON.stringify(query);
    if (!this.lists.has(key)) this.lists.set(key, this.transaction.list(query));
    const docs = (await this.lists.get(key)) as Shelves[C][];
    for (const doc of docs) this.slot(query.from).read.set(doc.id, doc);
    return docs;
  }

  save<S extends Shelf>(shelf: S, ...docs: Shelves[S][]) {
    for (const doc of docs) this.slot(shelf).written.set(doc.id, doc);
  }

  remove(shelf: Shelf, ...ids: string[]) {
    for (const id of ids) this.slot(shelf).written.set(id, undefined);
  }

  changeFamily(change: Partial<StoredFamily>) {
    this.family = { ...this.family, ...change };
  }

  async freeDevicesOf(childId: string) {
    this.freedDeviceIds.push(...(await this.transaction.deviceIdsOf(childId)));
  }

  /** The saved occurrences whose status differs from the stored one. */
  movedRows(): Occurrence[] {
    const { read, written } = this.slot('occurrences');
    return [...written.values()]
      .filter((row) => row !== undefined)
      .filter((row) => row.status !== (read.get(row.id)?.status ?? 'void'));
  }

  flush() {
    const writes = [...this.slots].flatMap(([shelf, { read, written }]) =>
      [...written]
        .filter(([id, doc]) => !(read.has(id) && isDeepStrictEqual(doc, read.get(id))))
        .map(([id, doc]): Write => ({ shelf, id, doc, before: read.get(id) })),
    );
    const family = isDeepStrictEqual(this.family, this.familyAsRead) ? undefined : this.family;
    this.transaction.write({ family, writes, freedDeviceIds: this.freedDeviceIds });
  }

  private slot<S extends Shelf>(shelf: S) {
    if (!this.slots.has(shelf)) this.slots.set(shelf, { read: new Map(), written: new Map() });
    return this.slots.get(shelf) as Slot<S>;
  }
}
