import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { showToast } from '@/stores/toasts';
import type { Child } from '@domain/model/family';
import type { AgeBand, StarterId } from '@domain/starterPacks';
import { planAdditions, startersFor, type Starter } from '@domain/starters';

import { useAction } from '../useAction';
import { useClient } from '../useClient';
import { useRewards, useTasks, useToday } from '../useFamily';

export type StarterChange = Partial<Pick<Starter, 'title' | 'points' | 'ticked'>>;

const STARTER_KINDS = ['tasks', 'rewards'] as const;

export function useStarters(child: Child, onAdded: () => void) {
  const { t } = useTranslation();
  const format = useFormat();
  const { server, newId } = useClient();
  const { run } = useAction();
  const today = useToday();
  const plan = { tasks: useTasks(), rewards: useRewards() };
  const [band, setBand] = useState<AgeBand>(child.pictureView ? 'little' : 'young');
  const [changes, setChanges] = useState<Partial<Record<StarterId, StarterChange>>>({});
  // Keeps the list still while what was sent arrives in the plan.
  const [sent, setSent] = useState<Starter[] | null>(null);
  const ids = useRef(new Map<StarterId, string>());

  const starters =
    sent ??
    startersFor(band, child.id, plan, (key) => t(`starters.titles.${key}`)).map((starter) => ({
      ...starter,
      ...changes[starter.key],
    }));
  const ticked = starters.filter((starter) => starter.ticked);
  const things = format.list(
    STARTER_KINDS.flatMap((kind) => {
      const count = ticked.filter((starter) => starter.kind === kind).length;
      return count > 0 ? t(`starters.${kind}`, { count }) : [];
    }),
  );

  function identify(starter: Starter) {
    const id = ids.current.get(starter.key) ?? newId();
    ids.current.set(starter.key, id);
    return { ...starter, id };
  }

  async function add() {
    setSent(starters);
    const { ok } = await run(server.send('addToPlan', planAdditions(ticked.map(identify), child.id, today)));
    if (!ok) return setSent(null);
    showToast({ text: t('starters.added', { things, name: child.name }), tone: 'success' });
    onAdded();
  }

  return {
    band,
    setBand,
    starters,
    /** What is ticked, as "5 tasks and 2 rewards"; empty when nothing is. */
    things,
    adding: sent !== null,
    reworded: ticked.some(({ key }) => changes[key]?.title !== undefined),
    add,
    change: (key: StarterId, change: StarterChange) =>
      setChanges((before) => ({ ...before, [key]: { ...before[key], ...change } })),
  };
}
