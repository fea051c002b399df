import BouncyCheckbox, { type BouncyCheckboxProps } from 'react-native-bouncy-checkbox';
import { haptics } from '@/services/haptics';
import { useReducedMotion } from './motion';
import { Tappable } from './Tappable';

export type TickProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

type Props = TickProps &
  Pick<BouncyCheckboxProps, 'role' | 'accessibilityHint' | 'style' | 'iconComponent' | 'textComponent'>;

const UNFRAMED = { width: 'auto', height: 'auto', borderWidth: 0 } as const;

/** A controlled bouncy checkbox that draws only what it is given, with its role, state and Space key. */
export function Tick({ label, value, onChange, role = 'checkbox', style, ...rest }: Props) {
  const still = useReducedMotion();
  const toggle = () => {
    haptics.choose();
    onChange(!value);
  };
  return (
    <BouncyCheckbox
      {...rest}
      TouchableComponent={Tappable}
      role={role}
      aria-label={label}
      aria-checked={value}
      isChecked={value}
      useBuiltInState={false}
      onPress={toggle}
      onLongPress={toggle}
      bounceEffectIn={still ? 1 : 0.85}
      disableText={!rest.textComponent}
      fillColor="transparent"
      iconStyle={UNFRAMED}
      innerIconStyle={UNFRAMED}
      style={[style, rest.disabled && { opacity: 0.5 }]}
    />
  );
}
