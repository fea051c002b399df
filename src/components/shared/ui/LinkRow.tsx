import { View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { radius, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { RowWords } from './RowWords';
import { Tappable } from './Tappable';

type Props = { icon: IconName; label: string; detail?: string; danger?: boolean; onPress: () => void };

/** A settings row. Several share one Card. */
export function LinkRow({ icon, label, detail, danger, onPress }: Props) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} accessibilityHint={detail} onPress={onPress} style={styles.row}>
      <View style={[styles.tile, danger && styles.dangerTile]}>
        <Icon name={icon} color={danger ? 'danger' : 'accent'} />
      </View>
      <RowWords label={label} detail={detail} color={danger ? 'danger' : 'text'} />
      <Icon name="chevron-forward" color="muted" size={18} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 48, borderRadius: radius.sm },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.accentTint,
  },
  dangerTile: { backgroundColor: colors.dangerTint },
}));
