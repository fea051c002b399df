import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OccurrencePill } from '@/components/family/OccurrencePill';
import { ParentNote } from '@/components/family/ParentNote';
import { Icon } from '@/components/shared/ui/Icon';
import { Picture } from '@/components/shared/ui/Picture';
import { Row } from '@/components/shared/ui/Row';
import { RowWords } from '@/components/shared/ui/RowWords';
import { Tappable } from '@/components/shared/ui/Tappable';
import { useTaskOf } from '@/hooks/history/useTaskOf';
import { useCalendar, useChild } from '@/hooks/useFamily';
import { AccentProvider } from '@/hooks/useTheme';
import { useFormat } from '@/i18n/useFormat';
import { radius, space } from '@/theme';
import { correctionsFor } from '@domain/corrections';
import type { DayLine } from '@domain/dayLines';
import type { Occurrence } from '@domain/model/tasks';

import { RowActions } from './RowActions';

interface Props extends DayLine {
  stored: Occurrence[] | undefined;
  open: boolean;
  onOpen: (id: string | null) => void;
  onLeave: () => void;
}

export const DayRow = memo(function DayRow({
  id,
  taskId,
  childId,
  status,
  row,
  stored,
  open,
  onOpen,
  onLeave,
}: Props) {
  const { t } = useTranslation();
  const { signed } = useFormat();
  const calendar = useCalendar();
  const child = useChild(childId);
  const { state, task } = useTaskOf(taskId);
  if (!child) return null;

  const title =
    state === 'deleted' ? t('history.deletedTask') : ((row ?? task)?.title ?? t('history.earlierTask'));
  const points = status === 'approved' ? row?.pointsAwarded : row?.points;
  const worth = status === 'approved' && points ? signed(points) : t('common.points', { count: points ?? 0 });
  const detail = row ? `${child.name} · ${worth}` : child.name;
  const allowed = row && stored && correctionsFor(row, { task, rows: stored, calendar });
  const hasActions = allowed !== undefined && Object.values(allowed).includes(true);

  const summary = (
    <>
      <AccentProvider color={child.color}>
        <Picture id={(row ?? task)?.icon ?? 'calendar'} frame="tile" size={48} />
      </AccentProvider>
      <Row gap="xs" wrap style={styles.fill}>
        <Row style={styles.words}>
          <RowWords label={title} detail={detail} />
        </Row>
        <OccurrencePill status={status} />
      </Row>
    </>
  );

  return (
    <View role="group" aria-label={title} style={styles.frame}>
      {hasActions ? (
        <Tappable
          aria-label={t('history.day.spokenRow', { title, detail, status: t(`today.status.${status}`) })}
          aria-expanded={open}
          onPress={() => onOpen(open ? null : id)}
          style={styles.summary}
        >
          {summary}
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
        </Tappable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {open && row && hasActions ? (
        <>
          {row.praise ? <ParentNote text={row.praise} /> : null}
          <RowActions
            row={row}
            task={task}
            allowed={allowed}
            title={title}
            name={child.name}
            onLeave={onLeave}
          />
        </>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: radius.md },
  fill: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
