import type { Calendar } from '@domain/calendar';
import { applyChildAction } from '@domain/childActions';
import { addDays, daysFrom, earlierOf, type Day } from '@domain/days';
import { LIMITS } from '@domain/limits';
import type { Occurrence, Task } from '@domain/model/tasks';
import { isShown, reckonDay, type ShownOccurrence } from '@domain/occurrences';
import { Refusal } from '@domain/refusals';
import { markSummaries } from '@domain/summaries';

import {
  derive,
  selectCalendar,
  selectChildren,
  selectCopy,
  selectTasks,
  selectTasksById,
} from './selectors';
import { withNewer } from './sharing';

/** As one text, which stays the same when only a balance changes. */
const selectChildIds = derive([selectChildren], (children) => children.map(({ id }) => id).join());

/** A late answer can bring a row of a child deleted since, whose claim would block a shared chore. */
const selectStoredRows = derive(
  [(state) => selectCopy(state).occurrences, selectChildIds],
  (rows, childIds) => rows.filter((row) => childIds.includes(row.childId)),
);

/** Stored rows of unclosed days, as they will be once the queue has been sent. */
const selectKnownRows = derive(
  [selectStoredRows, (state) => state.queue, selectChildIds, selectTasksById, selectCalendar],
  (stored, queue, childIds, tasks, calendar) =>
    queue.reduce((rows, { action, refused }) => {
      if (refused || !childIds.includes(action.childId)) return rows;
      try {
        return withNewer(rows, [
          applyChildAction(action, { task: tasks.get(action.taskId), rows, calendar }).row,
        ]);
      } catch (error) {
        // The server will refuse it too, and that answer is the one shown.
        if (error instanceof Refusal) return rows;
        throw error;
      }
    }, stored),
);

function inTaskOrder(rows: Occurrence[], tasks: Task[]): ShownOccurrence[] {
  const places = new Map(tasks.map((task, index) => [task.id, index]));
  const placeOf = (row: Occurrence) => places.get(row.taskId) ?? tasks.length;
  return rows.filter(isShown).sort((a, b) => placeOf(a) - placeOf(b));
}

/** Gives any unclosed day's occurrences. For a closed day, pass the rows fetched for it. */
export const selectDayReader = derive(
  [selectTasks, selectKnownRows, selectCalendar],
  (tasks, known, calendar) =>
    (day: Day, rows = known) =>
      inTaskOrder(reckonDay(day, tasks, rows, calendar), tasks),
);

/** Every child's occurrences today. */
export const selectTodayRows = derive([selectDayReader, selectCalendar], (read, { today }) => read(today));

const unclosedDays = ({ closedThrough, lastSyncDay, today }: Calendar) => [
  ...daysFrom(
    addDays(closedThrough, 1),
    earlierOf(addDays(today, -1), addDays(lastSyncDay, LIMITS.unsyncedDays)),
  ),
  today,
];

/** Each child's recent summaries, oldest first, true up to today whether or not a sync has run. */
export const selectSummaries = derive(
  [(state) => selectCopy(state).summaries, selectChildren, selectTasks, selectKnownRows, selectCalendar],
  (stored, children, tasks, known, calendar) => {
    const rows = unclosedDays(calendar).flatMap((day) => reckonDay(day, tasks, known, calendar));
    return new Map(children.map(({ id }) => [id, markSummaries(id, stored, rows)]));
  },
);
