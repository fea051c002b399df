import { Refusal } from '@domain/refusals';

import { checkActsFor } from '../../books/guards';
import { readChild } from '../../books/lookups';
import { withBooks, type BookCommand } from '../../books/withBooks';

export const seeMoments: BookCommand<'seeMoments'> = async ({ childId, ids }, call) => {
  checkActsFor(call, childId);
  await withBooks(call, async (books) => {
    const moments = (await books.getMany('moments', ids)).filter((moment) => moment.childId === childId);
    // A moment proves its child, whose document is better left free for an approval arriving just now.
    if (moments.length === 0) {
      await readChild(books, childId);
      throw new Refusal('changed');
    }
    for (const moment of moments) {
      if (moment.keepsake) books.save('moments', { ...moment, seen: true });
      else books.remove('moments', moment.id);
    }
  });
};
