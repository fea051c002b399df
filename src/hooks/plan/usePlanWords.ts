import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { placeInWeek, type Day } from '@domain/days';
import type { TaskFields } from '@domain/input/forms';
import type { Reward } from '@domain/model/points';

import { useCalendar, useChildren } from '../useFamily';

const joined = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');

/** Says in plain words who a task or a reward is for, and when. */
export function usePlanWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const children = useChildren();
  const { today, weekStart } = useCalendar();

  const names = (ids: string[]) =>
    format.list(ids.flatMap((id) => children.find((child) => child.id === id)?.name ?? []));

  const day = (date: Day) =>
    (date.startsWith(today.slice(0, 4)) ? format.dayShort : format.dayWithYear)(date);

  function rhythm({ repeat, date, interval, weekdays, monthDay }: TaskFields) {
    if (repeat === 'once') return t('plan.when.once', { date: day(date ?? today) });
    if (repeat === 'monthly') return t('plan.when.monthly', { day: monthDay });
    const isWholeWeek = weekdays.length === 7 && interval === 1;
    if (repeat === 'daily' || isWholeWeek) return t('plan.when.daily', { count: interval });
    const days = [...weekdays]
      .sort((a, b) => placeInWeek(a, weekStart) - placeInWeek(b, weekStart))
      .map((weekday) => format.weekday(weekday, weekdays.length > 1 ? 'short' : 'long'));
    const places = weekdays.map((weekday) => placeInWeek(weekday, weekStart));
    const isRun = days.length > 3 && Math.max(...places) - Math.min(...places) < days.length;
    return t('plan.when.weekdays', {
      count: interval,
      days: isRun ? t('plan.when.dayRange', { first: days[0], last: days.at(-1) }) : format.list(days),
    });
  }

  const due = ({ dueTime }: TaskFields) => dueTime && t('plan.when.by', { time: format.time(dueTime) });

  const when = (task: TaskFields) =>
    joined(
      rhythm(task),
      task.repeat !== 'once' && task.startDate > today && t('plan.when.from', { date: day(task.startDate) }),
      task.endDate && t('plan.when.until', { date: day(task.endDate) }),
      due(task),
    );

  const who = ({ childIds, sharing }: TaskFields) =>
    sharing === 'each' || childIds.length < 2
      ? names(childIds)
      : t(`plan.who.${sharing}`, { names: names(childIds) });

  return {
    names,
    day,
    when,
    task: (task: TaskFields) => joined(who(task), when(task)),
    taskInBrief: (task: TaskFields) => joined(names(task.childIds), due(task)),
    reward: ({ childIds, limit }: Reward) =>
      joined(
        childIds ? names(childIds) : t('plan.rewards.everyone'),
        limit && t(`plan.rewards.limit.${limit.per}`, { count: limit.times }),
      ),
  };
}
