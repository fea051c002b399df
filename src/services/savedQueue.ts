import type { ChildAction } from '@domain/model/tasks';
import type { Refused } from '@domain/refusals';

import type { Storage } from './platform';
import { seal, unseal } from './sealed';

export interface QueuedAction {
  action: ChildAction;
  familyId: string;
  /** Its place in line. Device clocks jump, so time cannot tell. */
  place: number;
  /** It may have reached the server, so an undo must follow it rather than remove it. */
  sent: boolean;
  /** The server's no, kept until someone has seen it. */
  refused: Refused | null;
}

const FORMAT = 1;
const PREFIX = 'tidyfinch.queue.';

// A key for each action: damage to one costs no other, and two browser tabs cannot overwrite each other.
const keyOf = ({ familyId, action }: QueuedAction) => `${PREFIX}${familyId}.${action.id}`;

export function savedQueueIn(storage: Storage) {
  const keysUnder = async (prefix: string) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const discard = (keys: string[]) => Promise.allSettled(keys.map((key) => storage.removeItem(key)));

  return {
    discard,

    async read(familyId: string) {
      const keys = await keysUnder(`${PREFIX}${familyId}.`);
      const entries = await Promise.all(
        keys.map(async (key) => unseal<QueuedAction>(FORMAT, await storage.getItem(key))),
      );
      return {
        entries: entries.filter((entry) => entry !== undefined).sort((a, b) => a.place - b.place),
        damagedKeys: keys.filter((_, index) => !entries[index]),
      };
    },

    /** False when storage refused. */
    write: (entry: QueuedAction) =>
      storage.setItem(keyOf(entry), seal(FORMAT, entry)).then(
        () => true,
        () => false,
      ),

    remove: (entry: QueuedAction) => discard([keyOf(entry)]),

    erase: async () => discard(await keysUnder(PREFIX).catch(() => [])),
  };
}
