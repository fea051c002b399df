import { WhenField, type WhenFieldProps } from './WhenField';

/** A day as `YYYY-MM-DD`. `min` and `max` guide the picker; a typed day may still fall outside them. */
export function DateField(props: Omit<WhenFieldProps, 'mode'>) {
  return <WhenField {...props} mode="date" />;
}
