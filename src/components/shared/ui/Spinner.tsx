import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { Ink } from '@/theme';

/** For inside a control, which itself says that it is busy. */
export function Spinner({ color }: { color: Ink }) {
  return <ActivityIndicator color={useTheme().colors[color]} aria-hidden />;
}
