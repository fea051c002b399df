import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { Picture } from '@/components/shared/ui/Picture';
import { Row } from '@/components/shared/ui/Row';
import { StatusPill } from '@/components/shared/ui/StatusPill';
import { Text } from '@/components/shared/ui/Text';
import { useRoleChoices } from '@/hooks/account/useRoleChoices';
import { useClient } from '@/hooks/useClient';
import { useDevice, useFamily } from '@/hooks/useFamily';
import { useFormat } from '@/i18n/useFormat';
import type { Device } from '@domain/model/account';
import { wallClock } from '@domain/zones';

import { ConfirmedButton } from './ConfirmedButton';
import { DeviceRoleSheet } from './DeviceRoleSheet';

export function DeviceRow({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { server } = useClient();
  const isThisOne = useDevice().id === device.id;
  const { option } = useRoleChoices(device.childId ?? device.role).chosen;
  const date = useFormat().dayWithYear(wallClock(useFamily().timeZone, device.createdAt).day);
  const [changing, setChanging] = useState(false);

  const name = isThisOne ? t('account.devices.thisOne') : device.label;
  const labelled = (label: string) => ({
    label,
    spokenLabel: t('common.labelAndValue', { label, value: name }),
  });

  return (
    <Card label={name} style={styles.card}>
      <Row>
        <Picture id={option.picture} frame="tile" size={56} />
        <View style={styles.words}>
          <Text variant="strong">{device.label}</Text>
          <Row gap="xs" wrap>
            <StatusPill label={option.label} />
            {isThisOne ? <StatusPill label={name} tone="success" icon="checkmark-circle" /> : null}
          </Row>
        </View>
      </Row>
      <Text variant="detail">{t('account.devices.signedIn', { date, email: device.email })}</Text>
      <Row wrap>
        <Button
          tier="secondary"
          {...labelled(t('account.devices.change'))}
          onPress={() => setChanging(true)}
        />
        {isThisOne ? null : (
          <ConfirmedButton
            {...labelled(t('account.signOut'))}
            question={t('account.devices.signOutQuestion', { device: name })}
            text={t('account.devices.signOutText')}
            act={() => server.send('endDevice', { deviceId: device.id })}
          />
        )}
      </Row>
      {changing ? <DeviceRoleSheet device={device} onClose={() => setChanging(false)} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, words: { flex: 1, gap: 4 } });
