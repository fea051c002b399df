import { decideRequest } from '@domain/moves/requests';

import { enter } from '../../books/enter';
import { readWish } from '../../books/lookups';
import { allChildren, pendingRequestsFor } from '../../books/queries';
import { checkWereDeleted, deleteForGood } from '../../books/tombstones';
import { withBooks, type BookCommand } from '../../books/withBooks';

export const deleteReward: BookCommand<'deleteReward'> = ({ id }, call) =>
  withBooks(call, async (books) => {
    const [reward, children, pending] = await Promise.all([
      books.get('rewards', id),
      books.list(allChildren()),
      books.list(pendingRequestsFor(id)),
    ]);
    if (!reward) return checkWereDeleted(books, [id], 'rewardGone');

    deleteForGood(books, 'rewards', id);
    const savers = children.filter((child) => child.goalRewardId === id);
    books.save('children', ...savers.map((child) => ({ ...child, goalRewardId: null })));
    for (const request of pending) {
      const decline = { revision: request.revision, approve: false, note: null };
      await enter(books, decideRequest(await readWish(books, request.id), decline));
    }
  });
