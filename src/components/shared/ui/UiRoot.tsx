import Ionicons from '@expo/vector-icons/Ionicons';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '@/hooks/useTheme';
import { FONT_FILES } from '@/typography';
import { ConfettiHost } from './Confetti';
import { useLayers, useSheetOpen } from './layers';
import { ToastHost } from './ToastHost';

/** Goes once around the navigator, inside ThemeProvider and the safe-area provider. */
export function UiRoot({ children }: { children: ReactNode }) {
  const { colors, scheme } = useTheme();
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const sheetOpen = useSheetOpen();

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => useLayers.setState({ keyboard: true })),
      Keyboard.addListener('keyboardDidHide', () => useLayers.setState({ keyboard: false })),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  // A phone never redraws text whose font arrives later.
  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <View aria-hidden={sheetOpen} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
      <ConfettiHost />
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
