import { useTranslation } from 'react-i18next';

import { Text } from '@/components/shared/ui/Text';

export function PendingSync() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="warning" center>
      {t('today.pendingSync')}
    </Text>
  );
}
