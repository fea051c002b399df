import { AccentProvider } from '@/hooks/useTheme';
import { Chip, type ChipLook } from './Chip';
import { Field, type FieldProps } from './Field';
import { Row } from './Row';

export type ChoiceValue = string | number | boolean | null;

export type ChoicesProps<T> = FieldProps & {
  /** `color` is a child's colour, shown when that option is chosen. */
  options: readonly (ChipLook & { value: T; color?: string })[];
  /** Whether the chips stretch to fill each row. */
  fill?: boolean;
};

type Props<T> = ChoicesProps<T> & {
  role: 'radio' | 'checkbox';
  chosen: readonly (T | undefined)[];
  onPress: (value: T) => void;
};

/** The labelled row of chips behind Segments and ChipGroup. */
export function Choices<T extends ChoiceValue>({
  options,
  fill = true,
  role,
  chosen,
  onPress,
  ...field
}: Props<T>) {
  return (
    <Field {...field}>
      <Row role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={field.label} gap="xs" wrap>
        {options.map(({ value, color, ...look }) => (
          <AccentProvider key={String(value)} color={color}>
            <Chip
              {...look}
              role={role}
              fill={fill}
              selected={chosen.includes(value)}
              onPress={() => onPress(value)}
            />
          </AccentProvider>
        ))}
      </Row>
    </Field>
  );
}
