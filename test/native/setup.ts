import AsyncStorage from '@react-native-async-storage/async-storage';
import hermesLacks from './support/hermesLacks.json';

// Libraries have to do without these too.
for (const [path, names] of Object.entries(hermesLacks)) {
  const owner = path.split('.').reduce((object, key) => object[key], globalThis);
  names.forEach((name) => delete owner[name]);
}

beforeEach(() => AsyncStorage.clear());

// Native code that jest-expo does not stand in for. A test may mock any of these again, its own way.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// `require.context` is Metro's. The router's own stand-in reads the same folder.
jest.mock('@/config/routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

// FlashList draws nothing until it has been measured. Its own jestSetup names an export that 2.0 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(844),
    measureFirstChildLayout: measured(844),
    measureItemLayout: measured(64),
  };
});

// A phone build embeds the app config, which the router needs for its scheme.
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('../../app.config');
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig, linkingUri: `${expoConfig.scheme}://` },
  };
});

// The library's mock draws a sheet in place, inside the screen it hides. The real one uses a portal.
jest.mock('@gorhom/bottom-sheet', () => {
  const mock = jest.requireActual('@gorhom/bottom-sheet/mock');
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  const { createElement } = jest.requireActual('react');
  class BottomSheetModal extends mock.BottomSheetModal {
    render() {
      return createElement(Portal, null, super.render());
    }
  }
  return { __esModule: true, ...mock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    randomUUID,
  };
});

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true, isInternetReachable: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock('expo-notifications', () => jest.requireActual('./support/notificationCentre').expoNotifications);
