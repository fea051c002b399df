import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/ui/EmptyState';

export function NoChildren() {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture="teddyBear"
      title={t('plan.noChildren.title')}
      text={t('plan.noChildren.text')}
      action={{ label: t('plan.noChildren.action'), onPress: () => router.push('/parent/children/new') }}
    />
  );
}
