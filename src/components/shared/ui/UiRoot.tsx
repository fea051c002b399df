import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '@/hooks/useTheme';
import { FONT_FILES } from '@/typography';
import { ConfettiHost } from './Confetti';
import { useLayers } from './layers';
import { ToastHost } from './ToastHost';

/** Goes once around the navigator, inside ThemeProvider and the safe-area provider. */
export function UiRoot({ children }: { children: ReactNode }) {
  const { colors, scheme } = useTheme();
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const ready = fontsLoaded || fontError !== null;

  useEffect(() => {
    if (ready) hideSplashScreen();
  }, [ready]);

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
  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
      <ConfettiHost />
      <ToastHost />
    </GestureHandlerRootView>
  );
}
