import { createStore } from 'zustand/vanilla';

import type { Failure } from '@/stores/server';
import type { Phrase } from '@domain/praise';

/** What a parent has prepared for one waiting item. */
export interface Draft {
  phrase: Phrase | null;
  text: string;
  isWriting: boolean;
  /** Why the last decision on it did not go through. */
  refusal: Failure | null;
}

const BLANK: Draft = { phrase: null, text: '', isWriting: false, refusal: null };

/** Kept outside the rows, which the list recycles and a decision removes before the server has answered. */
export function createDrafts() {
  const store = createStore<Record<string, Draft>>(() => ({}));
  const read = (id: string, all = store.getState()) => all[id] ?? BLANK;
  return {
    store,
    read,
    change: (id: string, changed: Partial<Draft>) => store.setState({ [id]: { ...read(id), ...changed } }),

    /** Gives back a way to restore them. */
    clear(ids: string[]) {
      const before = Object.fromEntries(ids.map((id) => [id, { ...read(id), refusal: null }]));
      store.setState(Object.fromEntries(ids.map((id) => [id, BLANK])));
      return () => store.setState(before);
    },
  };
}
