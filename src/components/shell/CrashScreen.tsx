import { router, type ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { EmptyState } from '@/components/shared/ui/EmptyState';
import { Page } from '@/components/shared/ui/Page';
import { UiRoot } from '@/components/shared/ui/UiRoot';
import { usePageTitle } from '@/components/shared/ui/usePageTitle';
import { ThemeProvider } from '@/hooks/useTheme';
import { usePreferences } from '@/stores/preferences';
import { PALETTES } from '@domain/looks';

/** It takes the place of the whole root frame, so it brings a theme of its own. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const scheme = usePreferences((preferences) => preferences.scheme);
  usePageTitle(t('shell.crashTitle'));

  function startOver() {
    router.replace('/');
    void retry();
  }

  return (
    <ThemeProvider palette={PALETTES[0]} scheme={scheme}>
      <UiRoot>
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
      </UiRoot>
    </ThemeProvider>
  );
}
