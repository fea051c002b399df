import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import type { Services } from '@/services/services';
import { localNotifier } from './localNotifier';

const services: Services = {
  loadBackend: async () => (await import('./emulatedBackend')).connectEmulators(),
  pushNotifier: localNotifier,
};

registerRootComponent(() => <App services={services} />);
