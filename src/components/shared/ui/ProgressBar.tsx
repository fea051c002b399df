import { View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { radius } from '@/theme';
import { MotionView, useMotion } from './motion';

type Props = { label: string; value: number; max?: number };

export function ProgressBar({ label, value, max = 1 }: Props) {
  const styles = useStyles();
  const grow = useMotion('grow');
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <MotionView style={[styles.fill, grow, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: radius.pill, backgroundColor: colors.accentWash },
  fill: { height: 8, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
