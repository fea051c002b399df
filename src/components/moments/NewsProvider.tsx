import { useState, type ReactNode } from 'react';

import { Confetti } from '@/components/shared/ui/Confetti';
import { useInFront } from '@/components/shared/ui/useInFront';
import { News, useNews } from '@/hooks/moments/useNews';
import { useNewsLines } from '@/hooks/moments/useNewsLines';
import { useClientState } from '@/hooks/useClient';
import { useSpeech } from '@/hooks/useSpeech';
import { haptics } from '@/services/haptics';
import type { Child } from '@domain/model/family';
import { isCheerful } from '@domain/news';

/** Listens for a child's moments on behalf of all their tabs, and cheers each arrival once. */
export function NewsProvider({ child, children }: { child: Child; children: ReactNode }) {
  const say = useSpeech();
  const linesOf = useNewsLines();
  const screenInFront = useInFront();
  const appInFront = useClientState((state) => state.inFront);
  const [cheered, setCheered] = useState<string>();

  const news = useNews(child.id, screenInFront && appInFront, (fresh) => {
    if (child.pictureView) say(...linesOf(fresh).flatMap(({ headline, quote }) => [headline, quote]));
    const cheerful = fresh.find(isCheerful);
    if (!cheerful) return;
    haptics.celebrate();
    setCheered(cheerful.id);
  });

  return (
    <News value={news}>
      {children}
      {cheered ? <Confetti key={cheered} /> : null}
    </News>
  );
}
