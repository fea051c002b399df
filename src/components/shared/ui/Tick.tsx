import { haptics } from '@/services/haptics';
import { TickBase, type TickLook } from './TickBase';

export type TickProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The on-or-off control behind Checkbox, ToggleRow and WeekdayPicker. */
export function Tick({ label, value, onChange, role = 'checkbox', style, ...rest }: TickProps & TickLook) {
  function toggle() {
    haptics.choose();
    onChange(!value);
  }
  return (
    <TickBase
      {...rest}
      role={role}
      aria-label={label}
      aria-checked={value}
      onPress={toggle}
      style={[style, rest.disabled && { opacity: 0.5 }]}
    />
  );
}
