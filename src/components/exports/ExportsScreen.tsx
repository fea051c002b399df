import { useTranslation } from 'react-i18next';

import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { Text } from '@/components/shared/ui/Text';

import { ChartCard } from './ChartCard';
import { FileCards } from './FileCards';

export function ExportsScreen() {
  const { t } = useTranslation();
  return (
    <Page width="narrow">
      <ScreenHeader title={t('settings.rows.exports.label')} />
      <SectionTitle title={t('exports.paper')} />
      <ChartCard />
      <SectionTitle title={t('exports.files.title')} />
      <FileCards />
      <Text variant="detail" center>
        {t('exports.files.note')}
      </Text>
    </Page>
  );
}
