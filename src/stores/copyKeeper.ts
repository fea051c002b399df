import type { Stop } from '@/services/backend';
import { isWhole, savedCopyIn, type FamilyCopy } from '@/services/savedCopy';

import { inTurn } from './inTurn';
import type { Core } from './state';

/** Long enough to stay out of the frame that answers a tap. */
const SAVE_AFTER = 100;

/** Keeps the saved copy in step with the store. */
export function createCopyKeeper({ store, platform, watch }: Core) {
  const saved = savedCopyIn(platform.storage);
  const next = inTurn();
  let written: FamilyCopy | null = null;
  let cancelSave: Stop | undefined;

  const save = () =>
    next(async () => {
      const { copy, unsavedActions } = store.getState();
      // The queue has the first claim on any room that comes free.
      if (!isWhole(copy) || unsavedActions.length > 0) return;
      written = (await saved.write(copy, written)) ? copy : null;
    });

  function saveSoon() {
    cancelSave?.();
    cancelSave = platform.after(written ? SAVE_AFTER : 0, save);
  }

  return {
    read: async () => (written = await saved.read()),

    erase: () =>
      next(async () => {
        written = null;
        await saved.erase();
      }),

    run() {
      const stops = [
        watch((state) => state.copy, saveSoon),
        watch((state) => state.unsavedActions, saveSoon),
        watch((state) => state.inFront, save),
      ];
      return () => {
        cancelSave?.();
        stops.forEach((stop) => stop());
      };
    },
  };
}

export type CopyKeeper = ReturnType<typeof createCopyKeeper>;
