import { View, useWindowDimensions } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { useFormat } from '@/i18n/useFormat';
import { radius, space, target } from '@/theme';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { Tick } from './Tick';

type Props = FieldProps & {
  /** Weekday 0 is Sunday. */
  value: readonly number[];
  onChange: (value: number[]) => void;
  weekStart: number;
};

const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** On a narrower phone, seven days in a row would each be too small for a thumb. */
const ROOM_FOR_ONE_ROW = 384;

export function WeekdayPicker({ value, onChange, weekStart, ...field }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const cramped = useWindowDimensions().width < ROOM_FOR_ONE_ROW;
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={[styles.week, cramped && styles.twoRows]}>
        {WEEK.map((offset) => {
          const weekday = (weekStart + offset) % 7;
          const chosen = value.includes(weekday);
          return (
            <Tick
              key={weekday}
              label={format.weekday(weekday)}
              value={chosen}
              onChange={(on) => onChange(WEEK.filter((day) => (day === weekday ? on : value.includes(day))))}
              style={[styles.day, cramped ? styles.quarter : styles.seventh, chosen && styles.chosen]}
              iconComponent={
                <Text variant="label" bold={chosen} color={chosen ? 'accent' : 'text'}>
                  {format.weekday(weekday, cramped ? 'short' : 'narrow')}
                </Text>
              }
            />
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  week: { flexDirection: 'row', gap: 3 },
  twoRows: { flexWrap: 'wrap', gap: space.xs },
  seventh: { flex: 1 },
  quarter: { width: '23%' },
  day: {
    justifyContent: 'center',
    minHeight: target.regular,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
