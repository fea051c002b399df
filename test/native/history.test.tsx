import { act, screen, within } from '@testing-library/react-native';
import { DAY } from '@domain/days';
import { memoryBackend } from './support/memoryBackend';
import { openParent, press, renderApp } from './support/renderApp';

/** From Thursday 7 January, Mia makes her bed each day; it is then the morning after. */
async function afterMakingBed(days) {
  const home = memoryBackend();
  const mia = await home.addChild('Mia');
  const bed = await home.addTask('Make bed', [mia], { trusted: true });
  for (let day = 0; day < days; day++) {
    await home.report(bed, mia);
    home.books.now += DAY;
  }
  await home.send('sync', {});
  return { home, mia, bed };
}

async function open(home, href) {
  await renderApp(home);
  await openParent(href);
}

test("an approval is undone from its day's popup, and the ledger words it as a correction", async () => {
  const { home, mia } = await afterMakingBed(1);
  await open(home, '/parent/history');
  await press('Thursday, January 7');
  await screen.findByText('1 of 1 approved · 5 points');
  await press('Make bed, Mia · +5, Approved');
  await press('Undo approval');
  await screen.findByRole('button', { name: 'Make bed, Mia · 5 points, Reported' });
  expect(home.books.shelf('children').get(mia).pointsBalance).toBe(0);

  await press('Close');
  await screen.findByText(/Correction: approval undone/);
  expect(screen.getByText('−5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo: Make bed for Mia' })).toBeNull();
});

test('offline, a closed day shows its statuses from the summaries and claims no points', async () => {
  const { home } = await afterMakingBed(1);
  await open(home, '/parent');
  const unreachable = () => Promise.reject(new Error('No connection'));
  Object.assign(home.backend, { call: unreachable, readList: unreachable, watchList: () => () => {} });
  await press('History', 'tab');
  await screen.findByText(/The points history is kept online/);

  await press('Thursday, January 7');
  await screen.findByText('1 of 1 approved');
  const row = within(screen.getByLabelText('Make bed'));
  expect(row.getByText('Mia')).toBeOnTheScreen();
  expect(row.getByText('Approved')).toBeOnTheScreen();
  expect(row.queryByRole('button')).toBeNull();
});

test('a month too old for the saved copy costs one query of its summaries', async () => {
  const { home } = await afterMakingBed(115);
  await open(home, '/parent/history');
  await screen.findByRole('heading', { name: 'May' });
  await screen.findAllByText('+5');
  const watchList = jest.spyOn(home.backend, 'watchList');
  for (let month = 0; month < 4; month++) await press('Previous month');

  expect(await screen.findAllByHintText('Has tasks')).toHaveLength(25);
  expect(watchList.mock.calls.map(([{ where }]) => where)).toEqual([[['month', '==', '2027-01']]]);
});

test('a steady habit graduates only once the parent has confirmed', async () => {
  const { home, mia, bed } = await afterMakingBed(70);
  const graduates = () => home.books.shelf('tasks').get(bed).graduates;
  await open(home, `/parent/habits/${mia}`);
  await screen.findByText('27 of 27 · 70 in a row');
  await press('Graduate: Make bed');
  expect(graduates()).toEqual([]);
  await press('Graduate');
  await screen.findByText(/Mia does this without points/);
  expect(graduates()).toEqual([mia]);

  await act(() => home.send('deleteChild', { id: mia }));
  await screen.findByText("That child's profile has been deleted.");
});
