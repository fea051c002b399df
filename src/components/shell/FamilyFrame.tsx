import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OwnDeviceStart } from '@/components/picker/OwnDeviceStart';
import { Banner } from '@/components/shared/ui/Banner';
import { PageNotice } from '@/components/shared/ui/Page';
import { useClientState } from '@/hooks/useClient';
import { useParentToasts } from '@/hooks/useParentToasts';
import { space } from '@/theme';

import { useLaterScreens } from './later';

/** What surrounds every screen of a family. */
export function FamilyFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const offline = useClientState((state) => state.offline);
  useParentToasts();
  const notice = offline && (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('shell.offline')}
      text={t('shell.offlineText')}
      style={styles.notice}
    />
  );
  return (
    <PageNotice value={notice}>
      <OwnDeviceStart>{children}</OwnDeviceStart>
      <Notifications />
    </PageNotice>
  );
}

function Notifications() {
  const screens = useLaterScreens((later) => later.screens);
  return screens ? <screens.NotificationWatcher /> : null;
}

const styles = StyleSheet.create({ notice: { marginTop: space.sm } });
