import type { Decision } from '@domain/commands/activity';
import { decideReport } from '@domain/moves/reports';
import { decideRequest } from '@domain/moves/requests';

import type { Books } from '../../books/books';
import { enter } from '../../books/enter';
import { orRefuse } from '../../books/guards';
import { readChild, readWish } from '../../books/lookups';
import { withBooks, type BookCommand } from '../../books/withBooks';
import { eachItem } from './eachItem';

async function outcomeOf(books: Books, decision: Decision) {
  if (decision.kind === 'reward') return decideRequest(await readWish(books, decision.id), decision);
  const row = orRefuse(await books.get('occurrences', decision.id), 'changed');
  const child = await readChild(books, row.childId);
  const task = await books.get('tasks', row.taskId);
  return decideReport({ row, child, task, calendar: books.calendar, now: books.now }, decision);
}

export const decide: BookCommand<'decide'> = ({ decisions }, call) =>
  withBooks(call, (books) =>
    eachItem(books, decisions, async (decision) => enter(books, await outcomeOf(books, decision))),
  );
