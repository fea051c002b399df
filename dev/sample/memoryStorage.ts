import type { Device } from '@domain/model/account';
import type { CollectionName, Query } from '@domain/model/collections';
import type { Changes, Shelf, Shelves, Storage, StoredFamily } from '@functions/books/storage';

type Scalar = string | number | boolean;

function matches<C extends CollectionName>(doc: Shelves[C], { where = [] }: Query<C>) {
  return where.every(([field, operator, wanted]) => {
    const value = doc[field] as Scalar;
    switch (operator) {
      case 'in':
        return wanted.includes(value);
      case '==':
        return value === wanted;
      case '<':
        return value < wanted;
      case '<=':
        return value <= wanted;
      case '>':
        return value > wanted;
      case '>=':
        return value >= wanted;
    }
  });
}

/** One family's data in memory. Transactions must be run one after another. */
export class MemoryStorage {
  devices: Pick<Device, 'id' | 'role' | 'childId'>[] = [];
  private readonly shelves = new Map<Shelf, Map<string, Shelves[Shelf]>>();

  constructor(public family: StoredFamily) {}

  shelf<S extends Shelf>(name: S) {
    if (!this.shelves.has(name)) this.shelves.set(name, new Map());
    return this.shelves.get(name) as Map<string, Shelves[S]>;
  }

  all<S extends Shelf>(name: S) {
    return [...this.shelf(name).values()];
  }

  everything() {
    return [...this.shelves.keys()].flatMap((shelf) => this.all(shelf).map((doc) => ({ shelf, doc })));
  }

  list<C extends CollectionName>(query: Query<C>) {
    const [field, direction] = query.orderBy ?? ['id', 'asc'];
    const isBefore = (a: Shelves[C], b: Shelves[C]) =>
      a[field] === b[field] ? a.id < b.id : a[field] < b[field];
    return this.all(query.from)
      .filter((doc) => matches(doc, query))
      .sort((a, b) => (isBefore(a, b) === (direction === 'asc') ? -1 : 1))
      .slice(0, query.limit);
  }

  readonly transact: Storage = (work) =>
    work({
      family: async () => this.family,
      getMany: async (name, ids) =>
        ids.map((id) => this.shelf(name).get(id)).filter((doc) => doc !== undefined),
      list: async (query) => this.list(query),
      deviceIdsOf: async (childId) =>
        this.devices.filter((device) => device.childId === childId).map(({ id }) => id),
      write: (changes) => this.write(changes),
    });

  private write({ family, writes, freedDeviceIds }: Changes) {
    if (family) this.family = family;
    for (const { shelf, id, doc } of writes) {
      if (doc) this.shelf(shelf).set(id, doc);
      else this.shelf(shelf).delete(id);
    }
    this.devices = this.devices.map((device) =>
      freedDeviceIds.includes(device.id) ? { ...device, role: 'shared', childId: null } : device,
    );
  }
}
