import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/shared/ui/Columns';
import { Intro } from '@/components/shared/ui/Intro';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';

import { PauseForm } from './PauseForm';
import { PauseList } from './PauseList';

export function DaysOffScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <ScreenHeader title={t('daysOff.title')} />
      <Intro compact picture="beach" text={t('daysOff.intro')} />
      <Columns left={<PauseForm />} right={<PauseList />} />
    </Page>
  );
}
