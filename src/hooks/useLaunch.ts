import { useEffect, useState } from 'react';

import { deviceLanguage, showLanguage } from '@/i18n/i18n';
import type { Client } from '@/stores/client';
import { usePreferences } from '@/stores/preferences';

async function showChosenLanguage() {
  await usePreferences.persist.rehydrate();
  // English is better than nothing when a browser cannot fetch the language.
  await showLanguage(usePreferences.getState().language ?? deviceLanguage()).catch(() => {});
}

/** True once the device's own storage has been read. The server is contacted after the first paint. */
export function useLaunch(client: Client) {
  const [opened, setOpened] = useState(false);

  useEffect(() => {
    void Promise.all([client.open(), showChosenLanguage()]).then(() => setOpened(true));
  }, [client]);

  useEffect(() => {
    if (!opened) return;
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => (timer = setTimeout(client.connect)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
      client.disconnect();
    };
  }, [client, opened]);

  return opened;
}
