import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWide } from '@/hooks/useWide';
import { space } from '@/theme';

/** Side by side on a tablet, one above the other on a phone. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }) {
  const wide = useWide();
  const column = [styles.stack, wide && styles.half];
  return (
    <View style={wide ? styles.row : styles.stack}>
      <View style={column}>{left}</View>
      <View style={column}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  stack: { gap: space.sm },
  half: { flex: 1 },
});
