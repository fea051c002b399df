import type { Client } from '@/stores/client';
import type { Failure } from '@/stores/server';
import type { Decision } from '@domain/commands/activity';
import { LIMITS } from '@domain/limits';

/** Stops at a batch that fails as a whole. `failure` is that, or else the first item's refusal. */
export async function decideInBatches(decide: Client['decide'], decisions: Decision[]) {
  const decided: Decision[] = [];
  const refused: (Failure & { id: string })[] = [];
  for (let start = 0; start < decisions.length; start += LIMITS.batch) {
    const batch = decisions.slice(start, start + LIMITS.batch);
    const outcome = await decide(batch);
    if (!outcome.ok) return { decided, refused, failure: outcome.refused };
    refused.push(...outcome.result.refused);
    decided.push(...batch.filter((decision) => !refused.some(({ id }) => id === decision.id)));
  }
  return { decided, refused, failure: refused[0] };
}
