import { Choices, type ChoicesProps, type ChoiceValue } from './Choices';

type Props<T> = ChoicesProps<T> & { value: T | undefined; onChange: (value: NoInfer<T>) => void };

/** Choose one. */
export function Segments<T extends ChoiceValue>({ value, onChange, ...rest }: Props<T>) {
  return <Choices<T> {...rest} role="radio" chosen={[value]} onPress={onChange} />;
}
