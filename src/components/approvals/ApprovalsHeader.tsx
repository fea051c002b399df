import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { HeaderCard } from '@/components/shared/ui/HeaderCard';
import type { Decisions } from '@/hooks/approvals/useDecisions';
import { selectLines } from '@/hooks/approvals/waitingItems';
import { useClientState } from '@/hooks/useClient';
import { useWaiting } from '@/hooks/useFamily';

export function ApprovalsHeader({ decide }: Pick<Decisions, 'decide'>) {
  const { t } = useTranslation();
  const waiting = useWaiting().count;
  const reports = useClientState(selectLines).filter((line) => line.kind === 'task');
  const [busy, setBusy] = useState(false);
  const count = reports.length;

  async function approveAll() {
    setBusy(true);
    await decide(reports, true, t('approvals.approvedMany', { count }));
    setBusy(false);
  }

  return (
    <HeaderCard
      label={waiting > 0 ? t('approvals.waiting', { count: waiting }) : t('approvals.nothingWaiting')}
      title={t('approvals.title')}
      right={
        count > 1 && (
          <Button
            label={t('approvals.approveAll', { count })}
            busy={busy}
            onPress={() => void approveAll()}
          />
        )
      }
    />
  );
}
