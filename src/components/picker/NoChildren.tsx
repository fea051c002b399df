import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/ui/EmptyState';

export function NoChildren() {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture="wave"
      title={t('picker.emptyTitle')}
      text={t('picker.emptyText')}
      action={{
        label: t('picker.addChild'),
        icon: 'add',
        onPress: () => router.navigate('/parent/children/new?first=1'),
      }}
    />
  );
}
