import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as splash from 'expo-splash-screen';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { memoryBackend } from './support/memoryBackend';
import { goTo, openParent, press, renderApp, setWindow } from './support/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(() => setWindow(390, 844));

const picker = () => screen.findByRole('heading', { name: "Who's here?" });
const emit = (event, details?) => act(async () => DeviceEventEmitter.emit(event, details));
const stylesAround = (node) =>
  node ? [StyleSheet.flatten(node.props.style) ?? {}, ...stylesAround(node.parent)] : [];

async function launch() {
  const home = memoryBackend();
  await home.addTask('Make bed', [await home.addChild('Mia')]);
  await renderApp(home);
  return home;
}

async function startTask() {
  const home = await launch();
  await openParent();
  await goTo('/parent/tasks/new');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'Feed the'));
  return home;
}

/** A PIN changed on another device ends parent mode here, as five idle minutes do. */
async function lapse(home) {
  home.books.family = { ...home.books.family, pinVersion: 2 };
  await act(async () => home.publish());
  await screen.findByText('Forgot PIN?');
}

test('the splash screen stays while storage is read, and goes with the first screen', async () => {
  let answer;
  AsyncStorage.getItem.mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
  const launched = launch();
  while (!answer) await new Promise(setImmediate);
  expect(splash.preventAutoHideAsync).toHaveBeenCalled();
  expect(splash.hide).not.toHaveBeenCalled();
  answer(null);
  await launched;
  expect(splash.hide).toHaveBeenCalled();
});

test('an unknown link leads back to the picker', async () => {
  await launch();
  await goTo('/nowhere');
  await press('Go to the start');
  expect(await picker()).toBeOnTheScreen();
});

test('a phone on its side keeps the picker, not the board', async () => {
  setWindow(844, 390);
  await launch();
  expect(await picker()).toBeOnTheScreen();
  expect(screen.queryByText('Make bed')).toBeNull();
});

test('a device that is removed while a sheet shows the family goes to Welcome', async () => {
  const home = await launch();
  await openParent('/parent/history');
  await press('Thursday, January 7');
  await screen.findByText('Make bed');
  home.books.devices = [];
  await act(async () => home.publish());
  expect(await screen.findByLabelText("Parent's e-mail")).toBeOnTheScreen();
});

test('a form under the PIN pad is out of reach, but keeps its native views and its text', async () => {
  await lapse(await startTask());
  expect(screen.queryByLabelText('Title')).toBeNull();
  const styles = stylesAround(screen.getByLabelText('Title', { includeHiddenElements: true }));
  expect(styles).toContainEqual(expect.objectContaining({ opacity: 0, pointerEvents: 'none' }));
  expect(styles).not.toContainEqual(expect.objectContaining({ display: 'none' }));

  for (const digit of '1234') await press(digit);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Feed the');
});

if (Platform.OS === 'android') {
  test('the back button asks before it drops a form, and a second press withdraws the question', async () => {
    await startTask();
    await emit('hardwareBackPress');
    expect(screen.getByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
    await emit('hardwareBackPress');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Feed the');
  });

  test('the back button leaves the PIN pad, whatever lies under it', async () => {
    await lapse(await startTask());
    await emit('hardwareBackPress');
    expect(screen.queryByText('Forgot PIN?')).toBeNull();
    expect(await picker()).toBeOnTheScreen();
  });
}

test('a tap that storage refuses warns until the server has it', async () => {
  const home = await launch();
  await press(/^Mia,/);
  const [save, call] = [AsyncStorage.setItem, home.backend.call];
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  home.backend.call = (envelope) => held.then(() => call(envelope));
  AsyncStorage.setItem = () => Promise.reject(new Error('database or disk is full'));
  await press('Done: Make bed');
  AsyncStorage.setItem = save;
  expect(screen.getByText('Keep the app open for now')).toBeOnTheScreen();

  await act(async () => letThrough());
  await waitFor(() => expect(screen.queryByText('Keep the app open for now')).not.toBeOnTheScreen());
  expect(home.books.list({ from: 'occurrences' })).toMatchObject([{ status: 'reported' }]);
});

test('a saved tap that cannot be read is mentioned, and kept until that has been seen', async () => {
  const home = memoryBackend();
  const key = `tidyfinch.queue.${home.books.family.id}.cut-short`;
  await AsyncStorage.setItem(key, '1x9k2 {"format":1,"val');
  await renderApp(home);
  await screen.findByText("Some saved taps couldn't be read");
  expect(await act(() => AsyncStorage.getItem(key))).not.toBeNull();

  await press('Dismiss');
  expect(screen.queryByText("Some saved taps couldn't be read")).toBeNull();
  expect(await AsyncStorage.getItem(key)).toBeNull();
});
