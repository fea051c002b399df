// Native code that jest-expo does not stand in for. A test may mock any of these again, its own way.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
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
