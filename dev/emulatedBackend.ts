import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { connectFirebase } from '@/services/firebase/connect';
import { LOOPBACK, PORTS, PROJECT_ID, REGION } from './localServices';

/** The emulators run on the computer that served the app. They listen on IPv4 only. */
function emulatorHost() {
  const host = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return !host || host === 'localhost' ? LOOPBACK : host;
}

export function connectEmulators() {
  const host = emulatorHost();
  const authUrl = `http://${host}:${PORTS.auth}`;
  const settings = { apiKey: 'emulated', appId: 'emulated', projectId: PROJECT_ID, region: REGION };

  return connectFirebase(settings, {
    prepare({ auth, firestore, functions }) {
      connectAuthEmulator(auth, authUrl, { disableWarnings: true });
      connectFirestoreEmulator(firestore, host, PORTS.firestore);
      connectFunctionsEmulator(functions, host, PORTS.functions);
    },
    prepareLite: (firestore) => connectLiteEmulator(firestore, host, PORTS.firestore),
    tokenUrl: `${authUrl}/securetoken.googleapis.com/v1/token`,
  });
}
