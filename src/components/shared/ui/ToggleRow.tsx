import { View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { radius, space, target } from '@/theme';
import { MotionView, useMotion } from './motion';
import { RowWords } from './RowWords';
import { Tick, type TickProps } from './Tick';

export function ToggleRow({ detail, ...tick }: TickProps & { detail?: string }) {
  const styles = useStyles();
  const spring = useMotion('spring');
  return (
    <Tick
      {...tick}
      role="switch"
      accessibilityHint={detail}
      style={styles.row}
      iconComponent={
        <View style={[styles.track, tick.value && styles.trackOn]}>
          <MotionView style={[styles.thumb, spring, tick.value && styles.thumbOn]} />
        </View>
      }
      textComponent={<RowWords label={tick.label} detail={detail} />}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row-reverse', gap: space.md, minHeight: target.regular },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.card },
  thumbOn: { transform: [{ translateX: 20 }] },
}));
