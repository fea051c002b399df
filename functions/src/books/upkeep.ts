import { todayOf } from '@domain/calendar';
import { daysBetween, type Day } from '@domain/days';
import type { Pause } from '@domain/model/family';
import { closeDays, nextDaysToClose, type DayRange } from '@domain/moves/closing';
import { settle } from '@domain/occurrences';

import type { Books } from './books';
import { belongingsOf, rowsOfDays, rowsOpenToPause, runningTasks } from './queries';

// Work too large for one transaction. The family's document says what is left of it, so a page that runs
// twice changes nothing, and whichever command comes next finishes what was cut off.

const PAGE_ROWS = 400;
const PURGED_OF_EACH_KIND = 200;

async function purgeChild(books: Books, childId: string) {
  const counts = await Promise.all(
    belongingsOf(childId, PURGED_OF_EACH_KIND).map(async (query) => {
      const docs = await books.list(query);
      books.remove(query.from, ...docs.map((doc) => doc.id));
      return docs.length;
    }),
  );
  if (counts.every((count) => count < PURGED_OF_EACH_KIND)) {
    books.changeFamily({ purging: books.family.purging.filter((id) => id !== childId) });
  }
}

/** Sets the pauses, and leaves it to upkeep to carry them into the rows stored for the days affected. */
export function changePauses(books: Books, pauses: Pause[], affected: DayRange) {
  books.changeFamily({ pauses, unsettled: { afterId: affected.from, to: affected.to } });
}

async function settleRows(books: Books, afterId: string, to: Day) {
  const rows = await books.list(rowsOpenToPause(afterId, to, PAGE_ROWS));
  books.save('occurrences', ...rows.map((row) => settle(row, books.calendar)));
  const lastOfFullPage = rows[PAGE_ROWS - 1];
  books.changeFamily({ unsettled: lastOfFullPage ? { afterId: lastOfFullPage.id, to } : null });
}

async function closePastDays(books: Books) {
  const tasks = await books.list(runningTasks());
  const days = nextDaysToClose(tasks, books.calendar, PAGE_ROWS);
  const closed = closeDays(days, tasks, await books.list(rowsOfDays(days)), books.calendar);
  books.save('occurrences', ...closed.rows);
  books.save('tasks', ...closed.tasks);
  books.changeFamily(closed.family);
}

/** The next page of upkeep, or nothing when the books are up to date. */
export function upkeepDue(books: Books) {
  const { family, now } = books;
  const { unsettled } = family;
  const [deletedChildId] = family.purging;
  if (deletedChildId) return () => purgeChild(books, deletedChildId);
  if (unsettled) return () => settleRows(books, unsettled.afterId, unsettled.to);
  if (daysBetween(family.closedThrough, todayOf(family, now)) > 1) return () => closePastDays(books);
  return undefined;
}
