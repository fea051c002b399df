import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';

export function StartersButton() {
  const { t } = useTranslation();
  return (
    <Button
      tier="ghost"
      icon="bulb-outline"
      label={t('starters.title')}
      onPress={() => router.push('/parent/starters')}
    />
  );
}
