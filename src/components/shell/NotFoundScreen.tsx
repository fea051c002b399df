import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/ui/EmptyState';
import { Page } from '@/components/shared/ui/Page';
import { usePageTitle } from '@/components/shared/ui/usePageTitle';

export function NotFoundScreen() {
  const { t } = useTranslation();
  usePageTitle(t('shell.notFoundTitle'));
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
