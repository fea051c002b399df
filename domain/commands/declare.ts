import * as z from 'zod/mini';

import type { RefusalReason } from '../refusals';

/**
 * Who may call, each level including the one before: anyone; a live device; one whose account owns a
 * family; one that holds the parent role; one signed in with the founding address.
 */
export type Access = 'visitor' | 'device' | 'family' | 'parent' | 'founder';

export interface Declared<Level extends Access, Input, Result> {
  access: Level;
  input: Input;
  /** Besides the common ones. */
  refusals: readonly RefusalReason[];
  /** Never set: it only carries the type. */
  result?: Result;
}

export function command<Level extends Access, Shape extends z.core.$ZodLooseShape>(
  access: Level,
  shape: Shape,
  refusals: readonly RefusalReason[] = [],
) {
  const input = z.strictObject(shape);
  const returns = <Result>(): Declared<Level, typeof input, Result> => ({ access, input, refusals });
  return { ...returns<void>(), returns };
}
