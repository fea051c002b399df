import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const KEY = 'dev.localNotifier.token';

/** A random id for this install. A real push token would mean a call to a vendor. */
export async function installToken() {
  const token = (await AsyncStorage.getItem(KEY)) ?? `local-${randomUUID()}`;
  await AsyncStorage.setItem(KEY, token);
  return token;
}
