import { router, usePathname } from 'expo-router';
import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';

import { useInFront } from '@/components/shared/ui/useInFront';
import { useClient } from '@/hooks/useClient';
import { selectCopy, selectOwnChildId } from '@/stores/selectors';
import type { ClientState } from '@/stores/state';

const Leaving = createContext(false);

function ownScreenOf(state: ClientState) {
  const childId = selectOwnChildId(state);
  if (childId) return `/child/${childId}`;
  return selectCopy(state).device.role === 'parent' ? '/parent' : null;
}

/** Mounted once per launch: someone's own device skips the picker, unless a link led elsewhere. */
export function OwnDeviceStart({ children }: { children: ReactNode }) {
  const { store } = useClient();
  const atPicker = usePathname() === '/';
  const [target, setTarget] = useState(() => (atPicker ? ownScreenOf(store.getState()) : null));
  if (target && !atPicker) setTarget(null);

  // Before the first frame, or an empty one would be painted and Firebase loaded ahead of the day.
  useLayoutEffect(() => {
    if (target) router.navigate(target);
  }, [target]);

  return <Leaving value={target !== null}>{children}</Leaving>;
}

/** A skipped picker is not drawn until someone goes back to it. */
export function UnlessSkipped({ children }: { children: ReactNode }) {
  const isSeen = useInFront() && !use(Leaving);
  const [wasSeen, setWasSeen] = useState(isSeen);
  if (isSeen && !wasSeen) setWasSeen(true);
  return wasSeen ? children : null;
}
