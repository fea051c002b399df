import { newChild } from '@domain/moves/children';
import { checkRoom } from '@domain/moves/room';

import { allChildren } from '../../books/queries';
import { neverCreated } from '../../books/tombstones';
import { withBooks, type BookCommand } from '../../books/withBooks';

export const addChild: BookCommand<'addChild'> = ({ id, fields }, call) =>
  withBooks(call, async (books) => {
    const [children, fresh] = await Promise.all([
      books.list(allChildren()),
      neverCreated(books, 'children', [{ id }]),
    ]);
    if (fresh.length === 0) return;
    checkRoom('children', children.length + 1);
    books.save('children', newChild(fields, { id, familyId: books.family.id, createdAt: books.now }));
  });
