import { nameKnownHere } from '@domain/zones';
import type { TFunction } from 'i18next';

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;

const PATTERNS = {
  dayLong: { weekday: 'long', day: 'numeric', month: 'long' },
  dayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayWithYear: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  monthName: { month: 'long' },
  narrow: { weekday: 'narrow' },
  short: { weekday: 'short' },
  long: { weekday: 'long' },
  time: CLOCK,
  dateTime: { weekday: 'short', day: 'numeric', month: 'short', ...CLOCK },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Pattern = keyof typeof PATTERNS;

/** French, Spanish and Dutch write days and months in lower case, except to open a heading. */
const asHeading = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Spanish says "Mia e Inés", but "agua y hielo". */
const OPENS_ON_I = /^h?[ií](?![aeoáéó])/i;

/** Formatters for one locale. Intl instances are slow to make, so each is made at first use and kept. */
export function createFormats(locale: string, uses24hourClock: boolean | null, t: TFunction) {
  const hourCycle = uses24hourClock === null ? undefined : uses24hourClock ? 'h23' : 'h12';
  const dates = new Map<string, Intl.DateTimeFormat>();
  let numbers: Intl.NumberFormat | undefined;
  let percents: Intl.NumberFormat | undefined;

  // Days and wall-clock times have no zone: they are read and written as UTC, so no device shifts them.
  function write(pattern: Pattern, epochMs: number, timeZone = 'UTC') {
    const key = `${pattern} ${timeZone}`;
    const format =
      dates.get(key) ??
      new Intl.DateTimeFormat(locale, { ...PATTERNS[pattern], hourCycle, timeZone: nameKnownHere(timeZone) });
    dates.set(key, format);
    return format.format(epochMs);
  }
  const writeDay = (pattern: Pattern) => (day: string) => write(pattern, Date.parse(day));
  const number = (value: number) => (numbers ??= new Intl.NumberFormat(locale)).format(value);

  return {
    /** `YYYY-MM-DD` as "Thursday 7 January". */
    dayLong: writeDay('dayLong'),
    dayHeading: (day: string) => asHeading(writeDay('dayLong')(day)),
    /** "Fri 8 Jan" */
    dayShort: writeDay('dayShort'),
    /** "8 Jan" */
    dayMonth: writeDay('dayMonth'),
    /** "8 January 2027" */
    dayWithYear: writeDay('dayWithYear'),
    /** `YYYY-MM` as "January 2027". */
    month: (month: string) => write('month', Date.parse(`${month}-01`)),
    /** "January", as a heading. */
    monthName: (month: string) => asHeading(write('monthName', Date.parse(`${month}-01`))),
    /** Weekday 0 is Sunday, as 1 January 2023 was. */
    weekday: (weekday: number, width: 'narrow' | 'short' | 'long' = 'long') =>
      write(width, Date.UTC(2023, 0, 1 + weekday)),
    /** Wall-clock `HH:MM` as "17:30" or "5:30 PM". */
    time: (time: string) => write('time', Date.parse(`2023-01-01T${time}:00Z`)),
    instantTime: (epochMs: number, timeZone: string) => write('time', epochMs, timeZone),
    /** "Fri 8 Jan, 17:30" */
    instant: (epochMs: number, timeZone: string) => write('dateTime', epochMs, timeZone),
    number,
    /** "+5", "−10" or "0". */
    signed: (value: number) => `${value > 0 ? '+' : value < 0 ? '−' : ''}${number(Math.abs(value))}`,
    /** 0.75 as "75%". */
    percent: (share: number) =>
      (percents ??= new Intl.NumberFormat(locale, { style: 'percent' })).format(share),
    /** "Mia, Ben and Sam". Hermes lacks Intl.ListFormat, and the Intl.Locale that its polyfill needs. */
    list: (names: readonly string[]): string =>
      names.length < 2
        ? names.join('')
        : t('common.list', {
            others: names.slice(0, -1).join(', '),
            last: names.at(-1),
            context: OPENS_ON_I.test(names.at(-1) ?? '') ? 'beforeI' : undefined,
          }),
  };
}

export type Formats = ReturnType<typeof createFormats>;
