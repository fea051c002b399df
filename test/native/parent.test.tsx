import { act, fireEvent, screen } from '@testing-library/react-native';
import { memoryBackend } from './support/memoryBackend';
import { openParent, press, renderApp } from './support/renderApp';

async function withReports(count, href) {
  const home = memoryBackend();
  const mia = await home.addChild('Mia');
  for (let number = 1; number <= count; number++)
    await home.report(await home.addTask(`Job ${number}`, [mia]), mia);
  await renderApp(home);
  await openParent(href);
  return { ...home, mia: () => home.books.shelf('children').get(mia) };
}

const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const sent = ({ backend }, command) =>
  backend.call.mock.calls.filter(([{ name }]) => name === command).map(([{ input }]) => input);

test('a report is approved with a phrase, and undone from the toast', async () => {
  const home = await withReports(1, '/parent');
  await press('Review');
  const phrase = (await screen.findByRole('checkbox')).props.accessibilityLabel;
  await press(phrase, 'checkbox');
  await press('Approve Job 1 for Mia');
  await screen.findByText('Job 1 approved, +5 for Mia');
  expect(home.mia()).toMatchObject({ pointsBalance: 5, lastPraise: { note: phrase } });

  await press('Undo');
  await screen.findByRole('checkbox', { name: phrase, checked: true });
  expect(home.mia()).toMatchObject({ pointsBalance: 0, lastPraise: null });
});

test('a row goes at once, and returns with the reason and its note when refused', async () => {
  const home = await withReports(1, '/parent/approvals');
  await press('Add a note to Job 1 for Mia');
  await type('Note for Mia', 'So tidy');
  let answer;
  home.backend.call.mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
  await press('Approve Job 1 for Mia');
  expect(screen.getByText('All clear')).toBeOnTheScreen();

  const refused = [{ id: sent(home, 'decide')[0].decisions[0].id, reason: 'changed' }];
  await act(async () => answer({ ok: true, result: { refused }, now: home.books.now }));
  expect(await screen.findByRole('alert')).toHaveTextContent(/changed in the meantime/);
  expect(screen.getByLabelText('Note for Mia')).toHaveDisplayValue('So tidy');
});

test('more reports than one batch holds are all approved by one tap', async () => {
  const home = await withReports(201, '/parent/approvals');
  await press('Approve 201 tasks');
  await screen.findByText('201 tasks approved');
  expect(sent(home, 'decide').map(({ decisions }) => decisions.length)).toEqual([200, 1]);
  expect(home.mia().pointsBalance).toBe(1005);
});

test('praise that is reworded after a lost reply pays its points once', async () => {
  const home = await withReports(0, '/parent');
  await press('Praise');
  await type('Your words', 'Kind to Ben');
  await press('+5', 'radio');
  home.backend.call.mockImplementationOnce(async ({ name, input }) => {
    await home.send(name, input);
    throw new Error('The reply was lost.');
  });
  await press('Send praise');
  await screen.findByText('Connect to the internet to continue');

  const [onNetwork] = jest.requireMock('expo-network').addNetworkStateListener.mock.lastCall;
  await act(async () => onNetwork({ isConnected: true }));
  await type('Your words', 'So kind to Ben');
  await press('Send praise');
  await screen.findByText('Praise and 5 points sent to Mia');
  expect(home.mia().pointsBalance).toBe(5);
});

test('the family is given this week off', async () => {
  const home = await withReports(0, '/parent/days-off');
  await press('This week', 'radio');
  await press('Give 7 days off');
  await screen.findByText('Off now');
  expect(home.books.family.pauses).toMatchObject([{ childId: null, from: '2027-01-04', to: '2027-01-10' }]);
});
