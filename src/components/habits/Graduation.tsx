import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/ui/Button';
import { ConfirmSheet } from '@/components/shared/ui/ConfirmSheet';
import { Picture } from '@/components/shared/ui/Picture';
import { Row } from '@/components/shared/ui/Row';
import { Text } from '@/components/shared/ui/Text';
import { useGraduation } from '@/hooks/habits/useGraduation';
import type { Child } from '@domain/model/family';
import type { Task } from '@domain/model/tasks';

type Props = { task: Task; child: Child; graduated: boolean };

/** The suggestion to drop a habit's points or, once that is done, the way back. */
export function Graduation({ task, child, graduated }: Props) {
  const { t } = useTranslation();
  const { asking, setAsking, setGraduated, busy } = useGraduation(task, child);
  const about = { title: task.title, name: child.name };
  const graduate = t('habits.graduation.graduate');
  return (
    <>
      <Row wrap justify="flex-end">
        {graduated ? <Picture id="graduationCap" size={30} /> : null}
        <Text variant="detail" style={styles.words}>
          {graduated ? t('habits.graduation.graduated', about) : t('habits.graduation.suggestion')}
        </Text>
        {graduated ? (
          <Button
            tier="outline"
            label={t('common.undo')}
            spokenLabel={t('habits.graduation.undo', about)}
            busy={busy}
            onPress={() => setGraduated(false)}
          />
        ) : (
          <Button
            tier="secondary"
            label={graduate}
            spokenLabel={t('common.labelAndValue', { label: graduate, value: task.title })}
            onPress={() => setAsking(true)}
          />
        )}
      </Row>
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('habits.graduation.question', about)}
        text={t('habits.graduation.explanation', about)}
        confirmLabel={graduate}
        cancelLabel={t('habits.graduation.notYet')}
        busy={busy}
        onConfirm={() => setGraduated(true)}
      />
    </>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 } });
