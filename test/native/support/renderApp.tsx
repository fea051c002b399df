import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';
import { App } from '@/App';
import { loadLaterScreens } from '@/components/shell/later';

// Time passes only while a test waits for something, so a slow machine changes nothing.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] }));

/** Launches the whole app on a `memoryBackend()`, and waits for its first screen. */
export async function renderApp({ backend }, services = {}) {
  await loadLaterScreens();
  render(<App services={{ loadBackend: async () => backend, ...services }} />);
  await screen.findAllByRole('heading');
}

export const setWindow = (width, height) =>
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

export const goTo = (href) => act(async () => router.push(href));

export async function press(name, role = 'button') {
  // No finger is quicker than a frame, in which the server's news lands.
  await act(() => jest.advanceTimersByTimeAsync(16));
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Through the PIN pad to one of the parent's routes. */
export async function openParent(href = '/parent') {
  await goTo(href);
  for (const digit of '1234') await press(digit);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Forgot PIN?' })).toBeNull());
}
