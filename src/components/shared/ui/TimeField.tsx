import { WhenField, type WhenFieldProps } from './WhenField';

/** A wall-clock time as `HH:MM`. */
export function TimeField(props: Omit<WhenFieldProps, 'mode' | 'min' | 'max'>) {
  return <WhenField {...props} mode="time" />;
}
