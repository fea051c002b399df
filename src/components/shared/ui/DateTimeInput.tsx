import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { useFormat } from '@/i18n/useFormat';
import { space, target } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

export type DateTimeInputProps = {
  mode: 'date' | 'time';
  label: string;
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Given, it makes the field clearable. */
  onClear?: () => void;
  min?: string;
  max?: string;
  /** The visible label. */
  children: ReactNode;
};

// The system's pickers speak Dates in the device's zone. Noon, and a day on which no clock changes, keep
// daylight saving from moving the value on its way there and back.
const noonOf = (day: string) => dayjs(`${day}T12:00`).toDate();
const clockAt = (time: string) => dayjs(`2023-01-15T${time}`).toDate();

const within = (value: string, min?: string, max?: string) =>
  min && value < min ? min : max && value > max ? max : value;

export function DateTimeInput({ mode, label, value, onChange, min, max, children }: DateTimeInputProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const format = useFormat();
  const [draft, setDraft] = useState<Date | null>(null);
  const [read, write, pattern] =
    mode === 'date' ? [noonOf, format.dayShort, 'YYYY-MM-DD'] : [clockAt, format.time, 'HH:mm'];
  const shown = value ? write(value) : t('common.notSet');
  const range = { minimumDate: min ? noonOf(min) : undefined, maximumDate: max ? noonOf(max) : undefined };

  function choose(date: Date) {
    setDraft(null);
    onChange(dayjs(date).format(pattern));
  }

  function open() {
    // iOS shows the nearest allowed day without saying so, and Choose would then give back the old one.
    const first = value ? within(value, min, max) : min || max;
    const start = first ? read(first) : new Date();
    if (Platform.OS !== 'android') return setDraft(start);
    const is24Hour = getCalendars()[0].uses24hourClock ?? undefined;
    DateTimePickerAndroid.open({
      ...range,
      mode,
      is24Hour,
      value: start,
      onValueChange: (_, date) => choose(date),
    });
  }

  return (
    <>
      <Tappable aria-label={label} aria-valuetext={shown} onPress={open} style={styles.row}>
        {children}
        <Text bold={Boolean(value)} color={value ? 'text' : 'muted'}>
          {shown}
        </Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
      </Tappable>
      {draft ? (
        <Sheet
          open
          holdsStill
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button size="large" label={t('common.choose')} onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            {...range}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            onValueChange={(_, date) => setDraft(date)}
            accentColor={colors.accent}
            themeVariant={scheme}
            style={styles.picker}
          />
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    minHeight: target.regular,
  },
  picker: { alignSelf: 'center' },
});
