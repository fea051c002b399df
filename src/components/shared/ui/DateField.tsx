import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';

/** A day as `YYYY-MM-DD`. `min` and `max` guide the picker; a typed day may still fall outside them. */
export function DateField(props: Omit<DateTimeFieldProps, 'mode'>) {
  return <DateTimeField {...props} mode="date" />;
}
