import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { usePageTitle } from './usePageTitle';

type Props = { title: string; onBack?: () => void; right?: ReactNode };

// A page opened by its address has nothing behind it.
const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function ScreenHeader({ title, onBack = goBack, right }: Props) {
  const { t } = useTranslation();
  usePageTitle(title);
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: 2 },
  title: { flex: 1 },
});
