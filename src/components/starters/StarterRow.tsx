import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Checkbox } from '@/components/shared/ui/Checkbox';
import { IconButton } from '@/components/shared/ui/IconButton';
import { Row } from '@/components/shared/ui/Row';
import { usePlanWords } from '@/hooks/plan/usePlanWords';
import { useToday } from '@/hooks/useFamily';
import { starterTask, type Starter } from '@domain/starters';

interface Props {
  starter: Starter;
  childId: string;
  onTick: (ticked: boolean) => void;
  onEdit: () => void;
}

export function StarterRow({ starter, childId, onTick, onEdit }: Props) {
  const { t } = useTranslation();
  const words = usePlanWords();
  const today = useToday();
  const { kind, title, icon, ticked } = starter;
  const points = t('common.points', { count: starter.points });
  const detail =
    kind === 'tasks' ? `${points} · ${words.when(starterTask(starter, childId, today))}` : points;
  return (
    <Row gap="xs">
      <Checkbox
        label={title}
        detail={detail}
        picture={icon}
        value={ticked}
        onChange={onTick}
        style={styles.tick}
      />
      <IconButton tier="ghost" icon="create-outline" label={t('starters.edit', { title })} onPress={onEdit} />
    </Row>
  );
}

const styles = StyleSheet.create({ tick: { flex: 1 } });
