import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { LIMITS } from '@domain/limits';
import type { Moment } from '@domain/model/points';

import type { Client } from './client';

interface ShownMoments {
  /** Shown here, which the server has yet to confirm. Saved, so that a lost call shows none twice. */
  unconfirmed: Pick<Moment, 'id' | 'childId'>[];
  /** Ids of those that have had their turn on screen. */
  finished: string[];
}

// At worst a moment is shown again, which is no reason to fail when storage is full.
const storage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  setItem: (key: string, value: string) => AsyncStorage.setItem(key, value).catch(() => undefined),
};

export const useShownMoments = create<ShownMoments>()(
  persist((): ShownMoments => ({ unconfirmed: [], finished: [] }), {
    name: 'tidyfinch.shownMoments',
    version: 1,
    storage: createJSONStorage(() => storage),
    partialize: ({ unconfirmed }) => unconfirmed,
    merge(saved) {
      const unconfirmed = (saved ?? []) as ShownMoments['unconfirmed'];
      return { unconfirmed, finished: unconfirmed.map(({ id }) => id) };
    },
  }),
);

/** Gives those that are on screen for the first time. */
export function noteShown(moments: Moment[]) {
  const { unconfirmed } = useShownMoments.getState();
  const fresh = moments.filter(({ id }) => !unconfirmed.some((shown) => shown.id === id));
  if (fresh.length > 0) {
    useShownMoments.setState({
      unconfirmed: [...unconfirmed, ...fresh.map(({ id, childId }) => ({ id, childId }))],
    });
  }
  return fresh;
}

const unconfirmedIds = (childId: string) =>
  useShownMoments.getState().unconfirmed.flatMap((shown) => (shown.childId === childId ? [shown.id] : []));

/** Tells the server of the child's finished moments. What it does not get is kept for another try. */
export async function confirmSeen({ store, server }: Client, childId: string) {
  const { finished } = useShownMoments.getState();
  const ids = unconfirmedIds(childId)
    .filter((id) => finished.includes(id))
    .slice(0, LIMITS.batch);
  if (ids.length === 0 || !store.getState().identity) return;
  const outcome = await server.send('seeMoments', { childId, ids });
  // Either refusal means that the server no longer has them.
  if (!outcome.ok && !['childGone', 'changed'].includes(outcome.refused.reason)) return;
  useShownMoments.setState(({ unconfirmed }) => ({
    unconfirmed: unconfirmed.filter(({ id }) => !ids.includes(id)),
  }));
}

/** Takes the child's moments off the screen for good. */
export function finishShown(client: Client, childId: string) {
  const ids = unconfirmedIds(childId);
  if (ids.length === 0) return;
  useShownMoments.setState(({ finished }) => ({ finished: [...finished, ...ids] }));
  void confirmSeen(client, childId);
}
