import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoChildren } from '@/components/family/NoChildren';
import { Intro } from '@/components/shared/ui/Intro';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { useLeave } from '@/hooks/plan/useLeave';
import { useChild, useChildren } from '@/hooks/useFamily';
import { AccentProvider } from '@/hooks/useTheme';

import { StarterPack } from './StarterPack';

export function StartersScreen() {
  const { t } = useTranslation();
  const { childId, first } = useLocalSearchParams<{ childId?: string; first?: string }>();
  const leave = useLeave();
  const children = useChildren();
  const [chosenId, setChosenId] = useState(childId ?? (children.length === 1 ? children[0]?.id : null));
  const child = useChild(chosenId);

  if (child) {
    return (
      <AccentProvider color={child.color}>
        <StarterPack key={child.id} child={child} onDone={first ? () => router.dismissTo('/') : leave} />
      </AccentProvider>
    );
  }
  return (
    <Page width="narrow">
      <ScreenHeader title={t('starters.title')} />
      {children.length > 0 ? (
        <>
          <Intro picture="lightBulb" text={t('starters.intro')} />
          <SectionTitle title={t('starters.child')} />
        </>
      ) : (
        <NoChildren />
      )}
      {children.map(({ id, name, icon, color }) => (
        <AccentProvider key={id} color={color}>
          <ItemRow picture={icon} frame="avatar" title={name} onPress={() => setChosenId(id)} />
        </AccentProvider>
      ))}
    </Page>
  );
}
