import { pastPartOf } from '@domain/moves/pauses';

import { checkWereDeleted, leaveTombstone } from '../../books/tombstones';
import { changePauses } from '../../books/upkeep';
import { withBooks, type BookCommand } from '../../books/withBooks';

export const endPause: BookCommand<'endPause'> = ({ id, keepPast }, call) =>
  withBooks(call, async (books) => {
    const { family, today } = books;
    const ended = family.pauses.find((pause) => pause.id === id);
    if (!ended) return checkWereDeleted(books, [id], 'changed');
    if (keepPast && ended.to < today) return;

    const kept = keepPast ? pastPartOf(ended, today) : undefined;
    const pauses = family.pauses.flatMap((pause) => (pause === ended ? (kept ?? []) : pause));
    changePauses(books, pauses, { from: kept ? today : ended.from, to: ended.to });
    if (!kept) leaveTombstone(books, id);
  });
