import type { PictureId } from '@domain/pictures';
import { makeStyles } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';
import { radius, space, target } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Picture } from './Picture';
import { Tappable } from './Tappable';
import { Text } from './Text';

export type ChipLook = {
  label: string;
  spokenLabel?: string;
  picture?: PictureId;
  icon?: IconName;
  disabled?: boolean;
};

type Props = ChipLook & {
  onPress: () => void;
  /** Given, it makes the chip a checkbox unless `role` says radio. */
  selected?: boolean;
  role?: 'radio' | 'checkbox';
  /** Takes a share of the spare room in its row. */
  fill?: boolean;
};

export function Chip({
  label,
  spokenLabel = label,
  picture,
  icon,
  disabled,
  onPress,
  selected,
  role = 'checkbox',
  fill,
}: Props) {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'text';
  return (
    <Tappable
      role={selected === undefined ? 'button' : role}
      aria-label={spokenLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => {
        haptics.choose();
        onPress();
      }}
      style={[styles.chip, fill && styles.fill, selected && styles.selected, disabled && styles.disabled]}
    >
      {picture ? <Picture id={picture} size={22} /> : null}
      {icon ? <Icon name={icon} size={18} color={ink} /> : null}
      <Text variant="label" color={ink} bold={selected} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: target.regular,
    minWidth: target.regular,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  fill: { flexGrow: 1, paddingHorizontal: 8 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));
