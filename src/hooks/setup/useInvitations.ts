import { useEffect, useState } from 'react';

import { useClient, useClientState } from '@/hooks/useClient';
import type { Invitation } from '@domain/model/account';

/** Asks again whenever the app returns to the front or gets back online: an invitation may have come since. */
export function useInvitations() {
  const { server } = useClient();
  const canAsk = useClientState((state) => state.inFront && !state.offline);
  const [invitations, setInvitations] = useState<Invitation[]>();

  useEffect(() => {
    if (!canAsk) return;
    void server.send('findInvitations', {}).then((outcome) => {
      if (outcome.ok) setInvitations(outcome.result);
      else if (outcome.refused.reason !== 'offline') setInvitations((known) => known ?? []);
    });
  }, [server, canAsk]);

  return {
    /** Undefined until the server has answered. */
    invitations,
    drop: (familyId: string) => setInvitations((all) => all?.filter((one) => one.familyId !== familyId)),
  };
}
