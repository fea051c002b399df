import type { Decision } from '@domain/commands/activity';
import type { ResultOf } from '@domain/commands/catalog';
import { decideReport } from '@domain/moves/reports';
import { decideRequest } from '@domain/moves/requests';
import { Refusal } from '@domain/refusals';

import type { Books } from '../../books/books';
import { enter } from '../../books/enter';
import { orRefuse } from '../../books/guards';
import { readChild, readWish } from '../../books/lookups';
import { withBooks, type BookCommand } from '../../books/withBooks';

/** Fetches in two steps what the decisions then read one by one, however many they are. */
async function readAhead(books: Books, decisions: Decision[]) {
  const idsOf = (kind: Decision['kind']) =>
    decisions.filter((item) => item.kind === kind).map(({ id }) => id);
  const [rows, requests] = await Promise.all([
    books.getMany('occurrences', idsOf('task')),
    books.getMany('requests', idsOf('reward')),
  ]);
  const taskIds = rows.map((row) => row.taskId);
  const childIds = [...rows, ...requests].map((item) => item.childId);
  await Promise.all([books.getMany('tasks', taskIds), books.getMany('children', childIds)]);
}

async function outcomeOf(books: Books, decision: Decision) {
  if (decision.kind === 'reward') return decideRequest(await readWish(books, decision.id), decision);
  const row = orRefuse(await books.get('occurrences', decision.id), 'changed');
  const child = await readChild(books, row.childId);
  const task = await books.get('tasks', row.taskId);
  return decideReport({ row, child, task, calendar: books.calendar, now: books.now }, decision);
}

export const decide: BookCommand<'decide'> = ({ decisions }, call) =>
  withBooks(call, async (books) => {
    await readAhead(books, decisions);
    const refused: ResultOf<'decide'>['refused'] = [];
    for (const decision of decisions) {
      try {
        await enter(books, await outcomeOf(books, decision));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        refused.push({ id: decision.id, ...error.refused });
      }
    }
    return { refused };
  });
