import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { openParent, press, renderApp } from './support/renderApp';
import { memoryBackend } from './support/memoryBackend';
import { Refusal } from '@domain/refusals';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
  getCalendars: () => [{ timeZone: 'Africa/Cairo', firstWeekday: 7, uses24hourClock: true }],
}));

async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

const inputOf = (home, command) =>
  home.backend.call.mock.calls.findLast(([{ name }]) => name === command)[0].input;

test("a new parent signs in and sets up a family with the phone's own calendar", async () => {
  jest
    .spyOn(Platform, 'constants', 'get')
    .mockReturnValue({ ...Platform.constants, Brand: 'google', Model: 'Pixel 9' });
  const home = memoryBackend({ signedIn: false, hasFamily: false });
  await renderApp(home);
  await type("Parent's e-mail", ' Parent@Example.com');
  await press('Send me a code');
  expect((await screen.findByLabelText('6-digit code')).props.autoComplete).toBe('one-time-code');
  await type('6-digit code', '123 456');

  await type('Family name', 'The Parkers');
  await type('Parent PIN', '١٢٣٤');
  await type('Repeat the PIN', '1234');
  await press('Continue');
  await screen.findByRole('heading', { name: 'Add child' });
  expect(inputOf(home, 'verifyCode')).toEqual({
    email: 'parent@example.com',
    attemptId: inputOf(home, 'requestCode').attemptId,
    code: '123456',
    deviceLabel: Platform.select({ ios: 'iPhone', android: 'Google Pixel 9' }),
  });
  expect(inputOf(home, 'createFamily')).toMatchObject({
    pin: '1234',
    timeZone: 'Africa/Cairo',
    weekStart: 6,
  });
});

test('a transfer code that could not be mailed says so, and can be copied', async () => {
  const home = memoryBackend();
  home.answers.issueTransfer = () => ({
    code: 'ABCD2345',
    expiresAt: Date.parse('2027-01-08T09:00Z'),
    mailed: false,
  });
  await renderApp(home);
  await openParent('/parent/transfer');
  await press('Issue a code');
  await screen.findByText(/^Expires Fri,? 8 Jan, 0?9:00$/);
  await screen.findByText(/We could not e-mail it/);
  await press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('ABCD2345');
});

test("a device's use is changed in a sheet, which shows a wrong PIN in place", async () => {
  const home = memoryBackend();
  const childId = await home.addChild('Mia');
  home.answers.setDeviceRole = () => Promise.reject(new Refusal('wrongPin', { triesLeft: 1 }));
  await renderApp(home);
  await openParent('/parent/devices');
  await press('Change use: This device');
  await press("Mia's own", 'radio');
  await type('Your PIN', '9999');
  await press('Save');
  await screen.findByText('Wrong PIN. 1 try left.');
  expect(inputOf(home, 'setDeviceRole')).toMatchObject({ role: 'child', childId, pin: '9999' });
});

test('an invited parent is removed after a question', async () => {
  const home = memoryBackend();
  const parents = home.books.shelf('parents');
  parents.set('gran', { id: 'gran', email: 'gran@example.com', status: 'joined', invitedAt: 1 });
  home.answers.removeParent = () => parents.clear();
  await renderApp(home);
  await openParent('/parent/parents');
  await press('Remove: gran@example.com');
  await screen.findByText('Remove this parent?');
  await press('Remove');
  expect(inputOf(home, 'removeParent')).toEqual({ email: 'gran@example.com' });
});

test('Close Account ends on Welcome', async () => {
  const home = memoryBackend();
  home.answers.closeAccount = () => {};
  await renderApp(home);
  await openParent('/parent/close-account');
  await type('Type DELETE to confirm', 'Delete');
  await press('Delete everything');
  await screen.findByRole('button', { name: 'Send me a code' });
  expect(inputOf(home, 'closeAccount')).toEqual({ confirmation: 'DELETE' });
});
