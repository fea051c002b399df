import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openParent, press, renderApp } from './support/renderApp';
import { memoryBackend } from './support/memoryBackend';
import { version } from '../../package.json';

test("an invited parent is not offered the founder's rows", async () => {
  const home = memoryBackend();
  home.books.devices[0].founder = false;
  await renderApp(home);
  await openParent('/parent/settings');

  await screen.findByText('Signed in as parent@example.com');
  expect(screen.getByText(`Tidyfinch ${version}`)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Transfer Code|Close Account/ })).toBeNull();
});

test('a move to where it is already tomorrow asks first, and keeps the week start', async () => {
  const home = memoryBackend();
  home.books.now = Date.parse('2027-01-07T15:00:00Z');
  await renderApp(home);
  await openParent('/parent/family');
  await press('Sunday', 'radio');
  await press('Time zone');
  const search = await screen.findByLabelText('City or country');
  await act(async () => fireEvent.changeText(search, 'wellington'));
  await press(/^Auckland/);
  await screen.findByText(/^It is already Friday/);
  expect(home.books.family.timeZone).toBe('UTC');

  await press('Change time zone');
  await screen.findByText('The family is now on Auckland time');
  expect(home.books.family).toMatchObject({ timeZone: 'Pacific/Auckland', weekStart: 0 });
});

test('the language chosen here becomes that of mail too', async () => {
  const home = memoryBackend();
  await renderApp(home);
  await openParent('/parent/appearance');
  await press('Honey', 'radio');
  await press('Nederlands', 'radio');
  await waitFor(() => expect(home.books.family).toMatchObject({ palette: 'honey', language: 'nl' }));
});
