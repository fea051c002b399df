import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditorNotice } from '@/components/plan/EditorNotice';
import { Columns } from '@/components/shared/ui/Columns';
import { EmptyState } from '@/components/shared/ui/EmptyState';
import { Grid } from '@/components/shared/ui/Grid';
import { Page } from '@/components/shared/ui/Page';
import { useHabits } from '@/hooks/habits/useHabits';
import { useScreenfuls } from '@/hooks/useScreenfuls';
import { useChild } from '@/hooks/useFamily';
import { AccentProvider } from '@/hooks/useTheme';
import type { HabitReport } from '@domain/habits';
import type { Child } from '@domain/model/family';

import { HabitCard } from './HabitCard';
import { HabitsHeader } from './HabitsHeader';
import { Legend } from './Legend';
import { TrendChart } from './TrendChart';

const HABITS_IN_VIEW = 2;

export function HabitsScreen() {
  const { t } = useTranslation();
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const child = useChild(childId);
  const { habits, trend } = useHabits(childId);
  if (!child) return <EditorNotice title={t('habits.screen')} failure={{ reason: 'childGone' }} />;

  const hasHabits = habits.length > 0;
  const header = <HabitsHeader child={child} />;
  const chart = (
    <>
      <TrendChart weeks={trend} name={child.name} />
      {hasHabits ? <Legend /> : null}
    </>
  );
  return (
    <AccentProvider color={child.color}>
      <Page>
        {hasHabits || trend.some(({ scheduled }) => scheduled > 0) ? (
          <Columns left={header} right={chart} />
        ) : (
          header
        )}
        {hasHabits ? (
          <HabitCards key={child.id} habits={habits} child={child} />
        ) : (
          <EmptyState
            picture="seedling"
            title={t('habits.emptyTitle')}
            text={t('habits.emptyText', { name: child.name })}
            action={{
              label: t('habits.newTask'),
              icon: 'add',
              onPress: () => router.push('/parent/tasks/new'),
            }}
          />
        )}
      </Page>
    </AccentProvider>
  );
}

function HabitCards({ habits, child }: { habits: HabitReport[]; child: Child }) {
  const drawn = useScreenfuls(habits, HABITS_IN_VIEW);
  return (
    <Grid>
      {drawn.map((habit) => (
        <HabitCard key={habit.id} habit={habit} child={child} />
      ))}
    </Grid>
  );
}
