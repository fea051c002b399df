import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditorNotice } from '@/components/plan/EditorNotice';
import { PlanList } from '@/components/plan/PlanList';
import { Columns } from '@/components/shared/ui/Columns';
import { EmptyState } from '@/components/shared/ui/EmptyState';
import { Page } from '@/components/shared/ui/Page';
import { useHabits } from '@/hooks/habits/useHabits';
import { useChild } from '@/hooks/useFamily';
import { AccentProvider } from '@/hooks/useTheme';

import { HabitCard } from './HabitCard';
import { HabitsHeader } from './HabitsHeader';
import { Legend } from './Legend';
import { TrendChart } from './TrendChart';

export function HabitsScreen() {
  const { t } = useTranslation();
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const child = useChild(childId);
  const { habits, trend } = useHabits(childId);
  if (!child) return <EditorNotice title={t('habits.screen')} failure={{ reason: 'childGone' }} />;
  const header = <HabitsHeader child={child} />;
  const isBlank = habits.length === 0 && trend.every(({ scheduled }) => scheduled === 0);
  return (
    <AccentProvider color={child.color}>
      <Page
        list={(padding) => (
          <PlanList
            padding={padding}
            data={habits}
            renderRow={(habit) => <HabitCard habit={habit} child={child} />}
            ListHeaderComponent={
              isBlank ? (
                header
              ) : (
                <Columns
                  left={header}
                  right={
                    <>
                      <TrendChart weeks={trend} name={child.name} />
                      {habits.length > 0 ? <Legend /> : null}
                    </>
                  }
                />
              )
            }
            ListEmptyComponent={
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
            }
          />
        )}
      />
    </AccentProvider>
  );
}
