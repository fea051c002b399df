import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@expo/metro-runtime', () => ({}));

test('a build without settings names them in place of its first screen', () => {
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);

  expect(screen.getByRole('heading', { name: 'This build needs its settings' })).toBeOnTheScreen();
  expect(screen.getByText('EXPO_PUBLIC_FIREBASE_API_KEY is missing.')).toBeOnTheScreen();
});
