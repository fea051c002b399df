import { screen } from '@testing-library/react-native';
import { memoryBackend } from './support/memoryBackend';
import { goTo, press, renderApp } from './support/renderApp';

test('an unknown link leads back to the picker', async () => {
  const home = memoryBackend();
  await home.addChild('Mia');
  await renderApp(home);

  await goTo('/nowhere');
  await press('Go to the start');
  expect(await screen.findByRole('heading', { name: "Who's here?" })).toBeOnTheScreen();
});
