import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BelowFold } from '@/components/shared/ui/BelowFold';
import { Card } from '@/components/shared/ui/Card';
import { Columns } from '@/components/shared/ui/Columns';
import { FinchMark } from '@/components/shared/ui/FinchMark';
import { HeaderCard } from '@/components/shared/ui/HeaderCard';
import { LinkRow } from '@/components/shared/ui/LinkRow';
import { Page } from '@/components/shared/ui/Page';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { Text } from '@/components/shared/ui/Text';
import { useDevice, useFamily } from '@/hooks/useFamily';
import { space } from '@/theme';

import { SignOutRow } from './SignOutRow';

const PLACES = {
  family: { icon: 'home-outline', href: '/parent/family' },
  notifications: { icon: 'notifications-outline', href: '/parent/notifications' },
  appearance: { icon: 'color-palette-outline', href: '/parent/appearance' },
  daysOff: { icon: 'sunny-outline', href: '/parent/days-off' },
  exports: { icon: 'print-outline', href: '/parent/exports' },
  pin: { icon: 'keypad-outline', href: '/parent/pin' },
  parents: { icon: 'people-outline', href: '/parent/parents' },
  devices: { icon: 'phone-portrait-outline', href: '/parent/devices' },
  transfer: { icon: 'swap-horizontal', href: '/parent/transfer' },
  privacy: { icon: 'shield-checkmark-outline', href: '/privacy' },
  close: { icon: 'trash-outline', href: '/parent/close-account' },
} as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const { email, founder } = useDevice();
  const { name } = useFamily();
  return (
    <Page>
      <HeaderCard
        label={name}
        title={t('shell.tabs.settings')}
        detail={t('settings.signedInAs', { email })}
      />
      <Columns
        left={
          <>
            <SectionTitle title={t('settings.sections.home')} />
            <Card>
              <PlaceRow to="family" />
              <PlaceRow to="notifications" />
              <PlaceRow to="appearance" />
              <PlaceRow to="daysOff" />
              <PlaceRow to="exports" />
            </Card>
          </>
        }
        right={
          <>
            <SectionTitle title={t('settings.sections.access')} />
            <Card>
              <PlaceRow to="pin" />
              <PlaceRow to="parents" />
              <PlaceRow to="devices" />
            </Card>
            <SectionTitle title={t('settings.sections.account')} />
            <BelowFold>
              <Card>
                {founder ? <PlaceRow to="transfer" /> : null}
                <PlaceRow to="privacy" />
                <SignOutRow />
                {founder ? <PlaceRow to="close" danger /> : null}
              </Card>
            </BelowFold>
          </>
        }
      />
      <BelowFold>
        <View style={styles.about}>
          <FinchMark size={44} />
          <Text variant="label">{t('settings.version', { version: Constants.expoConfig?.version })}</Text>
          <Text variant="caption" color="muted" center>
            {t('settings.credit')}
          </Text>
        </View>
      </BelowFold>
    </Page>
  );
}

function PlaceRow({ to, danger }: { to: keyof typeof PLACES; danger?: boolean }) {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon={PLACES[to].icon}
      label={t(`settings.rows.${to}.label`)}
      detail={t(`settings.rows.${to}.detail`)}
      danger={danger}
      onPress={() => router.push(PLACES[to].href)}
    />
  );
}

const styles = StyleSheet.create({ about: { alignItems: 'center', gap: 4, paddingTop: space.md } });
