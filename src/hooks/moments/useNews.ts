import { createContext, useEffect, useEffectEvent } from 'react';

import { useClient, useClientState } from '@/hooks/useClient';
import { useTasks, useToday } from '@/hooks/useFamily';
import { useLiveList } from '@/hooks/useLiveList';
import { queries } from '@/stores/queries';
import { confirmSeen, finishShown, noteShown, useShownMoments } from '@/stores/shownMoments';
import type { Moment } from '@domain/model/points';
import { isEcho } from '@domain/news';

export const News = createContext({ moments: [] as Moment[], dismiss() {} });

/**
 * A child's unseen moments. They stay until dismissed or until the child stops `watching`, and only then
 * count as seen, so that one a parent takes back leaves the screen too.
 */
export function useNews(childId: string, watching: boolean, onArrival: (fresh: Moment[]) => void) {
  const client = useClient();
  const tasks = useTasks();
  const today = useToday();
  const online = useClientState((state) => !state.offline && state.identity !== null);
  const finished = useShownMoments((state) => state.finished);
  const unseen = useLiveList(queries.unseenMoments(childId));
  const due = watching ? unseen?.filter(({ id }) => !finished.includes(id)) : undefined;
  const announce = useEffectEvent(onArrival);

  useEffect(() => {
    const fresh = noteShown(due ?? []);
    if (fresh.length > 0) announce(fresh);
  }, [due]);

  useEffect(() => {
    if (watching) return () => finishShown(client, childId);
  }, [watching, client, childId]);

  useEffect(() => {
    if (online) void confirmSeen(client, childId);
  }, [online, client, childId]);

  return {
    moments: due?.filter((moment) => !isEcho(moment, tasks, today)) ?? [],
    dismiss: () => finishShown(client, childId),
  };
}
