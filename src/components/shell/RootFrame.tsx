import { useEffect, type ReactNode } from 'react';

import { UiRoot } from '@/components/shared/ui/UiRoot';
import { useDeviceWipe } from '@/hooks/settings/useDeviceWipe';
import { useClient, useClientState } from '@/hooks/useClient';
import { ThemeProvider } from '@/hooks/useTheme';
import { usePreferences } from '@/stores/preferences';
import { PALETTES } from '@domain/looks';

import { ActivityWatcher } from './ActivityWatcher';
import { loadLaterScreens } from './later';

/** After the first screen has been drawn, and before anyone has had time to leave it. */
const LOAD_REST_AFTER = 200;

export function RootFrame({ children }: { children: ReactNode }) {
  const { parentMode } = useClient();
  const palette = useClientState((state) => state.copy.family?.palette ?? PALETTES[0]);
  const scheme = usePreferences((preferences) => preferences.scheme);
  useDeviceWipe();

  useEffect(() => {
    const timer = setTimeout(loadLaterScreens, LOAD_REST_AFTER);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ThemeProvider palette={palette} scheme={scheme}>
      <ActivityWatcher onActivity={parentMode.noteActivity}>
        <UiRoot>{children}</UiRoot>
      </ActivityWatcher>
    </ThemeProvider>
  );
}
