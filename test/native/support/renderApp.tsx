import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { App } from '@/App';
import { loadLaterScreens } from '@/components/shell/later';

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    randomUUID,
  };
});
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

beforeEach(() => AsyncStorage.clear());

/** Launches the whole app on a `memoryBackend()`, and waits for its first screen. */
export async function renderApp({ backend }, services = {}) {
  await loadLaterScreens();
  render(<App services={{ loadBackend: async () => backend, ...services }} />);
  await screen.findAllByRole('heading', {}, { timeout: 30_000 });
}

export const goTo = (href) => act(async () => router.push(href));

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Through the PIN pad to one of the parent's routes. */
export async function openParent(href = '/parent') {
  await goTo(href);
  for (const digit of '1234') await press(digit);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Forgot PIN?' })).toBeNull());
}
