import { useTranslation } from 'react-i18next';

import { SwitchProfile } from '@/components/family/SwitchProfile';
import { NewsCard } from '@/components/moments/NewsCard';
import { HeaderCard } from '@/components/shared/ui/HeaderCard';
import { Page } from '@/components/shared/ui/Page';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { useShownChild } from '@/hooks/today/useShownChild';

import { Keepsakes } from './Keepsakes';
import { OwnLook } from './OwnLook';
import { Streaks } from './Streaks';

export function ProudScreen() {
  const { t } = useTranslation();
  const child = useShownChild();
  return (
    <Page>
      <HeaderCard
        label={t('proud.label')}
        title={child.name}
        right={
          <>
            <OwnLook child={child} />
            <SwitchProfile icon={child.icon} />
          </>
        }
      />
      <NewsCard />
      <Streaks childId={child.id} />
      <SectionTitle title={t('proud.keepsakes')} picture="heart" />
      <Keepsakes childId={child.id} />
    </Page>
  );
}
