import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/ui/EmptyState';

export function NoChildren({ href = '/parent/children/new' }: { href?: Href }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture="teddyBear"
      title={t('picker.emptyTitle')}
      text={t('picker.emptyText')}
      action={{ label: t('picker.addChild'), icon: 'add', onPress: () => router.navigate(href) }}
    />
  );
}
