import type { Day } from './days';
import type { Moment } from './model/points';
import type { Task } from './model/tasks';
import { occurrenceId } from './occurrences';

export const isCheerful = ({ kind, points }: Moment) =>
  kind === 'adjustment' ? points > 0 : kind !== 'decline';

const isPlainApproval = ({ kind, note }: Moment) => kind === 'approval' && note === null;

/** The echo of the child's own tap on a trusted task today, which that task's card already tells. */
export const isEcho = (moment: Moment, tasks: Task[], date: Day) =>
  isPlainApproval(moment) &&
  tasks.some(
    ({ id, trusted }) =>
      trusted && moment.id.startsWith(occurrenceId({ taskId: id, childId: moment.childId, date })),
  );

const LISTED_APPROVALS = 2;

/** Newest first. Approvals without words come last, and many of them are `bundled` into one line. */
export function arrangeNews(moments: Moment[]) {
  const newest = [...moments].sort((a, b) => b.createdAt - a.createdAt);
  const plain = newest.filter(isPlainApproval);
  const others = newest.filter((moment) => !isPlainApproval(moment));
  return plain.length > LISTED_APPROVALS
    ? { listed: others, bundled: plain }
    : { listed: [...others, ...plain], bundled: [] };
}
