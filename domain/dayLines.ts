import { monthOf, type Day } from './days';
import type { Summary } from './model/tasks';
import { occurrenceId, type ShownOccurrence } from './occurrences';
import { rateOf, statusOn } from './summaries';

/** An occurrence in a day's list. Where only a summary tells of it, it has no row and so no points. */
export interface DayLine extends Pick<ShownOccurrence, 'id' | 'taskId' | 'childId' | 'status'> {
  row?: ShownOccurrence;
}

export function lineOf(row: ShownOccurrence): DayLine {
  const { id, taskId, childId, status } = row;
  return { id, taskId, childId, status, row };
}

export const summarisedLines = (summaries: Summary[], date: Day): DayLine[] =>
  summaries
    .filter(({ month }) => month === monthOf(date))
    .flatMap((summary) =>
      Object.keys(summary.marks).flatMap((taskId) => {
        const { childId } = summary;
        const status = statusOn([summary], taskId, date);
        return status === 'void'
          ? []
          : { id: occurrenceId({ taskId, childId, date }), taskId, childId, status };
      }),
    );

export const sumOf = (lines: DayLine[]) => ({
  ...rateOf(lines.map(({ status }) => status)),
  points: lines.reduce((sum, { row }) => sum + (row?.pointsAwarded ?? 0), 0),
});
