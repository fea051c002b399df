import { Stack } from 'expo-router';

import { useTheme } from '@/hooks/useTheme';

/** A stack whose screens draw their own headers. */
export function PlainStack() {
  const { colors } = useTheme();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />;
}
