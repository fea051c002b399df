import { dequal } from 'dequal/lite';

import { savedQueueIn, type QueuedAction } from '@/services/savedQueue';

import type { CopyKeeper } from './copyKeeper';
import type { ClientState, Core } from './state';

const idOf = (entry: QueuedAction) => entry.action.id;
const inLine = (entries: QueuedAction[]) => entries.sort((a, b) => a.place - b.place);

const without = ({ queue, unsavedActions }: ClientState, id: string) => ({
  queue: queue.filter((entry) => idOf(entry) !== id),
  unsavedActions: unsavedActions.filter((other) => other !== id),
});

/**
 * Keeps the queue in the store and the one in storage the same. Storage has the last word, since browser
 * tabs share it. Call one of these at a time.
 */
export function createQueueKeeper({ store, platform }: Core, copyKeeper: CopyKeeper) {
  const saved = savedQueueIn(platform.storage);
  /** Finished with, though storage would not let go of them. */
  const leftovers = new Set<string>();
  let lostIds: string[] = [];

  const familyNow = () => store.getState().copy.family?.id;

  async function put(entry: QueuedAction) {
    if (entry.familyId !== familyNow()) return;
    // When storage is full the copy makes way: the server has that, and nobody has this.
    const isSaved = (await saved.write(entry)) || (await copyKeeper.erase().then(() => saved.write(entry)));
    if (entry.familyId !== familyNow()) return;
    store.setState((state) => {
      const { queue, unsavedActions } = without(state, idOf(entry));
      return {
        queue: inLine([...queue, entry]),
        unsavedActions: isSaved ? unsavedActions : [...unsavedActions, idOf(entry)],
      };
    });
  }

  async function remove(familyId: string, id: string) {
    if (!(await saved.remove(familyId, id))) leftovers.add(id);
    store.setState((state) => without(state, id));
  }

  return {
    put,
    erase: saved.erase,
    remove: (entry: QueuedAction) => remove(entry.familyId, idOf(entry)),

    /** False if storage keeps it, from where the next launch would send it after all. */
    async withdraw(entry: QueuedAction) {
      const isGone = await saved.remove(entry.familyId, idOf(entry));
      if (isGone) store.setState((state) => without(state, idOf(entry)));
      return isGone;
    },

    /** Takes over what storage holds, and saves again what only the store has. False if it could not look. */
    async reload() {
      const familyId = familyNow();
      const found = familyId && (await saved.read(familyId));
      if (!familyId || familyId !== familyNow()) return true;
      if (!found) return false;

      const { queue, unsavedActions, queueUnreadable } = store.getState();
      const onlyHere = queue.filter((entry) =>
        [...unsavedActions, ...found.damagedIds].includes(idOf(entry)),
      );
      const counts = (id: string) => !leftovers.has(id) && !onlyHere.some((entry) => idOf(entry) === id);
      lostIds = found.damagedIds.filter(counts);
      const reloaded = {
        queue: inLine([...found.entries.filter((entry) => counts(idOf(entry))), ...onlyHere]),
        queueUnreadable: lostIds.length > 0,
      };
      if (!dequal(reloaded, { queue, queueUnreadable })) store.setState(reloaded);
      for (const entry of onlyHere) await put(entry);
      return true;
    },

    async discardUnreadable() {
      const familyId = familyNow();
      if (familyId) await Promise.all(lostIds.map((id) => remove(familyId, id)));
      store.setState({ queueUnreadable: false });
    },
  };
}
