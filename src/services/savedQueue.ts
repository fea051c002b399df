import type { ChildAction } from '@domain/model/tasks';
import type { Refused } from '@domain/refusals';

import type { Storage } from './platform';
import { seal, unseal } from './sealed';

export interface QueuedAction {
  action: ChildAction;
  familyId: string;
  /** Its place in line, which rises even when the device's clock jumps back. */
  place: number;
  /** It may have reached the server, so an undo must follow it rather than remove it. */
  sent: boolean;
  /** The server's no, kept until someone has seen it. */
  refused: Refused | null;
}

const FORMAT = 1;
const PREFIX = 'tidyfinch.queue.';

const prefixOf = (familyId: string) => `${PREFIX}${familyId}.`;

// A key for each action: damage to one costs no other, and two browser tabs cannot overwrite each other.
const keyOf = (familyId: string, id: string) => prefixOf(familyId) + id;

const succeeds = (change: Promise<void>) =>
  change.then(
    () => true,
    () => false,
  );

export function savedQueueIn(storage: Storage) {
  const keysUnder = async (prefix: string) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  return {
    /** Null when storage cannot even say what it holds. */
    async read(familyId: string) {
      const keys = await keysUnder(prefixOf(familyId)).catch(() => null);
      if (!keys) return null;
      const entries: QueuedAction[] = [];
      const damagedIds: string[] = [];
      await Promise.all(
        keys.map(async (key) => {
          const text = await storage.getItem(key).catch(() => '');
          const entry = unseal<QueuedAction>(FORMAT, text);
          if (entry && key === keyOf(entry.familyId, entry.action.id)) entries.push(entry);
          // Null is no damage: another tab has just sent it.
          else if (text !== null) damagedIds.push(key.slice(prefixOf(familyId).length));
        }),
      );
      return { entries, damagedIds };
    },

    write: (entry: QueuedAction) =>
      succeeds(storage.setItem(keyOf(entry.familyId, entry.action.id), seal(FORMAT, entry))),

    remove: (familyId: string, id: string) => succeeds(storage.removeItem(keyOf(familyId, id))),

    /** Every family's. */
    async erase() {
      const keys = await keysUnder(PREFIX).catch(() => []);
      await Promise.allSettled(keys.map((key) => storage.removeItem(key)));
    },
  };
}
