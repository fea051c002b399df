import { View, type DimensionValue } from 'react-native';

import { Icon } from '@/components/shared/ui/Icon';
import { makeStyles } from '@/hooks/useTheme';
import type { HabitDay } from '@domain/habitDays';

/** A day's square. Each outcome has a shape of its own, so colour is never needed. */
export function DayMark({ outcome, width }: Pick<HabitDay, 'outcome'> & { width: DimensionValue }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, { width }, outcome !== 'free' && styles[outcome]]}>
      {outcome === 'missed' ? <Icon name="close" size={12} color="muted" /> : null}
      {outcome === 'free' ? <View style={styles.dot} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
  done: { backgroundColor: colors.accent },
  missed: { backgroundColor: colors.neutralTint },
  pending: { borderWidth: 2, borderColor: colors.accent },
  excused: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  dot: { width: 3, height: 3, borderRadius: 2, backgroundColor: colors.outline },
}));
