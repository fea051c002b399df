import BouncyCheckbox, { type BouncyCheckboxProps } from 'react-native-bouncy-checkbox';
import { Tappable } from './Tappable';
import { useReducedMotion } from './useReducedMotion';

export type TickLook = Pick<
  BouncyCheckboxProps,
  'role' | 'accessibilityHint' | 'style' | 'iconComponent' | 'textComponent'
>;

export type TickBaseProps = TickLook & {
  'aria-label': string;
  'aria-checked': boolean;
  disabled?: boolean;
  onPress: () => void;
};

const UNFRAMED = { width: 'auto', height: 'auto', borderWidth: 0 } as const;

/** A controlled bouncy checkbox that draws only what it is given. */
export function TickBase(props: TickBaseProps) {
  const still = useReducedMotion();
  return (
    <BouncyCheckbox
      {...props}
      TouchableComponent={Tappable}
      isChecked={props['aria-checked']}
      useBuiltInState={false}
      onLongPress={props.onPress}
      bounceEffectIn={still ? 1 : 0.85}
      disableText={!props.textComponent}
      fillColor="transparent"
      iconStyle={UNFRAMED}
      innerIconStyle={UNFRAMED}
    />
  );
}
