import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Confetti } from '@/components/shared/ui/Confetti';
import { Covered } from '@/components/shared/ui/covered';
import { Page } from '@/components/shared/ui/Page';
import { Sheet } from '@/components/shared/ui/Sheet';
import { Text } from '@/components/shared/ui/Text';
import { TextField } from '@/components/shared/ui/TextField';
import { AccentProvider } from '@/hooks/useTheme';
import { showToast } from '@/stores/toasts';
import { space, themeFor } from '@/theme';
import { show } from './support/renderKit';

jest.useFakeTimers();

test('an open sheet hides the screen from screen readers, and the back button closes it', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  const page = (open) => (
    <Page>
      <Text>Behind</Text>
      <Sheet open={open} onClose={onClose} title="Wednesday" />
    </Page>
  );
  await show(page(true));
  expect(screen.queryByText('Behind')).toBeNull();
  expect(listen.mock.lastCall[1]()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading', { name: 'Wednesday' })).toBeOnTheScreen();
  screen.rerender(page(false));
  expect(screen.getByText('Behind')).toBeOnTheScreen();
  expect(screen.queryByText('Wednesday')).toBeNull();
});

test("a toast's action works above an open sheet", async () => {
  const onPress = jest.fn();
  await show(<Sheet open onClose={jest.fn()} title="Wednesday" />);
  act(() => showToast({ text: 'Approved', tone: 'success', action: { label: 'Undo', onPress } }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Approved')).toBeNull();
});

test('a new toast replaces the last and gets its full time', async () => {
  await show(<Page />);
  act(() => showToast({ text: 'First', tone: 'success' }));
  act(() => jest.advanceTimersByTime(3000));
  act(() => showToast({ text: 'Second', tone: 'success' }));
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText('First')).toBeNull();
  expect(screen.getByText('Second')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('Second')).toBeNull();
});

test('a page keeps clear of the notch and the home bar, and its footer rides on the keyboard', async () => {
  await show(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <Page footer={<Text>Save</Text>} />
    </SafeAreaInsetsContext>,
  );
  const page = screen.root.find(({ type, props }) => type === 'View' && props.role === 'main');
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await act(() => page.props.onLayout({ nativeEvent: { layout }, persist() {} }));
  const footer = page.findAll(({ type, props }) => type === 'View' && props.onLayout).at(-1);
  expect(page).toHaveStyle({ paddingTop: 47, paddingBottom: 0 });
  expect(footer).toHaveStyle({ paddingBottom: 34 + space.md });

  const shows = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(shows, { endCoordinates: { screenY: 508, height: 336 } }));
  expect(page).toHaveStyle({ paddingBottom: 336 - 34 });
});

test('confetti falls while its owner is on screen', async () => {
  await show(<Confetti />);
  expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
  screen.rerender(<Page />);
  expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
});

test("a child's colour reaches into their sheet", async () => {
  await show(
    <AccentProvider color="#E4572E">
      <Sheet open onClose={jest.fn()} title="Praise">
        <Text color="accent">Well done</Text>
      </Sheet>
    </AccentProvider>,
  );
  expect(screen.getByText('Well done')).toHaveStyle({
    color: themeFor('meadow', 'light', '#E4572E').colors.accent,
  });
});

test('a sheet steps aside for the lock and comes back with what was typed', async () => {
  const onClose = jest.fn();
  function Note() {
    const [text, setText] = useState('');
    return <TextField label="Note" value={text} onChangeText={setText} />;
  }
  const page = (locked) => (
    <Covered value={locked}>
      <Sheet open onClose={onClose} title="Praise">
        <Note />
      </Sheet>
    </Covered>
  );
  await show(page(false));
  fireEvent.changeText(screen.getByLabelText('Note'), 'You kept');
  screen.rerender(page(true));
  expect(screen.queryByLabelText('Note')).toBeNull();
  screen.rerender(page(false));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('You kept');
  expect(onClose).not.toHaveBeenCalled();
});
