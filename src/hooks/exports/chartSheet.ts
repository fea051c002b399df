import type { TFunction } from 'i18next';

import type { Formats } from '@/i18n/formats';
import type { ChartSheet } from '@/services/exports/chartPage';
import { themeFor } from '@/theme';
import { isPaused } from '@domain/calendar';
import { weekdayOf, type Day } from '@domain/days';
import type { ChartCell, ChartLine } from '@domain/fridgeChart';
import type { Child, Family } from '@domain/model/family';
import type { PictureId } from '@domain/pictures';
import { pointsFor } from '@domain/points';

export const REST_PICTURES = { dayOff: 'beach', excused: 'cloud' } as const;

/** How many lines fit a page at each size. A part of the day's heading takes about half of one. */
const ROOM = { roomy: 6.5, medium: 9, regular: 12.5 };
const TITLE_WRAPS_AFTER = 22;

interface Setting {
  t: TFunction;
  format: Formats;
  family: Family;
  children: Child[];
  days: Day[];
  addressOf: (picture: PictureId) => string;
}

/** One child's page, in words and pictures. */
export function chartSheet(child: Child, lines: ChartLine[], setting: Setting): ChartSheet {
  const { t, format, family, children, days, addressOf } = setting;

  function faceOf(cell: ChartCell) {
    if (cell.mark === 'dayOff' || cell.mark === 'excused')
      return { picture: addressOf(REST_PICTURES[cell.mark]), label: t(`exports.chart.${cell.mark}`) };
    const sibling = cell.mark === 'sibling' && children.find(({ id }) => id === cell.childId);
    if (!sibling) return null;
    return { picture: addressOf(sibling.icon), label: t('exports.chart.keyTurn', { name: sibling.name }) };
  }

  function lineOf({ task, cells }: ChartLine) {
    const count = pointsFor(task, child.id);
    const facts = [
      count > 0 && t('common.points', { count }),
      task.dueTime && t('exports.chart.by', { time: format.time(task.dueTime) }),
    ];
    return {
      picture: addressOf(task.icon),
      title: task.title,
      detail: facts.filter(Boolean).join(' · '),
      cells: cells.map((cell) => ({ mark: cell.mark, face: faceOf(cell) })),
    };
  }

  const explained = lines
    .flatMap(({ cells }) => cells)
    .flatMap((cell) => {
      const face = faceOf(cell);
      const meaning = cell.mark === 'shared' ? t('exports.chart.keyShared') : face?.label;
      return meaning ? { mark: cell.mark, face, meaning } : [];
    });
  const parts = [...new Set(lines.map(({ task }) => task.dayPart))];
  const wrapped = lines.filter(({ task }) => task.title.length > TITLE_WRAPS_AFTER);
  const length = lines.length + parts.length / 2 + wrapped.length / 3;

  return {
    heading: t('exports.chart.heading', { name: child.name }),
    avatar: addressOf(child.icon),
    colors: themeFor(family.palette, 'light', child.color).colors,
    density: (['roomy', 'medium', 'regular'] as const).find((size) => length <= ROOM[size]) ?? 'tight',
    days: days.map((day) => ({
      weekday: format.weekday(weekdayOf(day), 'short'),
      date: format.dayMonth(day),
      note: isPaused(family, child.id, day) ? t('exports.chart.dayOff') : null,
    })),
    parts: parts.map((part) => ({
      name: parts.length > 1 ? t(`today.parts.${part}`) : null,
      lines: lines.filter(({ task }) => task.dayPart === part).map(lineOf),
    })),
    key: [
      { mark: 'todo', face: null, meaning: t('exports.chart.keyTodo') },
      ...new Map(explained.map((entry) => [entry.meaning, entry])).values(),
    ],
  };
}
