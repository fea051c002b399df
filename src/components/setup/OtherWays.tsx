import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/ui/Card';
import { LinkRow } from '@/components/shared/ui/LinkRow';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { useClient, useClientState } from '@/hooks/useClient';

/** For someone signed in who does not want a new family. */
export function OtherWays() {
  const { t } = useTranslation();
  const { session } = useClient();
  const email = useClientState((state) => state.copy.device?.email);
  return (
    <>
      <SectionTitle title={t('setup.otherWays')} />
      <Card>
        <LinkRow
          icon="swap-horizontal"
          label={t('auth.useTransfer')}
          detail={t('setup.transferDetail')}
          onPress={() => router.push('/redeem')}
        />
        <LinkRow
          icon="log-out-outline"
          label={t('account.signOut')}
          detail={email}
          onPress={session.signOut}
        />
        <LinkRow
          icon="trash-outline"
          label={t('account.close.title')}
          danger
          onPress={() => router.push('/setup/close-account')}
        />
      </Card>
    </>
  );
}
