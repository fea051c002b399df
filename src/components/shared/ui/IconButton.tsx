import type { ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { useTier } from './tiers';

type Props = Omit<ButtonProps, 'spokenLabel'> & { icon: IconName };

export function IconButton({
  icon,
  label,
  onPress,
  tier = 'outline',
  size = 'regular',
  busy,
  disabled,
  style,
}: Props) {
  const { surface, ink } = useTier(tier, size, disabled);
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[surface, style]}
    >
      {busy ? <Spinner color={ink} /> : <Icon name={icon} color={ink} size={size === 'large' ? 30 : 22} />}
    </Tappable>
  );
}
