import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { radius, space } from '@/theme';
import { MotionView, useMotion } from './motion';
import { cardSurface } from './surfaces';

/** The outline of rows that are on their way. */
export function Skeleton({ rows = 3 }: { rows?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pulse = useMotion('pulse');
  return (
    <MotionView accessible role="progressbar" aria-label={t('common.loading')} style={[styles.list, pulse]}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
        </View>
      ))}
    </MotionView>
  );
}

const useStyles = makeStyles((theme) => ({
  list: { gap: space.sm },
  row: { ...cardSurface(theme), flexDirection: 'row', alignItems: 'center' },
  tile: { width: 48, height: 48, borderRadius: radius.md, backgroundColor: theme.colors.neutralTint },
  lines: { flex: 1, gap: space.sm },
  line: { width: '65%', height: 12, borderRadius: radius.pill, backgroundColor: theme.colors.neutralTint },
  short: { width: '35%' },
}));
