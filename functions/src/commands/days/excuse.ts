import { setExcused } from '@domain/moves/reports';

import { enter } from '../../books/enter';
import { readCard } from '../../books/lookups';
import { withBooks, type BookCommand } from '../../books/withBooks';

export const excuse: BookCommand<'excuse'> = ({ revision, excused, ...key }, call) =>
  withBooks(call, async (books) => enter(books, setExcused(await readCard(books, key), revision, excused)));
