import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { Disclosure } from '@/components/shared/ui/Disclosure';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { useUndoDecision } from '@/hooks/approvals/useUndoDecision';
import { useDeclined } from '@/hooks/history/useDeclined';
import { useFormat } from '@/i18n/useFormat';
import type { RewardRequest } from '@domain/model/points';

/** Null shows every child's. */
export function DeclinedRequests({ childId }: { childId: string | null }) {
  const { t } = useTranslation();
  const declined = useDeclined().filter(({ child }) => child.id === (childId ?? child.id));
  if (declined.length === 0) return null;
  return (
    <Disclosure
      title={t('history.declined.title')}
      summary={t('history.declined.summary', { count: declined.length })}
    >
      {declined.map(({ request, child }) => (
        <DeclinedRow key={request.id} request={request} name={child.name} />
      ))}
    </Disclosure>
  );
}

function DeclinedRow({ request, name }: { request: RewardRequest; name: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { undo, busy } = useUndoDecision();
  const { id, revision, title } = request;
  return (
    <ItemRow
      plain
      picture={request.icon}
      title={title}
      points={request.cost}
      detail={`${name} · ${format.dayMonth(request.date)}`}
      right={
        <Button
          tier="secondary"
          label={t('common.undo')}
          spokenLabel={t('history.undoFor', { title, name })}
          busy={busy}
          onPress={() => undo([{ kind: 'reward', id, revision }])}
        />
      }
    />
  );
}
