import { dequal } from 'dequal/lite';

/** `next`, reusing every object of `before` that has not changed, so that only changed rows draw again. */
export function reuseUnchanged<Doc extends { id: string }>(before: Doc[] | undefined, next: Doc[]): Doc[] {
  if (!before) return next;
  const known = new Map(before.map((doc) => [doc.id, doc]));
  const reused = next.map((doc) => {
    const old = known.get(doc.id);
    return old && dequal(old, doc) ? old : doc;
  });
  return reused.length === before.length && reused.every((doc, index) => doc === before[index])
    ? before
    : reused;
}

/** `rows`, with each of `others` that is missing from them or has a later revision. */
export function withNewer<Row extends { id: string; revision: number }>(rows: Row[], others: Row[]): Row[] {
  const merged = new Map(rows.map((row) => [row.id, row]));
  for (const row of others) {
    if (row.revision > (merged.get(row.id)?.revision ?? -1)) merged.set(row.id, row);
  }
  return [...merged.values()];
}
