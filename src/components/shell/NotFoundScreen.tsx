import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/ui/EmptyState';
import { Page } from '@/components/shared/ui/Page';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Page centered width="narrow">
      <EmptyState
        picture="owl"
        title={t('shell.notFoundTitle')}
        text={t('shell.notFoundText')}
        action={{ label: t('shell.toStart'), onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
