import type { Calendar } from '../calendar';
import type { Instant } from '../days';
import type { Child } from '../model/family';
import type { Reward, RewardRequest } from '../model/points';
import { availablePoints, movePoints } from '../points';
import { Refusal } from '../refusals';
import { obstacleToApplying } from '../rewards';
import { ledgerEntry, newMoment, type Outcome } from './outcome';
import type { Verdict } from './reports';
import { isRepeat, moveId, revise } from './revisions';

interface Application {
  reward: Reward;
  child: Child;
  /** At least this week's, if the reward has a limit. */
  requests: RewardRequest[];
  calendar: Calendar;
  now: Instant;
}

export function openRequest(
  { reward, child, requests, calendar, now }: Application,
  { id, cost }: Pick<RewardRequest, 'id' | 'cost'>,
): Outcome {
  const obstacle = obstacleToApplying(reward, child, requests, calendar);
  if (obstacle === 'rewardGone') throw new Refusal(obstacle);
  if (cost !== reward.cost) throw new Refusal('changed');
  if (obstacle === 'rewardLimit') throw new Refusal(obstacle, { limit: reward.limit?.times });
  if (obstacle) throw new Refusal(obstacle, { available: availablePoints(child) });
  return {
    child: movePoints(child, { held: cost }),
    request: {
      id,
      rewardId: reward.id,
      childId: child.id,
      title: reward.title,
      icon: reward.icon,
      cost,
      status: 'pending',
      note: null,
      date: calendar.today,
      revision: 1,
      createdAt: now,
      decidedAt: null,
    },
  };
}

/** A request and the child who made it. */
export interface Wish {
  request: RewardRequest;
  child: Child;
  now: Instant;
}

const isDecided = ({ status }: RewardRequest) => status === 'granted' || status === 'declined';

const aboutMove = (request: RewardRequest, createdAt: Instant) => ({
  id: moveId(request),
  childId: request.childId,
  title: request.title,
  icon: request.icon,
  note: request.note,
  createdAt,
});

const entryFacts = (request: RewardRequest, now: Instant) => ({
  ...aboutMove(request, now),
  refId: request.id,
  revision: request.revision,
});

export function withdrawRequest({ request, child, now }: Wish, revision: number): Outcome {
  if (isDecided(request)) throw new Refusal('alreadyDecided');
  if (isRepeat(request, revision, request.status === 'cancelled')) return {};
  if (request.status !== 'pending') throw new Refusal('changed');
  return {
    request: revise(request, { status: 'cancelled', decidedAt: now }),
    child: movePoints(child, { held: -request.cost }),
  };
}

export function decideRequest({ request, child, now }: Wish, { revision, approve, note }: Verdict): Outcome {
  const status = approve ? 'granted' : 'declined';
  if (isRepeat(request, revision, request.status === status)) return {};
  if (request.status !== 'pending') throw new Refusal('changed');

  const decided = revise(request, { status, note, decidedAt: now });
  const delta = approve ? -request.cost : 0;
  return {
    request: decided,
    child: movePoints(child, { balance: delta, held: -request.cost }),
    entry: ledgerEntry({ ...entryFacts(decided, now), delta, reason: 'reward' }),
    moment: newMoment({ ...aboutMove(decided, now), kind: approve ? 'grant' : 'decline', points: delta }),
  };
}

/** The request waits again, so its points are held again. */
export function undoRequestDecision(
  { request, child, now }: Wish,
  reward: Reward | undefined,
  revision: number,
): Outcome {
  if (isRepeat(request, revision, request.status === 'pending')) return {};
  if (!isDecided(request)) throw new Refusal('changed');
  if (!reward) throw new Refusal('rewardGone');

  const undone = revise(request, { status: 'pending', note: null, decidedAt: null });
  const delta = request.status === 'granted' ? request.cost : 0;
  return {
    request: undone,
    child: movePoints(child, { balance: delta, held: request.cost }),
    entry: ledgerEntry({ ...entryFacts(undone, now), delta, reason: 'adjust', reverses: moveId(request) }),
    withdrawn: [moveId(request)],
  };
}
