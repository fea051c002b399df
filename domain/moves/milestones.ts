import type { Instant } from '../days';
import type { Moment } from '../model/points';
import type { Occurrence, OccurrenceKey, Summary } from '../model/tasks';
import { markSummaries, runAround, statusOn } from '../summaries';
import { newMoment } from './outcome';

const MILESTONES = [7, 14, 30, 50, 100, 200, 365];

/** Named after the approval that reached it. The date comes last, so that one run's ids form a range. */
export const milestoneId = ({ childId, taskId, date }: OccurrenceKey) =>
  `streak_${childId}_${taskId}_${date}`;

export interface Crossing {
  moment: Moment;
  /** Any earlier milestone of the same run has an id from the first to the last. */
  firstId: string;
  lastId: string;
}

function crossingOf(row: Occurrence, summaries: Summary[], now: Instant): Crossing[] {
  const { taskId, childId, date, title, icon } = row;
  const { before, after, from, to } = runAround(summaries, taskId, date);
  // A day that once broke the run kept its two halves apart, so neither has had the whole run's milestone.
  const wasBreak = row.late || row.wasRejected || statusOn(summaries, taskId, date) === 'missed';
  const reached = wasBreak ? Math.max(before, after) : before + after;
  const streak = MILESTONES.findLast((days) => reached < days && days <= before + 1 + after);
  if (!streak) return [];

  const id = milestoneId(row);
  return [
    {
      moment: newMoment({
        id,
        childId,
        kind: 'milestone',
        title,
        icon,
        streak,
        keepsake: true,
        createdAt: now,
      }),
      firstId: milestoneId({ ...row, date: from }),
      lastId: milestoneId({ ...row, date: to }),
    },
  ];
}

/** The milestones that one child's new approvals pass, given the summaries from before them. */
export function crossings(approved: Occurrence[], before: Summary[], now: Instant): Crossing[] {
  let summaries = before;
  return approved.flatMap((row) => {
    const crossed = crossingOf(row, summaries, now);
    summaries = markSummaries(row.childId, summaries, [row]);
    return crossed;
  });
}

export const wasCelebrated = ({ moment, firstId, lastId }: Crossing, given: Moment[]) =>
  given.some(({ id, streak }) => firstId <= id && id <= lastId && streak === moment.streak);
