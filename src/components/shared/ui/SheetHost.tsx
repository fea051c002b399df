import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetOpen } from './layers';

/** Draws the sheets of the screens inside it, above them all. They go the moment it goes. */
export function SheetHost({ children }: { children: ReactNode }) {
  const sheetOpen = useSheetOpen();
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={sheetOpen} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
