import { act, fireEvent, screen } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { router } from 'expo-router';
import { DAY } from '@domain/days';
import { LIMITS } from '@domain/limits';
import { memoryBackend } from './support/memoryBackend';
import { goTo, openParent, press, renderApp } from './support/renderApp';

async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function homeOfMia() {
  const home = memoryBackend();
  return { home, mia: await home.addChild('Mia') };
}

async function open(home, href) {
  await renderApp(home);
  await openParent(href);
}

test('an empty plan leads through a first child and starters to a list of tasks', async () => {
  const home = memoryBackend();
  await open(home, '/parent/plan');
  expect(await screen.findByText('Add your first child')).toBeOnTheScreen();
  await press('Add a child');
  await type('Name', 'はると');
  await press('Picture view', 'switch');
  await press('Save child');
  await press('Add 5 tasks and 2 rewards');
  expect(await screen.findByText('3 · はると · every day')).toBeOnTheScreen();
  expect(home.books.all('tasks').map(({ title }) => title)).toContain('Get dressed');
});

test('a title is all that a lone child’s task needs, and leaving without it saved asks first', async () => {
  const { home, mia } = await homeOfMia();
  await open(home, '/parent/plan');
  await press('New task');
  await type('Title', 'Make bed');
  await act(async () => router.back());
  await press('Keep editing');
  await press('Save task');
  expect(await screen.findByText('5 · Mia · every day')).toBeOnTheScreen();
  expect(home.books.all('tasks')).toMatchObject([{ title: 'Make bed', childIds: [mia], repeat: 'daily' }]);
});

test('saving again after a lost answer makes one task, with the latest text', async () => {
  const { home } = await homeOfMia();
  await open(home, '/parent/tasks/new');
  await type('Title', 'Make bde');
  home.backend.call.mockImplementationOnce(async ({ name, input }) => {
    await home.send(name, input);
    throw new Error('The connection dropped.');
  });
  await press('Save task');
  expect(await screen.findByText('Connect to the internet to continue')).toBeOnTheScreen();
  const [onNetwork] = addNetworkStateListener.mock.lastCall;
  await act(async () => onNetwork({ isConnected: true }));
  await type('Title', 'Make bed');
  await press('Save task');
  expect(home.books.all('tasks')).toMatchObject([{ title: 'Make bed' }]);
});

test('an edit is saved although the task moved on while the editor was open', async () => {
  const { home, mia } = await homeOfMia();
  const id = await home.addTask('Make bed', [mia]);
  await open(home, `/parent/tasks/${id}`);
  await press('10', 'radio');
  await act(() => home.send('graduate', { id, revision: 1, childId: mia, graduated: true }));
  await press('Save task');
  expect(home.books.all('tasks')).toMatchObject([{ points: 10, graduates: [mia], revision: 3 }]);
});

test('a one-off whose day has passed is restored once it has a new date', async () => {
  const { home, mia } = await homeOfMia();
  await home.addTask('Wash the car', [mia], { repeat: 'once', date: home.today() });
  home.books.now += DAY;
  await home.send('sync', {});
  await open(home, '/parent/plan');
  await press('Archived', 'radio');
  await press('Restore: Wash the car');
  expect(await screen.findByText('That date has passed. Choose today or a later day.')).toBeOnTheScreen();
  await act(async () => fireEvent(screen.getByText('Date'), 'change', '2027-01-09'));
  await press('Save and restore');
  expect(home.books.all('tasks')).toMatchObject([{ archived: false, date: '2027-01-09' }]);
});

test('renaming a child keeps the icon that the child chose meanwhile', async () => {
  const { home, mia } = await homeOfMia();
  await open(home, `/parent/children/${mia}`);
  await type('Name', 'Zoë');
  await act(() => home.backend.update(`families/${home.books.family.id}/children/${mia}`, { icon: 'owl' }));
  await press('Save child');
  expect(home.books.all('children')).toMatchObject([{ name: 'Zoë', icon: 'owl' }]);
});

test('a full family and a deleted task get a message in place of the form', async () => {
  const home = memoryBackend();
  for (let count = 1; count <= LIMITS.children; count++) await home.addChild(`Child ${count}`);
  await open(home, '/parent/children/new');
  expect(await screen.findByText('A family can have up to 12 children.')).toBeOnTheScreen();
  await goTo('/parent/tasks/deleted');
  expect(await screen.findByText('That task has been deleted.')).toBeOnTheScreen();
});
