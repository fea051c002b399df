import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import type { Services } from '@/services/services';

const services: Services = {
  loadBackend: async () => (await import('./emulatedBackend')).connectEmulators(),
};

registerRootComponent(() => <App services={services} />);
