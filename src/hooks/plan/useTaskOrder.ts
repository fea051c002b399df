import { useState } from 'react';

import { inTurn } from '@/stores/inTurn';
import { selectTasks } from '@/stores/selectors';
import type { Task } from '@domain/model/tasks';
import { move, type Direction } from '@domain/taskOrder';

import { useClient } from '../useClient';
import { useFailureToast } from '../useFailure';
import { useTasks } from '../useFamily';

interface Arrangement {
  tasks: Task[];
  /** The stored tasks when the server agreed. Any newer ones hold the new order themselves. */
  agreedAt?: Task[];
}

/** The tasks in their order. A move shows at once, and goes back if the server refuses it. */
export function useTaskOrder() {
  const { server, store } = useClient();
  const toastFailure = useFailureToast();
  const stored = useTasks();
  const [next] = useState(() => inTurn());
  const [arranged, setArranged] = useState<Arrangement | null>(null);
  const tasks = arranged && (arranged.agreedAt ?? stored) === stored ? arranged.tasks : stored;

  async function send(moved: Task[], ids: string[]) {
    const outcome = await next(() => server.send('orderTasks', { ids }));
    if (!outcome.ok) toastFailure(outcome.refused);
    const settled = outcome.ok ? { tasks: moved, agreedAt: selectTasks(store.getState()) } : null;
    setArranged((latest) => (latest?.tasks === moved ? settled : latest));
  }

  /** Gives the task's new place in its part of the day. */
  function moveTask(task: Task, direction: Direction) {
    const moved = move(tasks, tasks.indexOf(task), direction);
    const ids = moved.filter(({ dayPart }) => dayPart === task.dayPart).map(({ id }) => id);
    setArranged({ tasks: moved });
    void send(moved, ids);
    return { place: ids.indexOf(task.id) + 1, total: ids.length };
  }

  return { tasks, moveTask };
}
