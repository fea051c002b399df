import { useEffect } from 'react';
import { create } from 'zustand';

import { ErrorState } from '@/components/shared/ui/ErrorState';
import { Page } from '@/components/shared/ui/Page';

import type * as LaterScreens from './laterScreens';
import { LoadingScreen } from './LoadingScreen';

export const useLaterScreens = create<{ screens?: typeof LaterScreens; failed: boolean }>(() => ({
  failed: false,
}));

export const loadLaterScreens = () =>
  import('./laterScreens').then(
    (screens) => useLaterScreens.setState({ screens, failed: false }),
    () => useLaterScreens.setState({ failed: true }),
  );

/** A route's screen, for one that the web build loads after the first paint. */
export const later = (name: keyof typeof LaterScreens) =>
  function LaterScreen() {
    const Screen = useLaterScreens(({ screens }) => screens?.[name]);
    return Screen ? <Screen /> : <Awaited />;
  };

function Awaited() {
  const failed = useLaterScreens((state) => state.failed);
  useEffect(() => void loadLaterScreens(), []);
  if (!failed) return <LoadingScreen />;
  return (
    <Page centered>
      <ErrorState onRetry={loadLaterScreens} />
    </Page>
  );
}
