import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useSyncExternalStore } from 'react';
import { Covered } from './covered';

/** Whether this screen is the one being shown. Unlike useIsFocused, it also works outside a navigator. */
export function useInFront() {
  const navigation = use(NavigationContext);
  const covered = use(Covered);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true) && !covered;
}
