import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Platform } from './platform';
import { vault } from './vault';

export const expoPlatform: Platform = {
  storage: AsyncStorage,
  vault,
  now: () => Date.now(),
  newId: randomUUID,

  after(milliseconds, callback) {
    const timer = setTimeout(callback, milliseconds);
    return () => clearTimeout(timer);
  },

  watchNetwork(listener) {
    const tell = (state: NetworkState) => listener(state.isConnected !== false);
    // The listener sends no first value.
    void getNetworkStateAsync().then(tell);
    const subscription = addNetworkStateListener(tell);
    return () => subscription.remove();
  },

  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
};
