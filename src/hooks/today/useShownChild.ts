import { createContext, use } from 'react';

import type { Child } from '@domain/model/family';

export const ShownChild = createContext<Child | null>(null);

/** The child whose tabs these are. */
export function useShownChild() {
  const child = use(ShownChild);
  if (!child) throw new Error("A child's screens must be rendered inside their tabs.");
  return child;
}
