import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';

import { toCsv, type Table } from '@/services/exports/csv';
import { selectCalendar, selectChildren, selectCopy, selectFamily, selectTasks } from '@/stores/selectors';
import type { ClientState } from '@/stores/state';
import { kindOfEntry } from '@domain/corrections';
import type { Day, Instant } from '@domain/days';
import { historyThroughToday, withBalances } from '@domain/records';
import { wallClock } from '@domain/zones';

import type { Gathered } from './gather';

export const fileNameOf = (subject: string, day: Day) => `tidyfinch-${subject}-${day}`;

/** `state` is the device's as the export began, so that its tasks and its calendar agree. */
type Writer = (gathered: Gathered, state: ClientState, t: TFunction) => string;

function wordsFor({ tasks = [] }: Gathered, state: ClientState, t: TFunction) {
  const taskIds = new Set(tasks.map(({ id }) => id));
  return {
    /** A child who was just deleted may still have rows, and has no name here. */
    names: new Map(selectChildren(state).map(({ id, name }) => [id, name])),
    titleOf: ({ taskId, title }: { taskId: string | null; title: string | null }) =>
      taskId && !taskIds.has(taskId) ? t('history.deletedTask') : title,
    dayAndTime(instant: Instant | null) {
      if (instant === null) return [];
      const { day, time } = wallClock(selectFamily(state).timeZone, instant);
      return [day, time];
    },
  };
}

const historyOf = ({ occurrences = [] }: Gathered, state: ClientState) =>
  historyThroughToday(occurrences, selectTasks(state), selectCalendar(state));

const spreadsheet = (heads: string[], rows: Table) => toCsv([heads, ...rows], getLocales()[0]);

const LEDGER_COLUMNS = ['date', 'time', 'child', 'kind', 'title', 'points', 'balance', 'note'] as const;

const writeLedger: Writer = (gathered, state, t) => {
  const { names, titleOf, dayAndTime } = wordsFor(gathered, state, t);
  return spreadsheet(
    LEDGER_COLUMNS.map((column) => t(`exports.columns.${column}`)),
    withBalances(gathered.ledger ?? []).flatMap((entry) => {
      const { childId, createdAt, delta, balance, note } = entry;
      const name = names.get(childId);
      const kind = kindOfEntry(entry);
      const kindName = t(kind === 'task' ? 'exports.columns.task' : `history.ledger.kinds.${kind}`);
      return name ? [[...dayAndTime(createdAt), name, kindName, titleOf(entry), delta, balance, note]] : [];
    }),
  );
};

// prettier-ignore
const HISTORY_COLUMNS = ['date', 'child', 'task', 'status', 'points', 'awarded', 'reported', 'decided', 'note'] as const;

const writeHistory: Writer = (gathered, state, t) => {
  const { names, titleOf, dayAndTime } = wordsFor(gathered, state, t);
  const { compare } = new Intl.Collator();
  return spreadsheet(
    HISTORY_COLUMNS.map((column) => t(`exports.columns.${column}`)),
    historyOf(gathered, state)
      .map((row) => ({ ...row, name: names.get(row.childId) ?? '' }))
      .filter(({ name }) => name)
      .sort(
        (a, b) =>
          Date.parse(a.date) - Date.parse(b.date) || compare(a.name, b.name) || compare(a.title, b.title),
      )
      .map((row) => [
        row.date,
        row.name,
        titleOf(row),
        t(`today.status.${row.status}`),
        row.points,
        row.pointsAwarded,
        dayAndTime(row.reportedAt).join(' '),
        dayAndTime(row.decidedAt).join(' '),
        row.praise,
      ]),
  );
};

const writeEverything: Writer = (gathered, state) => {
  const { family, device } = selectCopy(state);
  const { today } = selectCalendar(state);
  const everything = {
    exportedAt: state.now,
    exportedBy: device.email,
    family,
    ...gathered,
    occurrences: [
      ...historyOf(gathered, state),
      ...(gathered.occurrences ?? []).filter(({ date }) => date > today),
    ],
    // Whoever holds a push token can send to that phone.
    prefs: gathered.prefs?.map((prefs) => ({ ...prefs, deviceTokens: undefined })),
  };
  return JSON.stringify(everything, null, 1);
};

export const EXPORT_FILES = {
  ledger: { type: 'csv', needs: ['ledger', 'tasks'], write: writeLedger },
  history: { type: 'csv', needs: ['occurrences', 'tasks'], write: writeHistory },
  everything: {
    type: 'json',
    // prettier-ignore
    needs: ['children', 'ledger', 'requests', 'occurrences', 'tasks', 'rewards', 'moments', 'summaries', 'parents', 'prefs'],
    write: writeEverything,
  },
} as const;

export type ExportKind = keyof typeof EXPORT_FILES;
