import { useEffect } from 'react';

import { useClientState } from '@/hooks/useClient';
import { discardExports } from '@/services/exports/files';
import { keepReminder } from '@/stores/deviceNotifications';
import { selectPhase } from '@/stores/selectors';

/**
 * A device without a family keeps no reminder and no exported file. This sits above the family's screens,
 * as a device can learn at launch that it was ended, before any of them is drawn.
 */
export function useDeviceWipe() {
  const hasNoFamily = useClientState((state) => ['signedOut', 'noFamily'].includes(selectPhase(state)));

  useEffect(() => {
    if (hasNoFamily) void Promise.allSettled([keepReminder(null), discardExports()]);
  }, [hasNoFamily]);
}
