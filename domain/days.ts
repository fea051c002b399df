import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** `YYYY-MM-DD`. Days, months and times all sort as text. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** Wall-clock `HH:MM`. */
export type Time = string;
/** Milliseconds since 1970. */
export type Instant = number;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// These three run for every task on every day shown, so they skip dayjs. A bare date parses as UTC.
export const addDays = (day: Day, count: number): Day =>
  new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);
export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY;
/** 0 is Sunday. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay();

/** Both ends included; empty when `to` is before `from`. */
export const daysFrom = (from: Day, to: Day): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

export const placeInWeek = (weekday: number, weekStart: number) => (weekday - weekStart + 7) % 7;
export const startOfWeek = (day: Day, weekStart: number) =>
  addDays(day, -placeInWeek(weekdayOf(day), weekStart));

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const dayOfMonth = (day: Day) => Number(day.slice(8));
export const lengthOfMonth = (month: Month) => dayjs.utc(month).daysInMonth();
export const daysOfMonth = (month: Month) => daysFrom(`${month}-01`, `${month}-${lengthOfMonth(month)}`);
export const monthsBetween = (from: Month, to: Month) => dayjs.utc(to).diff(dayjs.utc(from), 'month');
export const addMonths = (month: Month, count: number): Month =>
  dayjs.utc(month).add(count, 'month').format('YYYY-MM');
export const monthsFrom = (from: Month, to: Month) =>
  Array.from({ length: monthsBetween(from, to) + 1 }, (_, index) => addMonths(from, index));

export const laterOf = (a: Day, b: Day) => (a > b ? a : b);
export const earlierOf = (a: Day, b: Day) => (a < b ? a : b);
