import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/shared/ui/Banner';
import { Button } from '@/components/shared/ui/Button';
import { EmptyState } from '@/components/shared/ui/EmptyState';
import { IconButton } from '@/components/shared/ui/IconButton';
import { Row } from '@/components/shared/ui/Row';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { useTaskOrder } from '@/hooks/plan/useTaskOrder';
import type { DayPart, Task } from '@domain/model/tasks';
import { canMove, type Direction } from '@domain/taskOrder';

import { PlanList, type ListFrame } from './PlanList';
import { StartersButton } from './StartersButton';
import { TaskRow } from './TaskRow';

type Item = { id: DayPart; task?: undefined } | { id: string; task: Task; index: number };

const ARROWS = [
  { direction: -1, icon: 'arrow-up', label: 'plan.tasks.moveUp' },
  { direction: 1, icon: 'arrow-down', label: 'plan.tasks.moveDown' },
] as const;

const withHeadings = (tasks: Task[]) =>
  tasks.flatMap((task, index): Item[] => {
    const row = { id: task.id, task, index };
    return task.dayPart === tasks[index - 1]?.dayPart ? [row] : [{ id: task.dayPart }, row];
  });

export function TaskList({ padding }: ListFrame) {
  const { t } = useTranslation();
  const { tasks, moveTask } = useTaskOrder();
  const [reordering, setReordering] = useState(false);

  function move(task: Task, direction: Direction) {
    const place = moveTask(task, direction);
    AccessibilityInfo.announceForAccessibility(t('plan.tasks.moved', { title: task.title, ...place }));
  }

  function renderRow(item: Item) {
    if (!item.task) return <SectionTitle title={t(`today.parts.${item.id}`)} />;
    const { task, index } = item;
    const arrows =
      reordering &&
      ARROWS.map(({ direction, icon, label }) => (
        <IconButton
          key={icon}
          icon={icon}
          label={t(label, { title: task.title })}
          disabled={!canMove(tasks, index, direction)}
          onPress={() => move(task, direction)}
        />
      ));
    return <TaskRow task={task} brief={reordering} right={arrows} />;
  }

  const tools = (
    <>
      <Row justify="space-between" wrap>
        <StartersButton />
        <Button
          tier="ghost"
          icon={reordering ? 'checkmark' : 'swap-vertical'}
          label={t(reordering ? 'plan.tasks.reorderDone' : 'plan.tasks.reorder')}
          onPress={() => setReordering(!reordering)}
        />
      </Row>
      {reordering ? (
        <Banner tone="accent" title={t('plan.tasks.reorderTitle')} text={t('plan.tasks.reorderText')} />
      ) : null}
    </>
  );

  return (
    <PlanList
      padding={padding}
      data={withHeadings(tasks)}
      renderRow={renderRow}
      isHeading={(item) => !item.task}
      oneColumn={reordering}
      ListHeaderComponent={tasks.length > 0 ? tools : null}
      ListEmptyComponent={
        <EmptyState picture="broom" title={t('plan.tasks.emptyTitle')} text={t('plan.tasks.emptyText')}>
          <StartersButton />
        </EmptyState>
      }
    />
  );
}
