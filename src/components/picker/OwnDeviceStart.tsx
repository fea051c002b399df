import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useClient } from '@/hooks/useClient';
import { selectCopy, selectOwnChildId } from '@/stores/selectors';

/** Mounted once per launch: someone's own device skips the picker, unless a link led elsewhere. */
export function OwnDeviceStart() {
  const { store } = useClient();
  const pathname = usePathname();

  const start = useEffectEvent(() => {
    if (pathname !== '/') return;
    const state = store.getState();
    const childId = selectOwnChildId(state);
    if (childId) router.navigate(`/child/${childId}`);
    else if (selectCopy(state).device.role === 'parent') router.navigate('/parent');
  });
  useEffect(() => start(), []);

  return null;
}
