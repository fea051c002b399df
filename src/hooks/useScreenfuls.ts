import { startTransition, useEffect, useState } from 'react';

const CARDS_IN_VIEW = 5;

/** The first screenful at once, then the others one by one, in renders that give way to taps. */
export function useScreenfuls<Item>(items: Item[], screenful = CARDS_IN_VIEW) {
  const [count, setCount] = useState(screenful);
  const hasMore = count < items.length;

  useEffect(() => {
    if (!hasMore) return;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + screenful)));
    return () => cancelAnimationFrame(frame);
  }, [hasMore, count, screenful]);

  return hasMore ? items.slice(0, count) : items;
}
