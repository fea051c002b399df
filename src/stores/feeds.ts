import { dequal } from 'dequal/lite';

import type { Backend, Source, Stop } from '@/services/backend';
import type { FamilyCopy, Part } from '@/services/savedCopy';
import { todayOf } from '@domain/calendar';
import { addDays, addMonths, monthOf, startOfWeek } from '@domain/days';

import { queries } from './queries';
import { sourceOf } from './server';
import { reuseUnchanged, withNewer } from './sharing';
import type { ClientState, Core } from './state';

/** Ten weeks of habits can touch four months. */
export const SUMMARY_MONTHS_BACK = 3;

type Feeds = Partial<Record<Part, string | Source>>;
type Arrived = { [P in Part]?: FamilyCopy[P] | null };

/** The listeners the state calls for: a document's path or a list's source, for each part of the copy. */
function feedsFor({ identity, copy, now }: ClientState, familyIsFresh: boolean): Feeds {
  if (!identity) return {};
  const account = `accounts/${identity.uid}`;
  const ofAccount = { account, device: `${account}/devices/${identity.deviceId}` };
  const id = copy.account?.familyId;
  if (!id) return ofAccount;

  const undated = {
    ...ofAccount,
    family: `families/${id}`,
    prefs: `families/${id}/prefs/notifications`,
    children: sourceOf(id, queries.children()),
    tasks: sourceOf(id, queries.tasks()),
    rewards: sourceOf(id, queries.rewards()),
    reports: sourceOf(id, queries.reports()),
    pendingRequests: sourceOf(id, queries.pendingRequests()),
  };
  if (!copy.family) return undated;

  const today = todayOf(copy.family, now);
  // A copy saved weeks ago would ask for every row that other devices have closed since.
  const firstUnclosed = familyIsFresh ? addDays(copy.family.closedThrough, 1) : today;
  return {
    ...undated,
    occurrences: sourceOf(id, queries.occurrencesFrom(firstUnclosed)),
    weekRequests: sourceOf(id, queries.requestsFrom(startOfWeek(today, copy.family.weekStart))),
    summaries: sourceOf(id, queries.summariesFrom(addMonths(monthOf(today), -SUMMARY_MONTHS_BACK))),
  };
}

function merge(copy: ClientState['copy'], arrived: Arrived): ClientState['copy'] {
  const closedThrough = (arrived.family ?? copy.family)?.closedThrough ?? '';
  const children = arrived.children ?? copy.children ?? [];
  // A command's answer can overtake the listener; what it brought must not be rolled back.
  const answered = copy.occurrences?.filter(
    (row) => row.date > closedThrough && children.some(({ id }) => id === row.childId),
  );
  const parts = {
    ...arrived,
    occurrences: arrived.occurrences && withNewer(arrived.occurrences, answered ?? []),
  };

  const changes = Object.entries(parts).flatMap(([part, value]) => {
    const before = copy[part as Part];
    if (!value || dequal(before, value)) return [];
    return [
      [part, Array.isArray(value) ? reuseUnchanged<{ id: string }>(before as typeof value, value) : value],
    ];
  });
  return changes.length > 0 ? { ...copy, ...Object.fromEntries(changes) } : copy;
}

interface Events {
  /** The server has deleted this device's record, or the whole account. */
  deviceEnded(): void;
  /** A stream stalled or was refused. Asking the server tells why. */
  inDoubt(): void;
}

const RELISTEN_AFTER = 3000;

/** Keeps the copy fresh with bounded listeners, for as long as someone is signed in. */
export function runFeeds({ store, platform, watch }: Core, backend: Backend, events: Events): Stop {
  const running = new Map<Part, { feed: string | Source; stop: Stop }>();
  let arrived: Arrived = {};
  let cancelApply: Stop | undefined;
  let cancelRelisten: Stop | undefined;
  let familyIsFresh = false;

  function apply() {
    const batch = arrived;
    arrived = {};
    if (batch.device === null) return events.deviceEnded();
    familyIsFresh ||= Boolean(batch.family);
    store.setState(({ copy }) => ({ copy: merge(copy, batch) }));
    reconcile();
  }

  /** What it last brought goes too, or that could land on a device that has been wiped since. */
  function drop(part: Part) {
    running.delete(part);
    delete arrived[part];
  }

  function listen(part: Part, feed: string | Source) {
    let wasLive = false;
    const observer = {
      next(value: unknown) {
        wasLive = true;
        arrived = { ...arrived, [part]: value };
        // One transaction reaches several listeners, each in a task of its own. Show it as one change.
        cancelApply?.();
        cancelApply = platform.after(0, apply);
      },
      stalled() {
        if (wasLive) events.inDoubt();
        wasLive = false;
      },
      ended() {
        drop(part);
        events.inDoubt();
        cancelRelisten?.();
        cancelRelisten = platform.after(RELISTEN_AFTER, reconcile);
      },
    };
    const stop =
      typeof feed === 'string' ? backend.watchDocument(feed, observer) : backend.watchList(feed, observer);
    running.set(part, { feed, stop });
  }

  function keepOnly(wanted: Feeds) {
    for (const [part, { feed, stop }] of running) {
      if (dequal(feed, wanted[part])) continue;
      stop();
      drop(part);
    }
  }

  function reconcile() {
    const wanted = feedsFor(store.getState(), familyIsFresh);
    keepOnly(wanted);
    for (const [part, feed] of Object.entries(wanted) as [Part, string | Source][]) {
      if (!running.has(part)) listen(part, feed);
    }
  }

  const stops = [watch((state) => state.identity, reconcile), watch((state) => state.now, reconcile)];
  reconcile();

  return () => {
    stops.forEach((stop) => stop());
    keepOnly({});
    cancelApply?.();
    cancelRelisten?.();
  };
}
