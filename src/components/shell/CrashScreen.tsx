import { router, type ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { EmptyState } from '@/components/shared/ui/EmptyState';
import { Page } from '@/components/shared/ui/Page';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  function startOver() {
    router.replace('/');
    void retry();
  }

  return (
    <Page centered width="narrow">
      <EmptyState
        picture="cloud"
        title={t('shell.crashTitle')}
        text={t('shell.crashText')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: retry }}
      >
        <Button tier="ghost" label={t('shell.toStart')} onPress={startOver} />
      </EmptyState>
    </Page>
  );
}
