import { createStore } from 'zustand/vanilla';

import { queries } from '@/stores/queries';
import { sourceOf, type Server } from '@/stores/server';
import type { Task } from '@domain/model/tasks';

/** The most ids that Firestore takes in one query. */
const BATCH_SIZE = 30;

/** Tasks that the saved copy does not hold, by id. Null is a task that has been deleted. */
export function createFormerTasks(server: Pick<Server, 'listen'>, familyId: string) {
  const store = createStore<Record<string, Task | null>>(() => ({}));
  const rows = new Set<{ taskId: string | null }>();
  const batches: { ids: string[]; stop: () => void }[] = [];
  let gathering: ReturnType<typeof setTimeout> | undefined;

  function listenTo(ids: string[]) {
    const stop = server.listen<Task>(sourceOf(familyId, queries.tasksById(ids)), (tasks) =>
      store.setState(Object.fromEntries(ids.map((id) => [id, tasks.find((task) => task.id === id) ?? null]))),
    );
    batches.push({ ids, stop });
  }

  function reconcile() {
    gathering = undefined;
    if (rows.size === 0) return batches.splice(0).forEach(({ stop }) => stop());

    const watched = new Set(batches.flatMap(({ ids }) => ids));
    const wanted = new Set([...rows].flatMap(({ taskId }) => taskId ?? []));
    const ids = [...wanted].filter((id) => !watched.has(id) && store.getState()[id] !== null);
    if (ids.length === 0) return;

    // Topping up the last batch keeps the listeners few while a long list scrolls by.
    const last = batches.at(-1);
    if (last && last.ids.length < BATCH_SIZE) {
      batches.pop();
      last.stop();
      ids.push(...last.ids);
    }
    while (ids.length > 0) listenTo(ids.splice(0, BATCH_SIZE));
  }

  const gather = () => void (gathering ??= setTimeout(reconcile));

  return {
    store,

    /** One row on screen, with the id it needs, if any. Listening ends when the last row lets go. */
    hold(taskId: string | null) {
      const row = { taskId };
      rows.add(row);
      gather();
      return () => {
        rows.delete(row);
        gather();
      };
    },
  };
}
