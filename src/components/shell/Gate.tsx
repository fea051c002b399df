import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { SheetHost } from '@/components/shared/ui/SheetHost';
import { useClientState } from '@/hooks/useClient';
import { useJourney } from '@/stores/journey';
import { selectPhase } from '@/stores/selectors';

import { LoadingScreen } from './LoadingScreen';

const HOMES = { signedOut: '/welcome', noFamily: '/setup', ready: '/' } as const;

type Settled = keyof typeof HOMES;

/** Shows its routes only in the given phases, and otherwise sends the user to where they belong. */
export function Gate({ opensWhen, children }: { opensWhen: Settled[]; children: ReactNode }) {
  const phase = useClientState(selectPhase);
  if (phase === 'starting' || phase === 'loading') return <LoadingScreen />;
  // Sheets are drawn inside the gate, or one would outlive the family that it shows.
  return opensWhen.includes(phase) ? <SheetHost>{children}</SheetHost> : <SendOn phase={phase} />;
}

function SendOn({ phase }: { phase: Settled }) {
  useFocusEffect(
    useCallback(() => {
      const { next } = useJourney.getState();
      useJourney.setState({ next: null });
      router.replace(next ?? HOMES[phase]);
    }, [phase]),
  );
  return <LoadingScreen />;
}
