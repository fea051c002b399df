import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/shared/ui/Columns';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { Text } from '@/components/shared/ui/Text';

import { PauseForm } from './PauseForm';
import { PauseList } from './PauseList';

export function DaysOffScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <ScreenHeader title={t('daysOff.title')} />
      <Text color="muted">{t('daysOff.intro')}</Text>
      <Columns left={<PauseForm />} right={<PauseList />} />
    </Page>
  );
}
