import { makeGesture, type Gesture } from '@domain/moves/gestures';

import { enter } from '../../books/enter';
import { orRefuse } from '../../books/guards';
import { withBooks, type BookCall } from '../../books/withBooks';

/** A repeat is known by what the first one left: its ledger entry or, without points, its keepsake. */
export const enterGesture = (call: BookCall, childId: string, gesture: Gesture) =>
  withBooks(call, async (books) => {
    const [child, entry, moment] = await Promise.all([
      books.get('children', childId),
      books.get('ledger', gesture.id),
      books.get('moments', gesture.id),
    ]);
    if (entry || moment) return;
    await enter(books, makeGesture(orRefuse(child, 'childGone'), gesture, books.now));
  });
