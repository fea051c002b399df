import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountingNumber } from './CountingNumber';
import { Picture } from './Picture';

const SIZES = {
  small: { star: 17, variant: 'detail' },
  medium: { star: 20, variant: 'name' },
  large: { star: 32, variant: 'figure' },
} as const;

/** A star and a number, spoken as "42 points". */
export function Points({ value, size = 'medium' }: { value: number; size?: keyof typeof SIZES }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.points', { count: value })} style={styles.row}>
      <Picture id="star" size={SIZES[size].star} />
      <CountingNumber value={value} variant={SIZES[size].variant} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
