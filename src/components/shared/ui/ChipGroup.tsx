import { Choices, type ChoicesProps, type ChoiceValue } from './Choices';

type Props<T> = ChoicesProps<T> & { value: readonly T[]; onChange: (value: NoInfer<T>[]) => void };

/** Choose any number. */
export function ChipGroup<T extends ChoiceValue>({ value, onChange, ...rest }: Props<T>) {
  const toggle = (item: T) =>
    onChange(value.includes(item) ? value.filter((other) => other !== item) : [...value, item]);
  return <Choices<T> {...rest} role="checkbox" chosen={value} onPress={toggle} />;
}
