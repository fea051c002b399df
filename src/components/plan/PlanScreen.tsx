import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { NoChildren } from '@/components/family/NoChildren';
import { Button } from '@/components/shared/ui/Button';
import { HeaderCard } from '@/components/shared/ui/HeaderCard';
import { Page } from '@/components/shared/ui/Page';
import { Segments } from '@/components/shared/ui/Segments';
import { useChildren } from '@/hooks/useFamily';
import { space } from '@/theme';

import { ArchivedList } from './ArchivedList';
import { RewardList } from './RewardList';
import { TaskList } from './TaskList';

const LISTS = { tasks: TaskList, rewards: RewardList, archived: ArchivedList };
const SEGMENTS = ['tasks', 'rewards', 'archived'] as const;

export function PlanScreen() {
  const { t } = useTranslation();
  const hasChildren = useChildren().length > 0;
  const [shown, setShown] = useState<keyof typeof LISTS>('tasks');
  const heading = { label: t('plan.label'), title: t('plan.title') };

  if (!hasChildren) {
    return (
      <Page>
        <HeaderCard {...heading} />
        <NoChildren />
      </Page>
    );
  }

  const List = LISTS[shown];
  const kind = shown === 'rewards' ? 'reward' : 'task';
  const newButton = (
    <Button icon="add" label={t(`plan.${kind}.new`)} onPress={() => router.push(`/parent/${kind}s/new`)} />
  );

  // The header stays out of the list, so that it is at hand at the end of 300 tasks.
  const content = ({ paddingTop, paddingBottom, paddingHorizontal }: ViewStyle) => (
    <>
      <View style={[styles.header, { paddingTop, paddingHorizontal }]}>
        <HeaderCard {...heading} right={newButton} />
        <Segments
          label={t('plan.show')}
          hideLabel
          options={SEGMENTS.map((value) => ({ value, label: t(`plan.lists.${value}`) }))}
          value={shown}
          onChange={setShown}
        />
      </View>
      <List padding={{ paddingBottom, paddingHorizontal }} />
    </>
  );
  return <Page list={content} />;
}

const styles = StyleSheet.create({ header: { gap: space.sm, paddingBottom: space.xs } });
