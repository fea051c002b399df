import { Refusal } from '../refusals';

/**
 * Checks the revision that a command names. One step on, with the command's own outcome, it is a repeat
 * or another device's same decision, and nothing is left to do. Any other mismatch is refused.
 */
export function isRepeat(item: { revision: number }, named: number, hasOutcome: boolean) {
  if (item.revision === named) return false;
  if (item.revision === named + 1 && hasOutcome) return true;
  throw new Refusal('changed');
}

export const revise = <Item extends { revision: number }>(item: Item, change: Partial<Item>): Item => ({
  ...item,
  ...change,
  revision: item.revision + 1,
});

/** The id of the ledger entry and of the moment written by the move that left an item at its revision. */
export const moveId = ({ id, revision }: { id: string; revision: number }) => `${id}_${revision}`;
