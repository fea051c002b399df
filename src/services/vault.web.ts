import type { Vault } from './platform';

/** A browser has no place that a curious child cannot read. */
export const vault: Vault | null = null;
