import type { QueuedAction } from '@/services/savedQueue';
import type { ChildAction, OccurrenceKey } from '@domain/model/tasks';
import { occurrenceId } from '@domain/occurrences';

import type { CopyKeeper } from './copyKeeper';
import { inTurn } from './inTurn';
import { createQueueKeeper } from './queueKeeper';
import type { Server } from './server';
import { withNewer } from './sharing';
import type { Core } from './state';

/** A child's actions are saved, shown, sent, and removed only on the server's answer, online or not. */
export function createQueue(core: Core, server: Server, copyKeeper: CopyKeeper) {
  const { store, platform, serverNow } = core;
  const keeper = createQueueKeeper(core, copyKeeper);
  // Changes take turns so that an undo cannot remove a report in the instant it is being sent.
  const change = inTurn();
  const sending = inTurn();
  const madeSinceLaunch = new Set<string>();

  const isCurrent = (entry: QueuedAction) => store.getState().copy.family?.id === entry.familyId;
  const pending = () => store.getState().queue.filter((entry) => !entry.refused);

  /** The card's latest action, unless its row shows that the server has that already. */
  function lastWaitingOn(card: OccurrenceKey) {
    const last = pending().findLast(({ action }) => occurrenceId(action) === occurrenceId(card));
    const row = last && store.getState().copy.occurrences?.find(({ id }) => id === occurrenceId(card));
    return last && row?.actionIds.includes(last.action.id) ? undefined : last;
  }

  const takeNext = () =>
    change(async () => {
      await keeper.reload();
      const [first] = pending();
      const { offline, identity } = store.getState();
      if (!first || offline || !identity) return undefined;
      const entry = { ...first, sent: true };
      if (!first.sent) await keeper.put(entry);
      return isCurrent(entry) ? entry : undefined;
    });

  /** False when the answer was not about the action, which then waits for another try. */
  async function deliver(entry: QueuedAction) {
    const outcome = await server.attempt('actOnTask', entry.action);
    if (!isCurrent(entry)) return false;
    if (outcome.ok) {
      store.setState(({ copy }) => ({
        copy: { ...copy, occurrences: copy.occurrences && withNewer(copy.occurrences, [outcome.result]) },
      }));
      await change(() => keeper.remove(entry));
      return true;
    }
    const { reason, ...facts } = outcome.refused;
    if (reason === 'offline' || reason === 'deviceEnded' || reason === 'noFamily') return false;
    await change(() => keeper.put({ ...entry, refused: { reason, ...facts } }));
    return true;
  }

  /** Offline it only brings the store and storage in step. */
  const flush = () =>
    sending(async () => {
      let entry = await takeNext();
      while (entry && (await deliver(entry))) entry = await takeNext();
    });

  return {
    flush,

    load: () =>
      change(async () => {
        if (!(await keeper.reload())) store.setState({ queueUnreadable: true });
      }),

    /** Resolves once the action is saved and shown. It is sent in the background. */
    async act(kind: ChildAction['kind'], { taskId, childId, date }: OccurrenceKey) {
      const action = { id: platform.newId(), kind, taskId, childId, date, at: Math.round(serverNow()) };
      const familyId = store.getState().copy.family?.id;
      await change(async () => {
        // Another tab may have sent the report.
        if (kind === 'undo' && lastWaitingOn(action)) await keeper.reload();
        const last = lastWaitingOn(action);
        const isDoubleTap = last?.action.kind === kind && !last.action.cancels;
        if (!familyId || isDoubleTap) return;
        const unsent = kind === 'undo' && last?.action.kind === 'report' && !last.sent ? last : undefined;
        if (unsent && madeSinceLaunch.has(unsent.action.id) && (await keeper.withdraw(unsent))) return;

        // An earlier launch may have sent it while storage refused to note that. The server knows.
        const queued = unsent ? { ...action, cancels: unsent.action.id } : action;
        // Time orders it among actions that this tab has not read yet.
        const place = Math.max((store.getState().queue.at(-1)?.place ?? 0) + 1, action.at);
        madeSinceLaunch.add(action.id);
        await keeper.put({ action: queued, familyId, place, sent: false, refused: null });
        if (unsent) await keeper.remove(unsent);
      });
      void flush();
    },

    /** Someone has read why the server refused it. */
    dismiss: (entry: QueuedAction) => change(() => keeper.remove(entry)),
    dismissUnreadable: () => change(keeper.discardUnreadable),
    erase: () => change(keeper.erase),
  };
}

export type Queue = ReturnType<typeof createQueue>;
