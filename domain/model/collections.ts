import type { Child, InvitedParent, NotificationPrefs } from './family';
import type { LedgerEntry, Moment, Reward, RewardRequest } from './points';
import type { Occurrence, Summary, Task } from './tasks';

/** What the owner may read under `families/{id}`. Every document repeats its id in `id`. */
export interface Collections {
  children: Child;
  tasks: Task;
  occurrences: Occurrence;
  summaries: Summary;
  rewards: Reward;
  requests: RewardRequest;
  ledger: LedgerEntry;
  moments: Moment;
  prefs: NotificationPrefs;
  parents: InvitedParent;
}

export type CollectionName = keyof Collections;

type Field<C extends CollectionName> = keyof Collections[C] & string;
type Scalar = string | number | boolean;

/** A query as data, so that the app, the server and the index check all read the same shape. */
export interface Query<C extends CollectionName> {
  from: C;
  where?: ([Field<C>, '==' | '<' | '<=' | '>' | '>=', Scalar] | [Field<C>, 'in', Scalar[]])[];
  orderBy?: [Field<C>, 'asc' | 'desc'];
  limit?: number;
}

export const query = <C extends CollectionName>(from: C, rest: Omit<Query<C>, 'from'> = {}): Query<C> => ({
  from,
  ...rest,
});
