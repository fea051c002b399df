import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { Columns } from '@/components/shared/ui/Columns';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { useChildren } from '@/hooks/useFamily';
import { AccentProvider } from '@/hooks/useTheme';

import { CalendarCard } from './CalendarCard';
import { FamilyNameCard } from './FamilyNameCard';

export function FamilySettingsScreen() {
  const { t } = useTranslation();
  const children = useChildren();
  return (
    <Page>
      <ScreenHeader title={t('settings.rows.family.label')} />
      <FamilyNameCard />
      <Columns
        left={
          <>
            <SectionTitle title={t('settings.family.children')} />
            {children.map(({ id, name, icon, color, pointsBalance }) => (
              <AccentProvider key={id} color={color}>
                <ItemRow
                  picture={icon}
                  frame="avatar"
                  title={name}
                  points={pointsBalance}
                  spokenLabel={t('settings.family.editChild', { name })}
                  onPress={() => router.push(`/parent/children/${id}`)}
                />
              </AccentProvider>
            ))}
            <Button
              tier="secondary"
              icon="add"
              label={t('settings.family.addChild')}
              onPress={() => router.push('/parent/children/new')}
            />
          </>
        }
        right={
          <>
            <SectionTitle title={t('settings.family.calendar')} />
            <CalendarCard />
          </>
        }
      />
    </Page>
  );
}
