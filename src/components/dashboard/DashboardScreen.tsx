import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NoChildren } from '@/components/family/NoChildren';
import { GraduationHint } from '@/components/habits/GraduationHint';
import { PointsSheet } from '@/components/praise/PointsSheet';
import { PraiseSheet } from '@/components/praise/PraiseSheet';
import { BelowFold } from '@/components/shared/ui/BelowFold';
import { Button } from '@/components/shared/ui/Button';
import { Columns } from '@/components/shared/ui/Columns';
import { HeaderCard } from '@/components/shared/ui/HeaderCard';
import { Page } from '@/components/shared/ui/Page';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { usePointsForm } from '@/hooks/praise/usePointsForm';
import { usePraiseForm } from '@/hooks/praise/usePraiseForm';
import { useScreenfuls } from '@/hooks/useScreenfuls';
import { useChildren } from '@/hooks/useFamily';

import { ChildWeek } from './ChildWeek';
import { FirstSteps } from './FirstSteps';
import { PauseNotes } from './PauseNotes';
import { QuickActions } from './QuickActions';
import { WaitingCard } from './WaitingCard';
import { WorthSaying } from './WorthSaying';

const CHILDREN_IN_VIEW = 5;

export function DashboardScreen() {
  const { t } = useTranslation();
  const children = useChildren();
  const drawn = useScreenfuls(children, CHILDREN_IN_VIEW);
  const praise = usePraiseForm();
  const points = usePointsForm();
  return (
    <Page>
      <HeaderCard
        label={t('dashboard.label')}
        title={t('dashboard.title')}
        right={
          <Button
            tier="secondary"
            icon="lock-closed-outline"
            label={t('dashboard.lock')}
            onPress={() => router.dismissTo('/')}
          />
        }
      />
      {children.length === 0 ? (
        <NoChildren />
      ) : (
        <Columns
          left={
            <>
              <WaitingCard />
              <PauseNotes />
              <FirstSteps />
              <SectionTitle title={t('dashboard.children')} />
              {drawn.map((child) => (
                <ChildWeek key={child.id} child={child} />
              ))}
              <GraduationHint />
            </>
          }
          right={
            <>
              <WorthSaying onPraise={praise.open} />
              <BelowFold>
                <QuickActions onPraise={() => praise.open()} onPoints={points.open} />
              </BelowFold>
            </>
          }
        />
      )}
      <PraiseSheet {...praise} />
      <PointsSheet {...points} />
    </Page>
  );
}
