import { randomUUID } from 'node:crypto';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { speak } from 'expo-speech';
import { useCardFacts as drawn } from '@/hooks/today/useCardFacts';
import { haptics } from '@/services/haptics';
import { CHILD_COLORS } from '@domain/looks';
import { memoryBackend } from './support/memoryBackend';
import { goTo, press, renderApp, setWindow } from './support/renderApp';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => {} }));
jest.mock('@/hooks/today/useCardFacts', () => {
  const actual = jest.requireActual('@/hooks/today/useCardFacts');
  return { ...actual, useCardFacts: jest.fn(actual.useCardFacts) };
});

beforeEach(() => setWindow(390, 844));
afterEach(() => jest.clearAllMocks());

const card = (title) => within(screen.getByLabelText(title));
const heading = (name) => screen.findByRole('heading', { name });
const confetti = () => screen.queryByTestId('confetti', { includeHiddenElements: true });
const rested = (title) =>
  waitFor(() => expect(screen.getByLabelText(title)).not.toHaveStyle({ pointerEvents: 'none' }));

async function family(childFields = {}) {
  const home = memoryBackend();
  const mia = await home.addChild('Mia', childFields);
  const ben = await home.addChild('Ben');
  const bed = await home.addTask('Make bed', [mia], { points: 3 });
  await home.addTask('Read', [mia]);
  return { home, mia, ben, bed };
}

async function openMia(home) {
  await renderApp(home);
  await press(/^Mia,/);
  await heading('Mia');
}

test('Done buzzes and redraws only its own card, and a second tap does not undo it', async () => {
  const { home } = await family();
  const buzz = jest.spyOn(haptics, 'done');
  await openMia(home);
  drawn.mockClear();

  await press('Done: Make bed');
  await press('Undo: Make bed');
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(card('Make bed').getByText('Reported')).toBeOnTheScreen();
  expect(buzz).toHaveBeenCalledTimes(1);
  expect(new Set(drawn.mock.calls.map(([{ title }]) => title))).toEqual(new Set(['Make bed']));

  await rested('Make bed');
  await press('Undo: Make bed');
  expect(await card('Make bed').findByText('Open')).toBeOnTheScreen();
});

test('a decline comes without confetti, an approval with it, and both count as seen on leaving', async () => {
  const { home, mia, bed } = await family();
  const cheer = jest.spyOn(haptics, 'celebrate');
  await home.send('seeMoments', { childId: mia, ids: [await home.givePoints(mia, 10)] });
  const id = await home.apply(await home.addReward('Ice cream', 10), mia, 10);
  await home.send('decide', {
    decisions: [{ kind: 'reward', id, revision: 1, approve: false, note: 'After dinner' }],
  });
  await openMia(home);
  expect(await screen.findByText('“After dinner”')).toBeOnTheScreen();
  expect(cheer).not.toHaveBeenCalled();
  expect(confetti()).toBeNull();

  await act(async () => home.approve(await home.report(bed, mia), { note: 'So neat' }));
  expect(card('News for you').getByText('“So neat”')).toBeOnTheScreen();
  await waitFor(() => expect(confetti()).not.toBeNull());
  expect(cheer).toHaveBeenCalledTimes(1);

  await within(await screen.findByLabelText('13 points')).findByText('13');
  await press('Switch profile');
  await waitFor(() =>
    expect(home.books.list({ from: 'moments' })).toMatchObject([{ note: 'So neat', seen: true }]),
  );
});

test('picture view reads titles and praise aloud, and applies for a reward', async () => {
  const { home, mia } = await family({ pictureView: true });
  await home.addReward('Ice cream', 4);
  await openMia(home);
  expect(card('Make bed').getByRole('img', { name: '3 points' })).toBeOnTheScreen();
  await press('Read aloud: Make bed');
  expect(speak).toHaveBeenLastCalledWith(
    'Make bed',
    expect.objectContaining({ language: 'en', useApplicationAudioSession: false }),
  );

  await act(() =>
    home.send('sendPraise', { id: randomUUID(), fields: { childId: mia, note: 'You shared', points: 4 } }),
  );
  expect(speak).toHaveBeenLastCalledWith(expect.stringContaining('You shared'), expect.anything());

  await within(await screen.findByLabelText('4 points')).findByText('4');
  await press('Rewards', 'tab');
  await press('Apply: Ice cream');
  expect(await heading('0 points available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply: Ice cream' })).toBeDisabled();
});

test('a child chooses their own icon and colour', async () => {
  const { home, mia } = await family();
  await openMia(home);
  await press('Proud', 'tab');
  await press('Change my icon and colour');
  await press('Panda', 'radio');
  await press('Green', 'radio');
  await press('Save');
  expect(home.books.shelf('children').get(mia)).toMatchObject({
    icon: 'panda',
    color: CHILD_COLORS.find(({ id }) => id === 'green').value,
  });
});

test("a child's own device opens on their day, once, and keeps them out of a sibling's", async () => {
  const { home, mia, ben } = await family();
  Object.assign(home.books.devices[0], { role: 'child', childId: mia });
  await renderApp(home);
  await press('Switch profile');
  await heading("Who's here?");
  expect(
    screen.getAllByRole('button', { name: /^(Mia|Ben|Parent)/ }).map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Mia, 2 to go', 'Parent']);

  await goTo(`/child/${ben}`);
  expect(await heading("Who's here?")).toBeOnTheScreen();
  expect(screen.queryByText('Ben')).toBeNull();
});

test("a parent's own device opens on the PIN pad", async () => {
  const { home } = await family();
  home.books.devices[0].role = 'parent';
  await renderApp(home);
  expect(await screen.findByRole('button', { name: 'Forgot PIN?' })).toBeOnTheScreen();
});

test('the Parent tile counts a lock down', async () => {
  const { home } = await family();
  home.books.family = { ...home.books.family, pinLockedUntil: home.books.now + 290_000 };
  await renderApp(home);
  expect(await screen.findByRole('button', { name: /^Parent, Locked 4:\d\d$/ })).toBeOnTheScreen();
});

test('a tablet shows the board, where Done needs no profile opened', async () => {
  setWindow(1180, 820);
  await renderApp((await family()).home);
  await press('Done: Read');
  expect(await screen.findByRole('button', { name: 'Parent, 1 waiting' })).toBeOnTheScreen();
  expect(card('Mia').getByText('1 to go')).toBeOnTheScreen();
  expect(card('Ben').getByText('No tasks today')).toBeOnTheScreen();
});
