import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { goTo, openParent, press, renderApp } from './support/renderApp';
import { memoryBackend } from './support/memoryBackend';
import { centre, resetCentre } from './support/notificationCentre';
import { localNotifier } from '../../dev/localNotifier';
import { useToasts } from '@/stores/toasts';

const DENIED = 'Notifications are off in system settings';

beforeEach(() => {
  resetCentre();
  useToasts.setState({ toast: null });
  AppState.addEventListener.mockClear();
});

const prefsOf = (home) => home.books.shelf('prefs').get('notifications');
const setPrefs = (home, fields) => home.backend.update('families/-/prefs/notifications', fields);
const triggers = () => [...centre.alarms.values()].map(({ trigger }) => trigger);
const daily = (hour, minute = 0) => ({ type: 'daily', hour, minute, channelId: 'daily-reminder' });
const moveApp = (state) =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([type, tell]) => type === 'change' && tell(state)),
  );

test('Stale reminders: only the new time is set, and none after signing out', async () => {
  const home = memoryBackend();
  await renderApp(home);
  await openParent('/parent/notifications');
  await press('Daily reminder', 'switch');
  await waitFor(() => expect(triggers()).toEqual([daily(17)]));
  expect(centre.permission).toBe('granted');
  expect([...centre.channels.keys()]).toEqual(Platform.OS === 'android' ? ['daily-reminder'] : []);

  await act(() => setPrefs(home, { dailyReminder: '07:05' }));
  await waitFor(() => expect(triggers()).toEqual([daily(7, 5)]));
  await act(() => setPrefs(home, { dailyReminder: '18:00' }));
  await waitFor(() => expect(triggers()).toEqual([daily(18)]));

  await goTo('/parent/settings');
  await press('Sign out');
  await screen.findByText('Sign out of this device?');
  await press('Sign out');
  await screen.findByLabelText("Parent's e-mail");
  expect(triggers()).toEqual([]);
});

test('the reminder outlives the app, but not the end of its device', async () => {
  const home = memoryBackend();
  await setPrefs(home, { dailyReminder: '07:00' });
  await renderApp(home);
  await waitFor(() => expect(triggers()).toEqual([daily(7)]));
  await act(async () => screen.unmount());
  expect(triggers()).toEqual([daily(7)]);

  home.books.devices = [];
  await renderApp(home);
  await screen.findByLabelText("Parent's e-mail");
  expect(triggers()).toEqual([]);
});

test('a refused permission leaves the toggle on, links to settings and is checked again on return', async () => {
  resetCentre({ answer: 'denied' });
  await renderApp(memoryBackend());
  await openParent('/parent/notifications');
  await press('Reward requested', 'switch');
  await screen.findByText(DENIED);
  expect(screen.getByRole('switch', { name: 'Reward requested' })).toBeChecked();
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await moveApp('background');
  centre.permission = 'granted';
  await moveApp('active');
  await waitFor(() => expect(screen.queryByText(DENIED)).toBeNull());
});

test('a phone that was never asked offers the prompt for a reminder set on another', async () => {
  const home = memoryBackend();
  await setPrefs(home, { dailyReminder: '07:00' });
  await renderApp(home);
  await openParent('/parent/notifications');
  expect(screen.queryByText(DENIED)).toBeNull();
  await press(/^Allow/);
  expect(centre.permission).toBe('granted');
});

test('a toggle answers before the server does, and steps back when it cannot be reached', async () => {
  const home = memoryBackend();
  let fail;
  home.backend.update = () => new Promise((_, reject) => (fail = reject));
  await renderApp(home);
  await openParent('/parent/notifications');
  await press('Also send an e-mail', 'switch');
  expect(screen.getByRole('switch', { name: 'Also send an e-mail' })).toBeChecked();

  await act(async () => fail(new Error('No connection')));
  await screen.findByText('Connect to the internet to continue');
  expect(screen.getByRole('switch', { name: 'Also send an e-mail' })).not.toBeChecked();
});

test('each new event is sent once, and alerts a parent but never a child', async () => {
  resetCentre({ permission: 'granted' });
  const home = memoryBackend();
  const mia = await home.addChild('Mia');
  const [old, bed] = [await home.addTask('Feed cat', [mia]), await home.addTask('Make bed', [mia])];
  const treat = await home.addReward('Ice cream', 5);
  await home.givePoints(mia, 5);
  await home.report(old, mia);
  await setPrefs(home, { onReport: true, onRequest: true, deviceTokens: ['other-phone'] });
  await renderApp(home, { pushNotifier: localNotifier });

  await goTo(`/child/${mia}`);
  await act(() => home.report(bed, mia));
  await waitFor(() => expect(centre.shown).toEqual(['Mia reported “Make bed”']));
  expect(screen.queryByText('Mia reported “Make bed”')).toBeNull();

  await openParent();
  await act(() => home.apply(treat, mia, 5));
  await screen.findByText('Mia applied for “Ice cream”');
  expect(centre.shown).toEqual(['Mia reported “Make bed”', 'Mia applied for “Ice cream”']);
  expect(prefsOf(home).deviceTokens).toEqual(['other-phone', await localNotifier.registerDevice()]);
});

test('a notifier that fails harms neither the toggle, the report nor the alert', async () => {
  const home = memoryBackend();
  const mia = await home.addChild('Mia');
  const bed = await home.addTask('Make bed', [mia]);
  const fail = jest.fn(() => {
    throw new Error('The vendor is down');
  });
  await renderApp(home, { pushNotifier: { requestPermission: fail, registerDevice: fail, send: fail } });
  await openParent('/parent/notifications');
  await press('Child reported a task', 'switch');
  await waitFor(() => expect(fail).toHaveBeenCalledTimes(2));

  await act(() => home.report(bed, mia));
  await press('View');
  await screen.findByRole('button', { name: 'Approve Make bed for Mia' });
  expect(fail).toHaveBeenCalledTimes(3);
});
