import { useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { useClient, useClientState } from '@/hooks/useClient';

import { Covered } from '@/components/shared/ui/covered';
import { later } from './later';

const PinScreen = later('PinScreen');

/** No parent's route is drawn without the PIN. When the role lapses they stay, hidden, so a form keeps its text. */
export function ParentGate({ children }: { children: ReactNode }) {
  const { parentMode } = useClient();
  const status = useClientState((state) => state.parentMode);
  const locked = status === 'locked';
  const navigation = useNavigation();

  useEffect(() => parentMode.lock, [parentMode]);

  // The router has not seen the stack that mounts on unlocking. Until it has, the next screen would take
  // this one's place in a browser's history, and Back would leave parent mode.
  useEffect(() => {
    if (!locked && Platform.OS === 'web') navigation.setParams(undefined);
  }, [locked, navigation]);

  if (locked) return <PinScreen />;
  const lapsed = status === 'lapsed';
  return (
    <>
      <View aria-hidden={lapsed} collapsable={false} style={lapsed ? styles.hidden : styles.fill}>
        <Covered value={lapsed}>{children}</Covered>
      </View>
      {lapsed ? <PinScreen /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: Platform.select<ViewStyle>({
    web: { display: 'none' },
    // With no display, iOS destroys the native stack, and lists on both phones measure their rows as nothing.
    default: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
  }),
});
