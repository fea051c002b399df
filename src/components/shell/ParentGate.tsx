import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClient, useClientState } from '@/hooks/useClient';

import { Covered } from '@/components/shared/ui/covered';
import { later } from './later';

const PinScreen = later('PinScreen');

/** No parent's route is drawn without the PIN. When the role lapses they stay, hidden, so a form keeps its text. */
export function ParentGate({ children }: { children: ReactNode }) {
  const { parentMode } = useClient();
  const status = useClientState((state) => state.parentMode);

  useEffect(() => parentMode.lock, [parentMode]);

  if (status === 'locked') return <PinScreen />;
  const lapsed = status === 'lapsed';
  return (
    <>
      <View style={lapsed ? styles.hidden : styles.fill}>
        <Covered value={lapsed}>{children}</Covered>
      </View>
      {lapsed ? <PinScreen /> : null}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
