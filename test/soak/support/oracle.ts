const cardOf = ({ date, taskId, childId }) => `${date}_${taskId}_${childId}`;

/** The statuses that an action may not leave its row in, the first time that the server accepts it. */
const NEVER_LEAVES = {
  report: ['open', 'rejected', 'missed', 'excused', 'void'],
  undo: ['reported', 'approved', 'rejected'],
  retry: ['rejected'],
};

/**
 * Follows every tap from outside the client, by what reached the server, what lies on the disk and which
 * notices were on screen.
 */
export function createOracle() {
  const taps = new Map();
  const byCard = new Map();
  const unjudged = [];
  const breaches = [];

  const factsOf = ({ id, card, childId, device, run, ...facts }) => JSON.stringify(facts);
  const describe = (tap) =>
    [`tap ${tap.place} on ${tap.card}, among`, ...neighbours(tap).map(factsOf)].join('\n');
  const neighbours = (tap) => byCard.get(tap.card).filter(({ device }) => device === tap.device);
  const undelivered = (device) => unjudged.filter((tap) => tap.device === device && !tap.accepted);
  const isOnDisk = ({ device, id }) => device.disk.keysOf('queue').some((key) => key.endsWith(id));

  /** The app's memory is gone. What it had not saved is excused only if the screen said so just then. */
  function noteMemoryLost(device, { unsavedActions }) {
    if (unsavedActions.length === 0) return;
    for (const tap of undelivered(device)) tap.warnedUnsaved ||= tap.run === device.app && !isOnDisk(tap);
  }

  function noteScreen(device, { queue, queueUnreadable }) {
    for (const { action, refused } of queue) if (refused) taps.get(action.id).shownRefusal = refused.reason;
    if (!queueUnreadable) return;
    for (const tap of undelivered(device)) {
      tap.mayBeOvertaken = true;
      tap.warnedUnreadable ||= tap.damaged;
    }
  }

  /** An undo that never left the device cancels the latest report that never did either. */
  function pairWithdrawals() {
    const isUnsent = (kind) => (tap) => tap.kind === kind && !tap.served && !tap.withdrawn;
    // One that was killed before it showed may or may not have got that far.
    const shownFirst = (list) => [
      ...list.filter(({ shown }) => shown),
      ...list.filter(({ shown }) => !shown),
    ];
    for (const undo of shownFirst(unjudged.filter(isUnsent('undo')))) {
      const earlier = neighbours(undo).filter(({ place }) => place < undo.place);
      const [report] = shownFirst(earlier.filter(isUnsent('report')).reverse());
      if (report) report.withdrawn = undo.withdrawn = true;
    }
  }

  function fateOf(tap) {
    if (tap.accepted) return 'delivered';
    if (tap.refusals.includes(tap.shownRefusal)) return 'visibly refused';
    if (tap.withdrawn) return 'taken back unsent';
    if (!tap.shown) return 'never shown';
    if (tap.warnedUnreadable) return 'unreadable, with notice';
    return tap.warnedUnsaved ? 'unsaved, with notice' : 'LOST';
  }

  return {
    watch(device) {
      const { app } = device;
      app.onKill.add(() => noteMemoryLost(device, app.state()));
      app.store.subscribe((state, before) => {
        if (app.isReady()) noteScreen(device, state);
        else if (app.isAlive && before.copy.family && !state.copy.family) noteMemoryLost(device, before);
      });
    },

    /** The caller sets `shown` once the card has changed. */
    noteTap(device, id, kind, key) {
      const card = cardOf(key);
      const tap = {
        id,
        kind,
        card,
        childId: key.childId,
        device,
        run: device.app,
        place: taps.size,
        refusals: [],
      };
      taps.set(id, tap);
      unjudged.push(tap);
      byCard.set(card, [...(byCard.get(card) ?? []), tap]);
      return tap;
    },

    noteDamage: (key) => void (taps.get(key.split('.').at(-1)).damaged = true),

    noteServed({ name, input }, reply) {
      if (name !== 'actOnTask') return;
      const tap = Object.assign(taps.get(input.id), { served: true });
      if (input.kind !== tap.kind || cardOf(input) !== tap.card) breaches.push(`Altered: ${describe(tap)}`);
      const cancelled = neighbours(tap).find(({ id }) => tap.kind === 'undo' && id === input.cancels);
      if (cancelled && !cancelled.accepted) cancelled.withdrawn = tap.withdrawn = true;
      if (!reply.ok) return void tap.refusals.push(reply.refused.reason);
      if (tap.accepted) return;
      tap.accepted = true;
      if (tap.withdrawn) return;

      if (NEVER_LEAVES[tap.kind].includes(reply.result.status)) breaches.push(`No effect: ${describe(tap)}`);
      const isOvertaken = neighbours(tap).some(({ place, accepted }) => accepted && place > tap.place);
      const wasGivenUp = tap.refusals.length > 0 || tap.mayBeOvertaken || tap.warnedUnsaved;
      if (isOvertaken && !wasGivenUp) breaches.push(`Out of order: ${describe(tap)}`);
    },

    /** At rest: the fate of each tap since the last time, and whatever should not have happened. */
    judge(home) {
      pairWithdrawals();
      const judged = unjudged.splice(0);
      for (const tap of judged) {
        const answered = home.shelf('occurrences').get(tap.card)?.actionIds ?? [];
        const times = answered.filter((id) => id === tap.id).length;
        // A row remembers its latest twenty, and goes with its child.
        const shouldShow = tap.accepted && answered.length < 20 && home.child(tap.childId);
        if (fateOf(tap) === 'LOST') breaches.push(`Lost: ${describe(tap)}`);
        if (times > 1) breaches.push(`Applied twice: ${describe(tap)}`);
        if (times === 0 && shouldShow) breaches.push(`Not stored: ${describe(tap)}`);
      }
      return { fates: judged.map(fateOf), breaches };
    },
  };
}
