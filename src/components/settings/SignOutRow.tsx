import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/shared/ui/Banner';
import { ConfirmSheet } from '@/components/shared/ui/ConfirmSheet';
import { LinkRow } from '@/components/shared/ui/LinkRow';
import { useAction } from '@/hooks/useAction';
import { useClient, useClientState } from '@/hooks/useClient';
import type { ClientState } from '@/stores/state';
import { occurrenceId } from '@domain/occurrences';

/** Several actions on one card are one report. */
const countUnsent = ({ queue }: ClientState) =>
  new Set(
    queue
      .filter(({ refused, action }) => !refused && !action.cancels)
      .map(({ action }) => occurrenceId(action)),
  ).size;

export function SignOutRow() {
  const { t } = useTranslation();
  const { session } = useClient();
  const unsent = useClientState(countUnsent);
  const [asking, setAsking] = useState(false);
  const { run, busy } = useAction();
  return (
    <>
      <LinkRow
        icon="log-out-outline"
        label={t('account.signOut')}
        detail={t('settings.signOut.detail')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('settings.signOut.question')}
        text={t('settings.signOut.text')}
        confirmLabel={t('account.signOut')}
        onConfirm={() => run(session.signOut())}
        busy={busy}
        danger={unsent > 0}
      >
        {unsent > 0 ? (
          <Banner
            tone="warning"
            title={t('settings.signOut.unsent', { count: unsent })}
            text={t('settings.signOut.unsentText')}
          />
        ) : null}
      </ConfirmSheet>
    </>
  );
}
