import type { Failure, Outcome } from '@/stores/server';
import type { BatchResult } from '@domain/commands/activity';
import { LIMITS } from '@domain/limits';
import type { ItemRef } from '@domain/model/points';

/** Stops at a batch that fails as a whole. `failure` is that, or else the first item's refusal. */
export async function inBatches<Item extends ItemRef>(
  send: (batch: Item[]) => Promise<Outcome<BatchResult>>,
  items: Item[],
) {
  const done: Item[] = [];
  const refused: (Failure & { id: string })[] = [];
  for (let start = 0; start < items.length; start += LIMITS.batch) {
    const batch = items.slice(start, start + LIMITS.batch);
    const outcome = await send(batch);
    if (!outcome.ok) return { done, refused, unsent: items.slice(start), failure: outcome.refused };
    refused.push(...outcome.result.refused);
    done.push(...batch.filter((item) => !refused.some(({ id }) => id === item.id)));
  }
  return { done, refused, unsent: [], failure: refused[0] };
}
