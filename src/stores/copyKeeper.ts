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
  let timer: ReturnType<typeof setTimeout> | undefined;

  const save = () =>
    next(async () => {
      const { copy } = store.getState();
      if (isWhole(copy)) written = (await saved.write(copy, written)) ? copy : null;
    });

  return {
    read: async () => (written = await saved.read()),

    erase: () =>
      next(async () => {
        written = null;
        await saved.erase();
      }),

    run() {
      const stops = [
        watch(
          (state) => state.copy,
          () => {
            clearTimeout(timer);
            timer = setTimeout(save, written ? SAVE_AFTER : 0);
          },
        ),
        watch((state) => state.inFront, save),
      ];
      return () => {
        clearTimeout(timer);
        stops.forEach((stop) => stop());
      };
    },
  };
}

export type CopyKeeper = ReturnType<typeof createCopyKeeper>;
