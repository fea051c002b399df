import type { Child } from '../model/family';
import type { LedgerEntry, Moment, RewardRequest } from '../model/points';
import type { Occurrence, Task } from '../model/tasks';

/** All that one move changes, to be stored together or not at all. A repeat changes nothing. */
export interface Outcome {
  task?: Task;
  row?: Occurrence;
  request?: RewardRequest;
  child?: Child;
  entry?: LedgerEntry;
  moment?: Moment;
  /** The ids of moments that no longer hold. */
  withdrawn?: string[];
}

type With<Doc, Needed extends keyof Doc> = Pick<Doc, Needed> & Partial<Doc>;

/** The ledger has no rows of zero. */
export const ledgerEntry = (
  facts: With<LedgerEntry, 'id' | 'childId' | 'delta' | 'reason' | 'refId' | 'createdAt'>,
): LedgerEntry | undefined =>
  facts.delta === 0
    ? undefined
    : { revision: 0, reverses: null, taskId: null, title: null, icon: null, note: null, ...facts };

export const newMoment = (facts: With<Moment, 'id' | 'childId' | 'kind' | 'createdAt'>): Moment => ({
  title: null,
  icon: null,
  note: null,
  points: 0,
  streak: null,
  keepsake: false,
  seen: false,
  ...facts,
});

export const hasPraise = (moment: Moment) => moment.keepsake && moment.note !== null;

export function withLastPraise(child: Child, moment: Moment | undefined): Child {
  if (!moment) return { ...child, lastPraise: null };
  const { id, note, title, points, createdAt } = moment;
  return { ...child, lastPraise: { id, note, title, points, createdAt } };
}
