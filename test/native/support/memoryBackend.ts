import { randomUUID } from 'node:crypto';
import { inTurn } from '@/stores/inTurn';
import { Refusal } from '@domain/refusals';
import { MemoryFamily } from '../../../dev/sample/memoryFamily';
import { planning } from '../../support/planning';

/** Thursday morning in the family's zone. The app corrects its own clock to this one. */
const NOW = Date.parse('2027-01-07T09:00:00Z');

const FAMILY = {
  format: 1,
  ownerIdentity: 'owner',
  name: 'The Parkers',
  palette: 'meadow',
  language: 'en',
  timeZone: 'UTC',
  weekStart: 1,
  closedThrough: '2027-01-06',
  lastSyncDay: '2027-01-07',
  pauses: [],
  purging: [],
  pinLockedUntil: null,
  pinVersion: 1,
  createdAt: NOW,
};

/**
 * A backend that runs the real commands on one family in memory. Account commands have no such version:
 * they are answered from `answers`, which a test may add to, and which may throw a `Refusal`.
 */
export function memoryBackend({ signedIn = true, hasFamily = true } = {}) {
  const familyId = randomUUID();
  const books = new MemoryFamily({ ...FAMILY, id: familyId });
  const account = { id: 'owner', familyId: hasFamily ? familyId : null };
  const deviceId = randomUUID();
  const device = {
    label: 'iPhone',
    email: 'parent@example.com',
    founder: true,
    role: 'shared',
    childId: null,
  };
  books.devices = [{ ...device, id: deviceId, parentUntil: 0, createdAt: NOW }];
  const quiet = { onReport: false, onRequest: false, byEmail: false, dailyReminder: null, deviceTokens: [] };
  books.shelf('prefs').set('notifications', { id: 'notifications', familyId, ...quiet });

  const listeners = new Set<() => void>();
  const next = inTurn();
  /** Tells the app of any change, also one that a test made to `books` directly. */
  const publish = () => [...listeners].forEach((tell) => tell());

  function listen(tell) {
    listeners.add(tell);
    queueMicrotask(tell);
    return () => listeners.delete(tell);
  }

  function documentAt(path) {
    const [root, , shelf, id] = path.split('/');
    if (root === 'accounts') return shelf ? books.devices.find((other) => other.id === id) : { ...account };
    return shelf ? books.shelf(shelf).get(id) : books.family;
  }

  function listAt({ path, limit = Infinity, ...query }, after?) {
    const from = path.split('/')[2];
    const all = from === 'devices' ? books.devices : books.list({ from, ...query });
    const start = all.findIndex(({ id }) => id === after?.id) + 1;
    return all.slice(start, start + limit);
  }

  const answers = {
    requestCode() {},
    verifyCode: () => ({ token: 'token' }),
    findInvitations: () => [],
    createFamily: () => ((account.familyId = familyId), { pinVersion: 1 }),
    unlock({ pin }) {
      if (pin !== '1234') throw new Refusal('wrongPin', { triesLeft: 4 });
      return { pinVersion: 1 };
    },
    renewParentMode() {},
    lock() {},
    signOut() {},
  };

  const send = (name, input) =>
    next(async () => {
      books.now += 1;
      return name in answers ? answers[name](input) : books.run(name, input);
    }).finally(publish);

  const setSignedIn = async (value) => ((signedIn = value), publish());

  const backend = {
    watchUser: (listener) => listen(() => listener(signedIn ? account.id : null)),
    deviceId: async () => deviceId,
    signIn: () => setSignedIn(true),
    signOut: () => setSignedIn(false),
    call: jest.fn(({ name, input }) =>
      send(name, input).then(
        (result) => ({ ok: true, result, now: books.now }),
        (error) =>
          error instanceof Refusal
            ? { ok: false, refused: error.refused, now: books.now }
            : Promise.reject(error),
      ),
    ),
    async update(path, fields) {
      const [, , shelf, id] = path.split('/');
      const updated = { ...documentAt(path), ...fields };
      if (shelf) books.shelf(shelf).set(id, updated);
      else books.family = updated;
      publish();
      return true;
    },
    watchDocument: (path, observer) => listen(() => observer.next(documentAt(path) ?? null)),
    watchList: (source, observer) => listen(() => observer.next(listAt(source))),
    readList: async (source, after) => listAt(source, after),
    async reconnect() {},
  };

  return {
    backend,
    books,
    answers,
    publish,
    ...planning({ send, today: () => books.calendar.today, now: () => books.now }),
  };
}
