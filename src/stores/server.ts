import type { Backend, Observer, Source, Stop } from '@/services/backend';
import type { CommandName, InputOf, ResultOf } from '@domain/commands/catalog';
import type { ChildFields, RewardFields } from '@domain/input/forms';
import type { CollectionName, Collections, Query } from '@domain/model/collections';
import type { Child, Family, NotificationPrefs } from '@domain/model/family';
import type { RefusalReason, Refused } from '@domain/refusals';

import { selectPhase } from './selectors';
import type { Core } from './state';

export type Failure = Refused<RefusalReason | 'offline'>;
export type Outcome<Result = void> = { ok: true; result: Result } | { ok: false; refused: Failure };

export const DONE: Outcome = { ok: true, result: undefined };
export const OFFLINE: Outcome<never> = { ok: false, refused: { reason: 'offline' } };

/** How long silence takes to count as offline. */
const PATIENCE = 10_000;

/** Commands that wait on a mail server or on many pages of rows. */
const MORE_PATIENCE: Partial<Record<CommandName, number>> = {
  requestCode: 30_000,
  verifyCode: 60_000,
  requestPinReset: 30_000,
  issueTransfer: 30_000,
  redeemTransfer: 30_000,
  inviteParent: 30_000,
  closeAccount: 60_000,
  deleteChild: 60_000,
  addPause: 30_000,
  endPause: 30_000,
};

export const sourceOf = <C extends CollectionName>(
  familyId: string,
  { from, ...rest }: Query<C>,
): Source => ({
  path: `families/${familyId}/${from}`,
  ...rest,
});

/** Everything that needs the server. Each exchange also tells whether we are online, and what time it is. */
export function createServer({ store, platform, backend, serverNow }: Core) {
  const familyId = () => store.getState().copy.account?.familyId ?? '-';

  let exchanges = 0;
  let lastAnswered = 0;
  let lastUnanswered = 0;

  // The system's word alone refuses nothing: it can be wrong, and when it is right a call fails at once.
  const isKnownOffline = () =>
    store.getState().offline && lastUnanswered > lastAnswered && selectPhase(store.getState()) === 'ready';

  async function reach<Result>(work: (server: Backend) => Promise<Outcome<Result>>, patience = PATIENCE) {
    const exchange = ++exchanges;
    let stopWaiting: Stop | undefined;
    const silence = new Promise<Outcome<Result>>(
      (resolve) => (stopWaiting = platform.after(patience, () => resolve(OFFLINE))),
    );
    const outcome = await Promise.race([backend().then(work), silence]).catch(() => OFFLINE);
    stopWaiting?.();
    if (outcome === OFFLINE) lastUnanswered = Math.max(lastUnanswered, exchange);
    else lastAnswered = Math.max(lastAnswered, exchange);
    const roleLapsed = !outcome.ok && outcome.refused.reason === 'parentModeNeeded';
    store.setState(({ offline, parentMode }) => ({
      // One lost request says nothing of a connection that has carried a later one.
      offline: outcome === OFFLINE && (offline || exchange > lastAnswered),
      parentMode: roleLapsed && parentMode === 'unlocked' ? 'lapsed' : parentMode,
    }));
    return outcome;
  }

  /** The server read its clock while we waited. A difference that fits that is left alone. */
  function correctClock(stamped: number, sentAt: number) {
    // The device's clock was set back meanwhile, so the wait cannot be measured.
    if (platform.now() < sentAt) return;
    const { copy } = store.getState();
    const clockOffset = Math.min(Math.max(copy.clockOffset, stamped - platform.now()), stamped - sentAt);
    if (clockOffset === copy.clockOffset) return;
    store.setState({ copy: { ...copy, clockOffset }, now: platform.now() + clockOffset });
  }

  /** Tries even when the device is known to be offline. */
  const attempt = <Name extends CommandName>(name: Name, input: InputOf<Name>) =>
    reach<ResultOf<Name>>(async (server) => {
      const sentAt = platform.now();
      const { now, ...outcome } = await server.call({ name, input });
      correctClock(now, sentAt);
      // A token that could not be refreshed is a broken connection, not a sign-out.
      return !outcome.ok && outcome.refused.reason === 'signedOut' ? OFFLINE : outcome;
    }, MORE_PATIENCE[name]);

  async function update(path: string, fields: object): Promise<Outcome> {
    if (isKnownOffline()) return OFFLINE;
    return reach(async (server) => {
      if (await server.update(`families/${familyId()}${path}`, fields)) return DONE;
      // Rules give no reason.
      const { parentMode, copy } = store.getState();
      const roleLapsed = parentMode !== 'locked' && (copy.device?.parentUntil ?? 0) <= serverNow();
      return { ok: false, refused: { reason: roleLapsed ? 'parentModeNeeded' : 'changed' } };
    });
  }

  return {
    reach,
    attempt,

    send: async <Name extends CommandName>(
      name: Name,
      input: InputOf<Name>,
    ): Promise<Outcome<ResultOf<Name>>> => (isKnownOffline() ? OFFLINE : attempt(name, input)),

    editFamily: (fields: Partial<Pick<Family, 'name' | 'palette' | 'language'>>) => update('', fields),
    editChild: (id: string, fields: Partial<ChildFields & Pick<Child, 'goalRewardId'>>) =>
      update(`/children/${id}`, fields),
    editReward: (id: string, fields: Partial<RewardFields>) => update(`/rewards/${id}`, fields),
    editPrefs: (fields: Partial<Omit<NotificationPrefs, 'id' | 'familyId'>>) =>
      update('/prefs/notifications', fields),

    /** One page; `after` is the last document of the page before. */
    read: async <C extends CollectionName>(
      query: Query<C>,
      after?: Collections[C],
    ): Promise<Outcome<Collections[C][]>> =>
      isKnownOffline()
        ? OFFLINE
        : reach(async (server) => ({
            ok: true,
            result: await server.readList(sourceOf(familyId(), query), after),
          })),

    /** A listener for one screen, beside the saved copy's own. */
    listen<Doc>(source: Source, next: Observer<Doc[]>['next']) {
      const listening = backend().then((server) =>
        server.watchList(source, { next, stalled() {}, ended() {} }),
      );
      return () => void listening.then((stop) => stop());
    },
  };
}

export type Server = ReturnType<typeof createServer>;
