import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/shared/ui/Banner';
import { Button } from '@/components/shared/ui/Button';
import { Page } from '@/components/shared/ui/Page';
import { usePageTitle } from '@/components/shared/ui/usePageTitle';
import { LoadingScreen } from '@/components/shell/LoadingScreen';
import { useClientState } from '@/hooks/useClient';
import { useAwaitedCodes } from '@/stores/awaitedCodes';
import { space } from '@/theme';

import { AddressForm } from './AddressForm';
import { LanguageSwitch } from './LanguageSwitch';
import { Masthead } from './Masthead';

export function WelcomeScreen() {
  const { t } = useTranslation();
  usePageTitle(t('setup.welcome'));
  const signedOutBecause = useClientState((state) => state.signedOutBecause);
  const { signIn: attempt, restored } = useAwaitedCodes();
  const [choseTransfer, setChoseTransfer] = useState<boolean>();
  const toRedeem = choseTransfer ?? attempt?.toRedeem ?? false;

  if (!restored) return <LoadingScreen />;
  return (
    <Page width="narrow">
      <View style={styles.middle}>
        <Masthead />
        {signedOutBecause && !toRedeem ? (
          <Banner
            title={t(`auth.signedOut.${signedOutBecause}.title`)}
            text={t(`auth.signedOut.${signedOutBecause}.text`)}
          />
        ) : null}
        {toRedeem ? (
          <Banner
            tone="accent"
            icon="swap-horizontal"
            title={t('auth.transferTitle')}
            text={t('auth.transferText')}
          />
        ) : null}
        <AddressForm toRedeem={toRedeem} />
        <Button
          tier="ghost"
          label={t(toRedeem ? 'auth.noTransfer' : 'auth.useTransfer')}
          onPress={() => setChoseTransfer(!toRedeem)}
        />
      </View>
      <LanguageSwitch />
    </Page>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center', gap: space.sm } });
