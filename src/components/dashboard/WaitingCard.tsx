import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { Row } from '@/components/shared/ui/Row';
import { Text } from '@/components/shared/ui/Text';
import { useWaiting } from '@/hooks/useFamily';
import { useFormat } from '@/i18n/useFormat';

export function WaitingCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const { reports, requests, count } = useWaiting();
  if (count === 0)
    return (
      <ItemRow picture="sparkles" title={t('approvals.nothingWaiting')} detail={t('dashboard.caughtUp')} />
    );

  const kinds = [
    ...(reports.length > 0 ? [t('dashboard.tasks', { count: reports.length })] : []),
    ...(requests.length > 0 ? [t('dashboard.rewards', { count: requests.length })] : []),
  ];
  return (
    <Card label={t('dashboard.waitingSpoken', { count })}>
      <Row wrap>
        <Text variant="figure" color="warning">
          {format.number(count)}
        </Text>
        <View style={styles.words}>
          <Text variant="strong">{t('dashboard.waiting', { count })}</Text>
          <Text variant="detail">{format.list(kinds)}</Text>
        </View>
        <Button label={t('dashboard.review')} onPress={() => router.navigate('/parent/approvals')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexBasis: 80 } });
