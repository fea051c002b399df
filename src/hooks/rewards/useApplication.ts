import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useClient, useClientState } from '@/hooks/useClient';
import { haptics } from '@/services/haptics';
import { selectCalendar, selectCopy } from '@/stores/selectors';
import { showToast } from '@/stores/toasts';
import type { Child } from '@domain/model/family';
import type { Reward } from '@domain/model/points';
import { availablePoints } from '@domain/points';
import { obstacleToApplying } from '@domain/rewards';

/** Applying for one reward. `reason` says why the child cannot, when they cannot. */
export function useApplication(reward: Reward, child: Child) {
  const { t } = useTranslation();
  const { server, store, newId } = useClient();
  const { run, busy } = useAction();
  const [nextId, setNextId] = useState(newId);
  const obstacle = useClientState((state) =>
    obstacleToApplying(reward, child, selectCopy(state).weekRequests, selectCalendar(state)),
  );

  async function apply() {
    // After a lost reply the same id goes again, unless that request has since been settled.
    const { weekRequests } = selectCopy(store.getState());
    const isSpent = weekRequests.some((request) => request.id === nextId && request.status !== 'pending');
    const id = isSpent ? newId() : nextId;
    setNextId(id);
    haptics.done();
    const { ok } = await run(
      server.send('applyForReward', { id, rewardId: reward.id, childId: child.id, cost: reward.cost }),
    );
    if (!ok) return;
    setNextId(newId());
    showToast({ text: t('rewards.sent'), tone: 'success' });
  }

  const reasons = {
    rewardGone: t('refusals.rewardGone'),
    rewardLimit: t(`rewards.usedUp.${reward.limit?.per ?? 'day'}`),
    notEnoughPoints: t('rewards.toGo', { count: reward.cost - availablePoints(child) }),
  };

  return { apply, busy, reason: obstacle ? reasons[obstacle] : undefined };
}
