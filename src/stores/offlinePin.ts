import { seal, unseal } from '@/services/sealed';
import type { Grant } from '@domain/commands/account';
import { PIN } from '@domain/limits';

import { OFFLINE, type Outcome } from './server';
import type { Core } from './state';

interface KeptPin {
  familyId: string;
  pinVersion: number;
  salt: string;
  hash: string;
  failures: number;
  lockedUntil: number;
}

const KEY = 'tidyfinch.pin';
const FORMAT = 1;

/** A phone's own check of the PIN. It opens parent mode only for reading: the server grants nothing. */
export function createOfflinePin({ store, platform: { vault, newId }, serverNow }: Core) {
  const forget = async () => vault?.removeItem(KEY).catch(() => {});

  async function read() {
    const kept = vault && unseal<KeptPin>(FORMAT, await vault.getItem(KEY).catch(() => null));
    const { family } = store.getState().copy;
    if (!kept || !family) return undefined;
    if (kept.familyId === family.id && kept.pinVersion >= family.pinVersion) return kept;
    await forget();
    return undefined;
  }

  async function write(kept: KeptPin) {
    // A hash whose failures cannot be counted would allow endless guesses.
    await vault?.setItem(KEY, seal(FORMAT, kept)).catch(forget);
    store.setState({ offlinePinLockedUntil: kept.lockedUntil });
  }

  return {
    forget,

    /** Drops the hash of a PIN that has changed, and brings back a lock that outlived a restart. */
    async refresh() {
      store.setState({ offlinePinLockedUntil: (await read())?.lockedUntil ?? 0 });
    },

    async keep(familyId: string, pin: string, { pinVersion }: Grant) {
      if (!vault) return;
      const salt = newId();
      await write({
        familyId,
        pinVersion,
        salt,
        hash: await vault.digest(salt + pin),
        failures: 0,
        lockedUntil: 0,
      });
    },

    async check(pin: string): Promise<Outcome<Grant>> {
      const kept = await read();
      if (!vault || !kept) return OFFLINE;
      // Going offline does not lift a lock that the server has set.
      const lockedUntil = Math.max(kept.lockedUntil, store.getState().copy.family?.pinLockedUntil ?? 0);
      if (lockedUntil > serverNow())
        return { ok: false, refused: { reason: 'pinLocked', until: lockedUntil } };

      if ((await vault.digest(kept.salt + pin)) === kept.hash) {
        await write({ ...kept, failures: 0 });
        return { ok: true, result: { pinVersion: kept.pinVersion } };
      }
      const triesLeft = PIN.tries - kept.failures - 1;
      if (triesLeft > 0) {
        await write({ ...kept, failures: kept.failures + 1 });
        return { ok: false, refused: { reason: 'wrongPin', triesLeft } };
      }
      const until = serverNow() + PIN.lockFor;
      await write({ ...kept, failures: 0, lockedUntil: until });
      return { ok: false, refused: { reason: 'pinLocked', until } };
    },
  };
}

export type OfflinePin = ReturnType<typeof createOfflinePin>;
