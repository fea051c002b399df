import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useTier, type ButtonSize, type Tier } from './tiers';

export type ButtonProps = {
  label: string;
  /** Tells apart buttons that read the same, as in "Done: Make bed". It must contain the label. */
  spokenLabel?: string;
  onPress: () => void;
  tier?: Tier;
  size?: ButtonSize;
  icon?: IconName;
  /** Ignores presses but, unlike `disabled`, keeps its look and the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  spokenLabel = label,
  onPress,
  tier = 'primary',
  size = 'regular',
  icon,
  busy,
  disabled,
  style,
}: ButtonProps) {
  const { surface, ink } = useTier(tier, size, disabled);
  return (
    <Tappable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[surface, styles.button, tier === 'ghost' && styles.tight, style]}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} color={ink} />}
      <Text variant={size === 'large' ? 'strong' : 'label'} color={ink} bold center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { gap: space.xs, maxWidth: '100%', paddingHorizontal: space.lg, paddingVertical: space.xs },
  tight: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
});
