import { startOfWeek } from '@domain/days';
import { openRequest } from '@domain/moves/requests';

import { enter } from '../../books/enter';
import { checkActsFor, orRefuse } from '../../books/guards';
import { requestsSince } from '../../books/queries';
import { withBooks, type BookCommand } from '../../books/withBooks';

export const applyForReward: BookCommand<'applyForReward'> = async (input, call) => {
  checkActsFor(call, input.childId);
  const isNew = await withBooks(call, async (books) => {
    const { calendar, now } = books;
    const [repeated, child, reward] = await Promise.all([
      books.get('requests', input.id),
      books.get('children', input.childId),
      books.get('rewards', input.rewardId),
    ]);
    if (repeated) return false;

    const found = { child: orRefuse(child, 'childGone'), reward: orRefuse(reward, 'rewardGone') };
    const thisWeek = requestsSince(startOfWeek(calendar.today, calendar.weekStart));
    const requests = found.reward.limit ? await books.list(thisWeek) : [];
    await enter(books, openRequest({ ...found, requests, calendar, now }, input));
    return true;
  });
  if (isNew) await call.announce('request');
};
