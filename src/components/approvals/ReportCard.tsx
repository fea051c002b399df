import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/ui/Row';
import { StatusPill } from '@/components/shared/ui/StatusPill';
import type { Decisions } from '@/hooks/approvals/useDecisions';
import { useWhenText } from '@/hooks/approvals/useWhenText';
import type { WaitingReport } from '@/hooks/approvals/waitingItems';
import { useTaskOf } from '@/hooks/history/useTaskOf';
import { useFormat } from '@/i18n/useFormat';
import { pointsFor } from '@domain/points';

import { DecisionCard } from './DecisionCard';

export function ReportCard({ item, ...decisions }: Decisions & { item: WaitingReport }) {
  const { t } = useTranslation();
  const { signed } = useFormat();
  const { row, child } = item;
  const { state, task } = useTaskOf(row.taskId);
  const title = state === 'deleted' ? t('history.deletedTask') : row.title;
  const when = useWhenText(row.date, row.reportedAt);
  const points = task ? pointsFor(task, child.id) : row.points;
  const worth =
    points === row.points
      ? signed(points)
      : t('approvals.repriced', { now: signed(points), reported: signed(row.points) });
  const facts = { title, name: child.name, points: signed(points) };
  return (
    <DecisionCard
      {...decisions}
      item={item}
      title={title}
      detail={`${when} · ${worth}`}
      news={{
        approved: points > 0 ? t('approvals.approved', facts) : t('approvals.approvedWithoutPoints', facts),
        rejected: t('approvals.rejected', facts),
      }}
    >
      {row.late ? (
        <Row>
          <StatusPill tone="warning" icon="time-outline" label={t('approvals.sentLate')} />
        </Row>
      ) : null}
    </DecisionCard>
  );
}
