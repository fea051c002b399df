import type { Occurrence } from '@domain/model/tasks';
import type { Outcome } from '@domain/moves/outcome';
import { isClaimed, reckonStored } from '@domain/occurrences';

import type { Books } from './books';
import { everyChildsRow, isShared } from './lookups';
import { rowsOfTaskSince } from './queries';

/** Rows stored ahead of their day's closing follow the task, also into its deletion. */
export async function refreshRowsOf(books: Books, taskId: string) {
  const stored = await books.list(rowsOfTaskSince(taskId, books.today));
  const staying = stored.filter((row) => !books.family.purging.includes(row.childId));
  books.save('occurrences', ...reckonStored(await books.get('tasks', taskId), staying, books.calendar));
}

/** A freed row follows its task again. On a shared chore a claim also changes what the siblings' rows show. */
async function refreshAround(books: Books, row: Occurrence) {
  if (row.date < books.today) return;
  const task = await books.get('tasks', row.taskId);
  const rows = isShared(task) ? await everyChildsRow(books, task.id, row.date) : [row];
  books.save('occurrences', ...reckonStored(task, rows, books.calendar));
}

/** Enters a move in the books, with what follows from it. */
export async function enter(books: Books, outcome: Outcome) {
  const { task, row, request, child, entry, moment, withdrawn = [] } = outcome;
  if (request) books.save('requests', request);
  if (child) books.save('children', child);
  if (entry) books.save('ledger', entry);
  if (moment) books.save('moments', moment);
  books.remove('moments', ...withdrawn);
  if (row) {
    const before = await books.get('occurrences', row.id);
    books.save('occurrences', row);
    if (isClaimed(row) !== (before !== undefined && isClaimed(before))) await refreshAround(books, row);
  }
  if (task) {
    books.save('tasks', task);
    await refreshRowsOf(books, task.id);
  }
}
