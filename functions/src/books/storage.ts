import type { Day, Instant, Month } from '@domain/days';
import type { CollectionName, Collections, Query } from '@domain/model/collections';
import type { Family } from '@domain/model/family';
import type { Task } from '@domain/model/tasks';

interface Tombstone {
  id: string;
  deletedAt: Instant;
  /** A task's. Its rows outlive it, and a shared chore still has only one claim a day. */
  sharing?: Task['sharing'];
}

/** What the server keeps under a family: all that the owner reads, and a little of its own. */
export interface Shelves extends Collections {
  /** The ids of deleted things, so that a creation delivered twice cannot bring one back. */
  tombstones: Tombstone;
}

export type Shelf = keyof Shelves;

export interface StoredFamily extends Family {
  /** The rows that a changed pause has yet to reach: those after this id, up to this day. */
  unsettled?: { afterId: string; to: Day } | null;
  /** The furthest month in which a row was stored ahead of time. */
  plannedThrough?: Month;
}

/** A document to store, or with no `doc` to delete. */
export interface Write {
  shelf: Shelf;
  id: string;
  doc: Shelves[Shelf] | undefined;
  /** As it was read, if it was and existed. */
  before: Shelves[Shelf] | undefined;
}

export interface Changes {
  family: StoredFamily | undefined;
  writes: Write[];
  /** Devices that go back to being shared. */
  freedDeviceIds: string[];
}

export interface StorageTransaction {
  family(): Promise<StoredFamily | undefined>;
  /** Those that exist. */
  getMany<S extends Shelf>(shelf: S, ids: string[]): Promise<Shelves[S][]>;
  list<C extends CollectionName>(query: Query<C>): Promise<Shelves[C][]>;
  deviceIdsOf(childId: string): Promise<string[]>;
  /** Called once, after every read. */
  write(changes: Changes): void;
}

/** Runs work on one family's data: all of it or none, and as if nothing else ran meanwhile. */
export type Storage = <Result>(work: (transaction: StorageTransaction) => Promise<Result>) => Promise<Result>;
