import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useInFront } from './useInFront';

/** Names the browser's tab and history entry while this screen is in front. */
export function usePageTitle(title: string | undefined) {
  const appName = useTranslation().t('common.appName');
  const inFront = useInFront();
  useEffect(() => {
    if (Platform.OS === 'web' && inFront && title) document.title = `${title} · ${appName}`;
  }, [inFront, title, appName]);
}
