import { savedQueueIn, type QueuedAction } from '@/services/savedQueue';
import type { ChildAction, OccurrenceKey } from '@domain/model/tasks';
import { occurrenceId } from '@domain/occurrences';

import type { CopyKeeper } from './copyKeeper';
import { inTurn } from './inTurn';
import type { Server } from './server';
import { withNewer } from './sharing';
import type { ClientState, Core } from './state';

const without = ({ queue, unsavedActions }: ClientState, id: string) => ({
  queue: queue.filter((entry) => entry.action.id !== id),
  unsavedActions: unsavedActions.filter((other) => other !== id),
});

/** A child's actions are saved, shown, sent, and removed only on the server's answer, online or not. */
export function createQueue({ store, platform, serverNow }: Core, server: Server, copyKeeper: CopyKeeper) {
  const saved = savedQueueIn(platform.storage);
  // Changes take turns so that an undo cannot remove a report in the instant it is being sent.
  const change = inTurn();
  const sending = inTurn();
  let damagedKeys: string[] = [];

  const isCurrent = (familyId: string) => store.getState().copy.family?.id === familyId;
  const pending = () => store.getState().queue.filter((entry) => !entry.refused);

  async function put(entry: QueuedAction) {
    // When storage is full the copy makes way: the server has that, and nobody has this.
    const isSaved = (await saved.write(entry)) || (await copyKeeper.erase().then(() => saved.write(entry)));
    if (!isCurrent(entry.familyId)) return;
    store.setState((state) => {
      const { queue, unsavedActions } = without(state, entry.action.id);
      return {
        queue: [...queue, entry].sort((a, b) => a.place - b.place),
        unsavedActions: isSaved ? unsavedActions : [...unsavedActions, entry.action.id],
      };
    });
  }

  async function remove(entry: QueuedAction) {
    await saved.remove(entry);
    store.setState((state) => without(state, entry.action.id));
  }

  const takeNext = () =>
    change(async () => {
      const [first] = pending();
      const { offline, identity } = store.getState();
      if (!first || offline || !identity) return undefined;
      const entry = { ...first, sent: true };
      if (!first.sent) await put(entry);
      return entry;
    });

  /** False when the answer was not about the action, which then waits for another try. */
  async function deliver(entry: QueuedAction) {
    const outcome = await server.attempt('actOnTask', entry.action);
    if (!isCurrent(entry.familyId)) return false;
    if (outcome.ok) {
      store.setState(({ copy }) => ({
        copy: { ...copy, occurrences: copy.occurrences && withNewer(copy.occurrences, [outcome.result]) },
      }));
      await change(() => remove(entry));
      return true;
    }
    const { reason, ...facts } = outcome.refused;
    if (reason === 'offline' || reason === 'deviceEnded' || reason === 'noFamily') return false;
    await change(() => put({ ...entry, refused: { reason, ...facts } }));
    return true;
  }

  const flush = () =>
    sending(async () => {
      let entry = await takeNext();
      while (entry && (await deliver(entry))) entry = await takeNext();
    });

  return {
    flush,

    load: (familyId: string) =>
      change(async () => {
        const found = await saved.read(familyId).catch(() => null);
        if (!isCurrent(familyId)) return;
        damagedKeys = found?.damagedKeys ?? [];
        store.setState({ queue: found?.entries ?? [], queueUnreadable: !found || damagedKeys.length > 0 });
      }),

    /** Resolves once the action is saved and shown. It is sent in the background. */
    async act(kind: ChildAction['kind'], { taskId, childId, date }: OccurrenceKey) {
      const action = { id: platform.newId(), kind, taskId, childId, date, at: Math.round(serverNow()) };
      await change(async () => {
        const { queue, copy } = store.getState();
        const last = pending().findLast((entry) => occurrenceId(entry.action) === occurrenceId(action));
        if (!copy.family || last?.action.kind === kind) return;
        if (kind === 'undo' && last?.action.kind === 'report' && !last.sent) return remove(last);
        const place = (queue.at(-1)?.place ?? 0) + 1;
        await put({ action, familyId: copy.family.id, place, sent: false, refused: null });
      });
      void flush();
    },

    /** Someone has read why the server refused it. */
    dismiss: (entry: QueuedAction) => change(() => remove(entry)),

    async dismissUnreadable() {
      await saved.discard(damagedKeys);
      store.setState({ queueUnreadable: false });
    },

    erase: () => change(saved.erase),
  };
}

export type Queue = ReturnType<typeof createQueue>;
