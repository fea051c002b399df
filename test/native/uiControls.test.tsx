import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Button } from '@/components/shared/ui/Button';
import { ChipGroup } from '@/components/shared/ui/ChipGroup';
import { DateField } from '@/components/shared/ui/DateField';
import { Disclosure } from '@/components/shared/ui/Disclosure';
import { PicturePicker } from '@/components/shared/ui/PicturePicker';
import { Points } from '@/components/shared/ui/Points';
import { ProgressBar } from '@/components/shared/ui/ProgressBar';
import { Segments } from '@/components/shared/ui/Segments';
import { Skeleton } from '@/components/shared/ui/Skeleton';
import { TextField } from '@/components/shared/ui/TextField';
import { TimeField } from '@/components/shared/ui/TimeField';
import { ToggleRow } from '@/components/shared/ui/ToggleRow';
import { WeekdayPicker } from '@/components/shared/ui/WeekdayPicker';
import { show } from './support/renderKit';

const CHILDREN = [
  { value: 'mia', label: 'Mia' },
  { value: 'ben', label: 'Ben' },
];
const onChange = jest.fn();
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

/** Answers the system's picker, and returns the date on which it opened. */
function pick(date) {
  const android = Platform.OS === 'android';
  const picker = android
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
  act(() => picker.onValueChange({}, date));
  if (!android) press('button', 'Choose');
  return picker.value;
}

jest.useFakeTimers();
beforeEach(() => onChange.mockClear());

test('a busy or disabled button ignores presses', async () => {
  await show(<Button label="Save" busy onPress={onChange} />);
  press('button', 'Save');
  screen.rerender(<Button label="Save" disabled onPress={onChange} />);
  press('button', 'Save');
  expect(onChange).not.toHaveBeenCalled();
  screen.rerender(<Button label="Save" onPress={onChange} />);
  press('button', 'Save');
  expect(onChange.mock.calls).toEqual([[]]);
});

test('segments choose one and a chip group many', async () => {
  await show(
    <>
      <Segments label="First" options={CHILDREN} value="mia" onChange={onChange} />
      <ChipGroup label="Who" options={CHILDREN} value={['mia']} onChange={onChange} />
    </>,
  );
  expect(screen.getByRole('radio', { name: 'Mia' })).toBeChecked();
  press('radio', 'Ben');
  press('checkbox', 'Ben');
  press('checkbox', 'Mia');
  expect(onChange.mock.calls).toEqual([['ben'], [['mia', 'ben']], [[]]]);
});

test('a toggle shows only what its owner accepted', async () => {
  await show(<ToggleRow label="Trusted" value={false} onChange={onChange} />);
  press('switch', 'Trusted');
  expect(onChange).toHaveBeenCalledWith(true);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test("weekdays begin on the family's first day and come back in order", async () => {
  await show(<WeekdayPicker label="Days" weekStart={1} value={[5]} onChange={onChange} />);
  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Monday');
  press('checkbox', 'Sunday');
  expect(onChange).toHaveBeenCalledWith([0, 5]);
});

test('a day goes to the system picker and back unshifted', async () => {
  await show(<DateField label="Starts" value="2027-03-28" onChange={onChange} />);
  press('button', 'Starts');
  expect(pick(new Date(2027, 11, 31, 23, 59))).toEqual(new Date(2027, 2, 28, 12));
  expect(onChange.mock.calls).toEqual([['2027-12-31']]);
});

test('a day that is no longer allowed opens the picker on the nearest that is', async () => {
  await show(<DateField label="Ends" value="2027-01-02" min="2027-01-07" onChange={onChange} />);
  press('button', 'Ends');
  expect(pick(new Date(2027, 0, 7))).toEqual(new Date(2027, 0, 7, 12));
});

test('a time can be picked and cleared', async () => {
  const onClear = jest.fn();
  await show(<TimeField label="Due time" value="17:30" onChange={onChange} onClear={onClear} />);
  press('button', 'Due time');
  expect(pick(new Date(2023, 0, 15, 7, 5)).getHours()).toBe(17);
  expect(onChange).toHaveBeenCalledWith('07:05');
  press('button', 'Clear Due time');
  expect(onClear).toHaveBeenCalled();
});

test('more options open when a field inside has an error', async () => {
  const form = (error) => (
    <Disclosure reveal={Boolean(error)}>
      <TextField label="Step" error={error} />
    </Disclosure>
  );
  await show(form());
  expect(screen.queryByLabelText('Step')).toBeNull();
  screen.rerender(form('Too long'));
  expect(screen.getByRole('alert')).toHaveTextContent('Too long');
});

test('a picture of the last group is chosen by its spoken name', async () => {
  await show(<PicturePicker value="bed" onChange={onChange} />);
  press('button', 'Icon: Bed');
  fireEvent.press(await screen.findByLabelText('Waving hand'));
  expect(onChange).toHaveBeenCalledWith('wave');
  expect(screen.queryByText('Choose an icon')).toBeNull();
});

test('points are spoken at once and count up to the new value', async () => {
  await show(<Points value={1} />);
  expect(screen.getByLabelText('1 point')).toHaveTextContent('1');
  screen.rerender(<Points value={42} />);
  expect(screen.getByLabelText('42 points')).toHaveTextContent('1');
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByLabelText('42 points')).toHaveTextContent('42');
});

test.each([
  [2, 5, 40],
  [80, 50, 100],
  [0, 0, 0],
])('progress of %d in %d reads %d', async (value, max, now) => {
  await show(<ProgressBar label="Today" value={value} max={max} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now });
});

test('a skeleton says that it is loading', async () => {
  await show(<Skeleton />);
  expect(screen.getByRole('progressbar')).toHaveAccessibleName('Loading');
});
