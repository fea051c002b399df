import { earlierOf, monthOf } from '@domain/days';
import type { Occurrence, Summary } from '@domain/model/tasks';
import { crossings, wasCelebrated } from '@domain/moves/milestones';
import { markSummaries } from '@domain/summaries';

import type { Books } from './books';
import { lastSummaryBefore, milestonesOfRun, summariesSince } from './queries';

async function summariesReaching(books: Books, childId: string, rows: Occurrence[]) {
  const month = monthOf(rows.map((row) => row.date).reduce(earlierOf));
  const since = await books.list(summariesSince(childId, month));
  const before = since.at(-1)?.month === month ? [] : await books.list(lastSummaryBefore(childId, month));
  return [...since, ...before].reverse();
}

async function celebrate(books: Books, rows: Occurrence[], summaries: Summary[]) {
  const approved = rows.filter((row) => row.status === 'approved');
  const crossed = crossings(approved, summaries, books.now);
  const given = (await Promise.all(crossed.map((crossing) => books.list(milestonesOfRun(crossing))))).flat();
  for (const crossing of crossed) {
    if (wasCelebrated(crossing, given)) continue;
    given.push(crossing.moment);
    books.save('moments', crossing.moment);
  }
}

/** Brings summaries and milestones in line with the occurrences that this transaction moved. */
export async function summarise(books: Books) {
  const moved = books.movedRows();
  const childIds = [...new Set(moved.map((row) => row.childId))];
  await Promise.all(
    childIds.map(async (childId) => {
      const rows = moved.filter((row) => row.childId === childId);
      const summaries = await summariesReaching(books, childId, rows);
      books.save('summaries', ...markSummaries(childId, summaries, rows));
      await celebrate(books, rows, summaries);
    }),
  );
}
