import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FinchMark } from '@/components/shared/ui/FinchMark';
import { Picture } from '@/components/shared/ui/Picture';
import { Row } from '@/components/shared/ui/Row';
import { Text } from '@/components/shared/ui/Text';
import { space } from '@/theme';

export function Masthead() {
  const { t } = useTranslation();
  return (
    <View style={styles.masthead}>
      <Row style={styles.pictures}>
        <Picture id="toothbrush" size={46} />
        <FinchMark size={120} />
        <Picture id="basket" size={46} />
      </Row>
      <Text variant="hero">{t('common.appName')}</Text>
      <Text color="muted" center>
        {t('auth.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', gap: space.xs, marginBottom: space.lg },
  pictures: { alignItems: 'flex-end' },
});
