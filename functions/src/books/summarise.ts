import { addMonths, earlierOf, laterOf, monthOf, monthsFrom, type Month } from '@domain/days';
import type { Occurrence, Summary } from '@domain/model/tasks';
import { crossings, wasCelebrated } from '@domain/moves/milestones';
import { CARRY_MONTHS, markSummaries, summaryId } from '@domain/summaries';

import type { Books } from './books';
import { milestonesOfRun } from './queries';

/** No summary lies beyond this month. */
const lastMonthOf = ({ family, today }: Books) => laterOf(monthOf(today), family.plannedThrough ?? '');

async function summariesReaching(books: Books, childId: string, rows: Occurrence[]) {
  const read = (from: Month, to: Month) =>
    books.getMany(
      'summaries',
      monthsFrom(from, to).map((month) => summaryId(childId, month)),
    );

  const first = monthOf(rows.map((row) => row.date).reduce(earlierOf));
  const since = await read(first, lastMonthOf(books));
  if (since[0]?.month === first) return since;
  return [...(await read(addMonths(first, -CARRY_MONTHS), addMonths(first, -1))), ...since];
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
  const furthest = moved.map((row) => monthOf(row.date)).reduce(laterOf, '');
  if (furthest > lastMonthOf(books)) books.changeFamily({ plannedThrough: furthest });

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
