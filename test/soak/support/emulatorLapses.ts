import { isDeepStrictEqual } from 'node:util';

import { byId } from './audit';

async function readList(db, { path, where = [], orderBy, limit }) {
  let query = where.reduce((narrowed, filter) => narrowed.where(...filter), db.collection(path));
  if (orderBy) query = query.orderBy(...orderBy);
  if (limit) query = query.limit(limit);
  return (await query.get()).docs.map((doc) => doc.data());
}

/**
 * When a write meets a listener that is just starting, the emulator now and then drops the write or garbles
 * the stream. `mend` restarts the connection only if the SDK itself is behind the database twice running, so
 * an update that reached the app and was lost there still fails the test.
 */
export function watchForLapses(documents, db) {
  const listeners = new Set();

  const watching = (method, read, comparable) => (target, observer) => {
    const listener = { read: async () => comparable(await read(target)), heard: undefined, timesBehind: 0 };
    listeners.add(listener);
    const stop = documents[method](target, {
      stalled: observer.stalled,
      ended: () => (listeners.delete(listener), observer.ended()),
      next(value) {
        Object.assign(listener, { heard: comparable(value), timesBehind: 0 });
        observer.next(value);
      },
    });
    return () => (listeners.delete(listener), stop());
  };

  const readDocument = async (path) => (await db.doc(path).get()).data() ?? null;

  return {
    documents: {
      ...documents,
      watchDocument: watching('watchDocument', readDocument, (doc) => doc),
      watchList: watching('watchList', (source) => readList(db, source), byId),
    },

    async mend() {
      for (const listener of listeners) {
        const stored = await listener.read();
        listener.timesBehind = isDeepStrictEqual(listener.heard, stored) ? 0 : listener.timesBehind + 1;
      }
      if (![...listeners].some(({ timesBehind }) => timesBehind > 1)) return;
      console.log('A listener is 20 seconds behind the emulator, so its connection is restarted.');
      await documents.reconnect();
    },
  };
}
