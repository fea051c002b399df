import type { Account, Device } from '@domain/model/account';
import type { Child, Family, NotificationPrefs } from '@domain/model/family';
import type { Reward, RewardRequest } from '@domain/model/points';
import type { Occurrence, Summary, Task } from '@domain/model/tasks';

import type { Storage } from './platform';
import { seal, unseal } from './sealed';

/** What a device keeps of its family. No part grows with the family's age. */
export interface FamilyCopy {
  account: Account;
  device: Device;
  family: Family;
  prefs: NotificationPrefs;
  children: Child[];
  /** Not the archived ones. */
  tasks: Task[];
  rewards: Reward[];
  /** Stored rows of days not yet closed. */
  occurrences: Occurrence[];
  reports: Occurrence[];
  pendingRequests: RewardRequest[];
  weekRequests: RewardRequest[];
  /** This month's and the three before. */
  summaries: Summary[];
  /** The server's clock minus the device's. */
  clockOffset: number;
}

export type Part = keyof FamilyCopy;

const KB = 1000;

/** Room for each part in characters, which keeps a key under 1 MB and the whole under 3 MB. */
const ROOM: Record<Part, number> = {
  account: KB,
  device: 2 * KB,
  family: 10 * KB,
  prefs: 10 * KB,
  children: 50 * KB,
  tasks: 600 * KB,
  rewards: 100 * KB,
  occurrences: 600 * KB,
  reports: 300 * KB,
  pendingRequests: 100 * KB,
  weekRequests: 100 * KB,
  summaries: 700 * KB,
  clockOffset: KB,
};

const PARTS = Object.keys(ROOM) as Part[];
const FORMAT = 1;

const keyOf = (part: Part) => `tidyfinch.copy.${part}`;

export const isWhole = (copy: Partial<FamilyCopy>): copy is FamilyCopy =>
  PARTS.every((part) => copy[part] !== undefined);

interface SavedPart {
  familyId: string;
  content: FamilyCopy[Part];
}

/** A list too long for its room keeps its end, which is its newest; the server fills in the rest. */
function sealToFit(part: Part, { familyId, content }: SavedPart): string {
  const text = seal(FORMAT, { familyId, content });
  if (text.length <= ROOM[part] || !Array.isArray(content)) return text;
  return sealToFit(part, { familyId, content: content.slice(Math.ceil(content.length / 4)) });
}

export function savedCopyIn(storage: Storage) {
  const erase = () => Promise.allSettled(PARTS.map((part) => storage.removeItem(keyOf(part))));

  return {
    erase,

    /** Null unless every part is sound and of one family. The server has it all anyway. */
    async read(): Promise<FamilyCopy | null> {
      const texts = await Promise.all(PARTS.map((part) => storage.getItem(keyOf(part)).catch(() => null)));
      const saved = texts.map((text) => unseal<SavedPart>(FORMAT, text));
      const copy: Partial<FamilyCopy> = Object.fromEntries(
        PARTS.map((part, index) => [part, saved[index]?.content]),
      );
      return isWhole(copy) && saved.every((part) => part?.familyId === copy.family.id) ? copy : null;
    },

    /** Writes the parts that differ from `before`. False when storage refused, and then no copy is left. */
    async write(copy: FamilyCopy, before: FamilyCopy | null) {
      const writes = PARTS.filter((part) => copy[part] !== before?.[part]).map((part) =>
        storage.setItem(keyOf(part), sealToFit(part, { familyId: copy.family.id, content: copy[part] })),
      );
      const written = (await Promise.allSettled(writes)).every(({ status }) => status === 'fulfilled');
      if (!written) await erase();
      return written;
    },
  };
}
