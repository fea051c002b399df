import { queries } from '@/stores/queries';
import type { Outcome, Server } from '@/stores/server';
import type { Instant } from '@domain/days';
import type { CollectionName, Collections, Query } from '@domain/model/collections';

const PAGE_SIZE = 500;

export type Gathered = { [C in CollectionName]?: Collections[C][] };

export interface Progress {
  rows: number;
  /** From 0 to 1. */
  share: number;
}

interface Job {
  server: Server;
  /** The family's life so far, against which progress is measured. */
  span: { from: Instant; to: Instant };
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

type Dated<C extends CollectionName> = { query: Query<C>; timeOf: (row: Collections[C]) => Instant };

/** The long ones are read newest first, so the last row read tells how far there is to go. */
const DATED: { [C in CollectionName]?: Dated<C> } = {
  ledger: { query: queries.ledger(PAGE_SIZE), timeOf: ({ createdAt }) => createdAt },
  occurrences: { query: queries.occurrences(PAGE_SIZE), timeOf: ({ date }) => Date.parse(date) },
};

/** Every row of the collections, or none: a failed page fails the whole, and a cancelled job gives null. */
export async function gather<C extends CollectionName>(
  collections: readonly C[],
  { server, span, signal, onProgress }: Job,
): Promise<Outcome<Gathered> | null> {
  const gathered: [C, Collections[C][]][] = [];
  let rows = 0;

  for (const [done, name] of collections.entries()) {
    const dated: Dated<C> | undefined = DATED[name];
    const all: Collections[C][] = [];
    let after: Collections[C] | undefined;
    do {
      const page = await server.read(dated?.query ?? queries.pageOf(name, PAGE_SIZE), after);
      if (signal.aborted) return null;
      if (!page.ok) return page;
      all.push(...page.result);
      rows += page.result.length;
      after = page.result[PAGE_SIZE - 1];
      const reached = after ? (dated?.timeOf(after) ?? span.to) : span.from;
      const part = Math.min(1, Math.max(0, (span.to - reached) / (span.to - span.from || 1)));
      onProgress({ rows, share: (done + part) / collections.length });
    } while (after);
    gathered.push([name, all]);
  }
  return { ok: true, result: Object.fromEntries(gathered) };
}
