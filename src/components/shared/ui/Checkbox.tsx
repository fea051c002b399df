import type { PictureId } from '@domain/pictures';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { space, target } from '@/theme';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { RowWords } from './RowWords';
import { Tick, type TickProps } from './Tick';

type Props = TickProps & { detail?: string; picture?: PictureId; style?: StyleProp<ViewStyle> };

export function Checkbox({ detail, picture, style, ...tick }: Props) {
  const styles = useStyles();
  return (
    <Tick
      {...tick}
      accessibilityHint={detail}
      style={[styles.row, style]}
      iconComponent={
        <View style={[styles.box, tick.value && styles.ticked]}>
          {tick.value ? <Icon name="checkmark" color="onAccent" /> : null}
        </View>
      }
      textComponent={
        <>
          {picture ? <Picture id={picture} frame="tile" size={target.regular} /> : null}
          <RowWords label={tick.label} detail={detail} />
        </>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { gap: space.sm, minHeight: target.regular },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
