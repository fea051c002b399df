import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';
import { radius } from '@/theme';
import { Field, type FieldProps } from './Field';
import { Tappable } from './Tappable';

type Props<T> = FieldProps & {
  options: readonly { value: T; label: string; face: ReactNode }[];
  value: string;
  onChange: (value: T) => void;
};

/** Choose one by its look, six to a row. */
export function Swatches<T extends string>({ options, value, onChange, ...field }: Props<T>) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.grid}>
        {options.map((option) => (
          <Tappable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => {
              haptics.choose();
              onChange(option.value);
            }}
            style={[styles.cell, option.value === value && styles.chosen]}
          >
            {option.face}
          </Tappable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  cell: {
    width: '16.66%',
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
