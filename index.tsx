import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '@/App';
import { readSettings } from '@/config/settings';
import { SettingsNotice } from '@/config/SettingsNotice';
import type { Services } from '@/services/services';

const { settings, problems } = readSettings(Constants.expoConfig?.extra?.firebase);

const services: Services = {
  loadBackend: async () => (await import('@/services/firebase/connect')).connectFirebase(settings),
};

registerRootComponent(() =>
  problems.length > 0 ? <SettingsNotice problems={problems} /> : <App services={services} />,
);
