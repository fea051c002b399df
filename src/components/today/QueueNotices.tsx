import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/shared/ui/Banner';
import { useClient, useClientState } from '@/hooks/useClient';
import { useFailureText } from '@/hooks/useFailure';
import { useChild, useTask } from '@/hooks/useFamily';
import { useFormat } from '@/i18n/useFormat';
import type { QueuedAction } from '@/services/savedQueue';

/** What went wrong with queued actions: one child's, or without `childId` everyone's. */
export function QueueNotices({ childId }: { childId?: string }) {
  const { t } = useTranslation();
  const { queue } = useClient();
  const refused = useClientState(
    useShallow((state) =>
      state.queue.filter((entry) => entry.refused && (!childId || entry.action.childId === childId)),
    ),
  );
  const unsaved = useClientState((state) => state.unsavedActions.length > 0);
  const unreadable = useClientState((state) => state.queueUnreadable);

  return (
    <>
      {unsaved ? (
        <Banner tone="danger" title={t('today.queue.unsavedTitle')} text={t('today.queue.unsavedText')} />
      ) : null}
      {unreadable ? (
        <Banner
          tone="warning"
          title={t('today.queue.unreadableTitle')}
          text={t('today.queue.unreadableText')}
          onDismiss={queue.dismissUnreadable}
        />
      ) : null}
      {refused.map((entry) => (
        <RefusalNotice key={entry.action.id} entry={entry} />
      ))}
    </>
  );
}

function RefusalNotice({ entry }: { entry: QueuedAction }) {
  const { t } = useTranslation();
  const { queue } = useClient();
  const { action, refused } = entry;
  const textOf = useFailureText();
  const day = useFormat().dayShort(action.date);
  const name = useChild(action.childId)?.name;
  const title = useTask(action.taskId)?.title;
  return (
    <Banner
      tone="warning"
      title={
        name && title
          ? t(`today.queue.${action.kind}`, { name, title, day })
          : t('today.queue.unknown', { day })
      }
      text={refused ? textOf(refused) : undefined}
      onDismiss={() => queue.dismiss(entry)}
    />
  );
}
