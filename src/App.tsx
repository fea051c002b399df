import '@/i18n/i18n';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';

import { routes } from '@/config/routes';
import { ClientContext } from '@/hooks/useClient';
import { useLaunch } from '@/hooks/useLaunch';
import { expoPlatform } from '@/services/expoPlatform';
import type { Services } from '@/services/services';
import { createClient } from '@/stores/client';

// Left alone it goes with the first view, which is blank until the fonts are in. UiRoot hides it.
void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [client] = useState(() => createClient(services, expoPlatform));
  if (!useLaunch(client)) return null;
  return (
    <ClientContext value={client}>
      <ExpoRoot context={routes} />
    </ClientContext>
  );
}
