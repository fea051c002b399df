import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';

/** A wall-clock time as `HH:MM`. */
export function TimeField(props: Omit<DateTimeFieldProps, 'mode' | 'min' | 'max'>) {
  return <DateTimeField {...props} mode="time" />;
}
