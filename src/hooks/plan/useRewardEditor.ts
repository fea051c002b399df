import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changedFields } from '@domain/input/changedFields';
import type { RewardFields } from '@domain/input/forms';
import { openRewardDraft, rewardDraftSchema } from '@domain/input/rewardDraft';
import type { Reward } from '@domain/model/points';

import { useClient } from '../useClient';
import { useChildren, useRewards } from '../useFamily';
import { useSchemaForm } from '../useSchemaForm';
import { useClosingAction } from './useClosingAction';

export function useRewardEditor(reward: Reward | undefined) {
  const { t } = useTranslation();
  const { server, newId } = useClient();
  const [opened] = useState(reward);
  const [id] = useState(() => reward?.id ?? newId());
  // A new reward exists already if the answer to an earlier save was lost.
  const exists = useRewards().some((other) => other.id === id);
  const childIds = useChildren().map((child) => child.id);
  const form = useSchemaForm(rewardDraftSchema(childIds), openRewardDraft(opened));
  const { closeAfter, busy, done } = useClosingAction();

  const store = (fields: RewardFields) =>
    exists
      ? server.editReward(id, changedFields<RewardFields>(opened, fields))
      : server.send('addToPlan', { tasks: [], rewards: [{ id, fields }] });

  return {
    form,
    saving: busy,
    closed: done,
    save: form.handleSubmit((fields) =>
      closeAfter(store(fields), { text: t('plan.form.saved', { name: fields.title }) }),
    ),
  };
}
