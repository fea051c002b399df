import { useTranslation } from 'react-i18next';

import type { Decisions } from '@/hooks/approvals/useDecisions';
import { useWhenText } from '@/hooks/approvals/useWhenText';
import type { WaitingRequest } from '@/hooks/approvals/waitingItems';

import { DecisionCard } from './DecisionCard';

export function RequestCard({ item, ...decisions }: Decisions & { item: WaitingRequest }) {
  const { t } = useTranslation();
  const { title, cost, date, createdAt } = item.row;
  const when = useWhenText(date, createdAt);
  const names = { title, name: item.child.name };
  return (
    <DecisionCard
      {...decisions}
      item={item}
      title={title}
      detail={[t('approvals.reward'), t('approvals.held', { count: cost }), when].join(' · ')}
      news={{ approved: t('approvals.granted', names), rejected: t('approvals.declined', names) }}
    />
  );
}
