import * as z from 'zod/mini';

import type { LIMIT_PERIODS, Reward } from '../model/points';
import { rewardFields } from './forms';

type TypedReward = z.input<typeof rewardFields>;

/** What the reward editor holds. It remembers the children and the number while they are hidden. */
export interface RewardDraft extends Omit<TypedReward, 'childIds' | 'limit'> {
  forEveryone: boolean;
  childIds: string[];
  limit: { times: string | number; per: (typeof LIMIT_PERIODS)[number] | null };
}

export const openRewardDraft = (reward: Reward | undefined): RewardDraft => ({
  title: reward?.title ?? '',
  icon: reward?.icon ?? 'gift',
  cost: String(reward?.cost ?? ''),
  active: reward?.active ?? true,
  forEveryone: !reward?.childIds,
  childIds: reward?.childIds ?? [],
  limit: reward?.limit ?? { times: 1, per: null },
});

export const rewardDraftSchema = (familyChildIds: string[]) =>
  z.pipe(
    z.transform(({ forEveryone, childIds, limit: { times, per }, ...draft }: RewardDraft): TypedReward => ({
      ...draft,
      childIds: forEveryone ? null : childIds.filter((id) => familyChildIds.includes(id)),
      limit: per && { times, per },
    })),
    rewardFields,
  );
