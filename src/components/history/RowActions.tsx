import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/ui/Button';
import type { IconName } from '@/components/shared/ui/Icon';
import { Row } from '@/components/shared/ui/Row';
import { useCorrections } from '@/hooks/history/useCorrections';
import { useChildren } from '@/hooks/useFamily';
import type { correctionsFor } from '@domain/corrections';
import type { Occurrence, Task } from '@domain/model/tasks';

interface Props {
  row: Occurrence;
  task: Task | undefined;
  allowed: ReturnType<typeof correctionsFor>;
  title: string;
  name: string;
  /** Called before another screen opens. */
  onLeave: () => void;
}

export function RowActions({ row, task, allowed, title, name, onLeave }: Props) {
  const { t } = useTranslation();
  const { busy, record, setExcused, handOver, undoDecision } = useCorrections(row, { title, name });
  const siblings = useChildren().filter(({ id }) => id !== row.childId);
  const [pressed, setPressed] = useState<string>();

  function leaveFor(href: '/parent/approvals' | '/parent/days-off') {
    onLeave();
    router.navigate(href);
  }

  const actions = [
    ['review', 'checkmark-done-outline', () => leaveFor('/parent/approvals')],
    ['record', 'checkmark', record],
    ['undoApproval', 'arrow-undo-outline', undoDecision],
    ['undoRejection', 'arrow-undo-outline', undoDecision],
    ['excuse', 'cafe-outline', () => setExcused(true)],
    ['countAgain', 'refresh', () => setExcused(false)],
    ['daysOff', 'sunny-outline', () => leaveFor('/parent/days-off')],
  ] as const;

  const button = (key: string, label: string, icon: IconName, act: () => unknown) => (
    <Button
      key={key}
      tier={key === 'record' ? 'primary' : 'secondary'}
      icon={icon}
      label={label}
      busy={busy && key === pressed}
      disabled={busy && key !== pressed}
      style={styles.button}
      onPress={() => {
        setPressed(key);
        act();
      }}
    />
  );

  return (
    <Row gap="xs" wrap>
      {actions.map(
        ([kind, icon, act]) => allowed[kind] && button(kind, t(`history.actions.${kind}`), icon, act),
      )}
      {allowed.handOver && task
        ? siblings.map((sibling) =>
            button(sibling.id, t('history.actions.handOver', { name: sibling.name }), 'swap-horizontal', () =>
              handOver(task, sibling),
            ),
          )
        : null}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
