import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/shared/ui/Text';
import { usePageTitle } from '@/components/shared/ui/usePageTitle';
import { useToday } from '@/hooks/useFamily';
import { useFormat } from '@/i18n/useFormat';
import { space } from '@/theme';

export function PickerHeading({ center }: { center?: boolean }) {
  const { t } = useTranslation();
  usePageTitle(t('picker.title'));
  const format = useFormat();
  const today = useToday();
  return (
    <View style={center ? styles.above : styles.beside}>
      <Text variant="eyebrow" color="accent" center={center}>
        {format.dayLong(today)}
      </Text>
      <Text variant="hero" center={center}>
        {t('picker.title')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  above: { gap: 2, marginBottom: space.lg },
  beside: { flex: 1 },
});
