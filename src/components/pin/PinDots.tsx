import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MotionView, useMotion } from '@/components/shared/ui/motion';
import { makeStyles } from '@/hooks/useTheme';
import { radius, space } from '@/theme';
import { PIN } from '@domain/limits';

export function PinDots({ filled, checking }: { filled: number; checking: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pulse = useMotion('pulse');
  return (
    <MotionView
      accessible
      role="img"
      aria-label={t('auth.pin.entered', { filled, total: PIN.digits })}
      aria-busy={checking}
      style={[styles.dots, checking && pulse]}
    >
      {Array.from({ length: PIN.digits }, (_, place) => (
        <View key={place} style={[styles.dot, place < filled && styles.filled]} />
      ))}
    </MotionView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: space.lg, marginTop: space.xs },
  dot: { width: 18, height: 18, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.outline },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
