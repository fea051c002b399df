import { weekdayOf } from '@domain/days';
import { LIMITS } from '@domain/limits';
import type { Child } from '@domain/model/family';
import type { Reward } from '@domain/model/points';
import type { ChildAction, DayPart, Occurrence } from '@domain/model/tasks';
import { reckonDay } from '@domain/occurrences';
import { availablePoints } from '@domain/points';
import { obstacleToApplying } from '@domain/rewards';

import { APPROVAL_NOTES, KIND_WORDS, REJECTION_NOTES } from './cast';
import type { Dice } from './dice';
import type { MemoryFamily } from './memoryFamily';
import type { Shape } from './shapes';

const ODDS = { done: 0.82, rejected: 0.015, note: 0.04, kindWord: 0.25, bonus: 0.3, treat: 0.8 };

/** The share of their goal that a child keeps, and does not spend on treats. */
const SAVED_SHARE = 0.45;

export interface Stage {
  home: MemoryFamily;
  shape: Shape;
  dice: Dice;
}

function oddsOf({ home, shape }: Stage, { taskId, childId, date }: Occurrence) {
  const part = shape.tasks[home.shelf('tasks').get(taskId)?.order ?? -1];
  return part?.odds?.(home.shelf('children').get(childId)?.name ?? '', weekdayOf(date)) ?? ODDS.done;
}

function act({ home, dice }: Stage, kind: ChildAction['kind'], { taskId, childId, date }: Occurrence) {
  home.now += 1;
  return home.run('actOnTask', { id: dice.uuid(), kind, taskId, childId, date, at: home.now });
}

/** The children do most of what is due in this part of the day. Returns the reports that wait. */
export async function doTasks(stage: Stage, dayPart: DayPart) {
  const { home, dice } = stage;
  const { calendar } = home;
  const rows: Occurrence[] = [];
  for (const task of home.all('tasks').filter((candidate) => candidate.dayPart === dayPart)) {
    const open = reckonDay(calendar.today, [task], [], calendar).filter((row) => row.status === 'open');
    const takers = task.sharing === 'anyone' ? [dice.pick(open)] : open;
    for (const row of takers) {
      if (row && dice.chance(oddsOf(stage, row))) rows.push(await act(stage, 'report', row));
    }
  }
  return rows.filter((row) => row.status === 'reported');
}

/** A parent goes through the reports. Now and then one is sent back, and done again properly. */
export async function approveReports(stage: Stage, reports: Occurrence[]) {
  const { home, dice } = stage;
  const verdict = ({ id, revision }: Occurrence, approve: boolean, notes: string[]) =>
    ({ kind: 'task', id, revision, approve, note: dice.pick(notes) ?? null }) as const;

  const decisions = [];
  for (const report of reports) {
    if (dice.chance(ODDS.rejected)) {
      await home.run('decide', { decisions: [verdict(report, false, REJECTION_NOTES)] });
      await act(stage, 'retry', report);
      decisions.push(verdict(await act(stage, 'report', report), true, ['You went back and finished it.']));
    } else {
      decisions.push(verdict(report, true, dice.chance(ODDS.note) ? APPROVAL_NOTES : []));
    }
  }
  await home.run('decide', { decisions });
}

export async function applyFor({ home, dice }: Stage, child: Child, reward: Reward) {
  const id = dice.uuid();
  await home.run('applyForReward', { id, rewardId: reward.id, childId: child.id, cost: reward.cost });
  return id;
}

export function treatsFor({ home }: Stage, child: Child) {
  const { calendar } = home;
  const requests = home.all('requests');
  return home
    .all('rewards')
    .filter(
      (reward) => reward.id !== child.goalRewardId && !obstacleToApplying(reward, child, requests, calendar),
    );
}

export async function spendPoints(stage: Stage) {
  const { home, dice } = stage;
  for (const child of home.all('children')) {
    const saved = (home.shelf('rewards').get(child.goalRewardId ?? '')?.cost ?? 0) * SAVED_SHARE;
    const affordable = treatsFor(stage, child).filter(({ cost }) => availablePoints(child) - cost >= saved);
    const treat = dice.pick(affordable.sort((a, b) => b.cost - a.cost).slice(0, 2));
    if (!treat || !dice.chance(ODDS.treat)) continue;
    const id = await applyFor(stage, child, treat);
    await home.run('decide', { decisions: [{ kind: 'reward', id, revision: 1, approve: true, note: null }] });
  }
}

export async function sayKindWord({ home, dice }: Stage) {
  const child = dice.pick(home.all('children'));
  const note = dice.pick(KIND_WORDS);
  if (!child || !note || !dice.chance(ODDS.kindWord)) return;
  const points = dice.chance(ODDS.bonus) ? 5 : 0;
  await home.run('sendPraise', { id: dice.uuid(), fields: { childId: child.id, note, points } });
}

export async function seeAllMoments({ home }: Stage) {
  const unseen = home.all('moments').filter((moment) => !moment.seen);
  for (const { id: childId } of home.all('children')) {
    const ids = unseen.filter((moment) => moment.childId === childId).map(({ id }) => id);
    if (ids.length > 0) await home.run('seeMoments', { childId, ids: ids.slice(0, LIMITS.batch) });
  }
}
