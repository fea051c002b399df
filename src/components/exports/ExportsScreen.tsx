import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/shared/ui/Columns';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { Text } from '@/components/shared/ui/Text';

import { ChartCard } from './ChartCard';
import { FileCards } from './FileCards';

export function ExportsScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <ScreenHeader title={t('settings.rows.exports.label')} />
      <Columns
        left={
          <>
            <SectionTitle title={t('exports.paper')} />
            <ChartCard />
          </>
        }
        right={
          <>
            <SectionTitle title={t('exports.files.title')} />
            <FileCards />
            <Text variant="detail" center>
              {t('exports.files.note')}
            </Text>
          </>
        }
      />
    </Page>
  );
}
