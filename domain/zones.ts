import type { Day, Instant, Time } from './days';

const formats = new Map<string, Intl.DateTimeFormat>();

// Hermes mislabels parts once names are asked for, and dayjs's zone plugin asks. Numbers only.
function formatFor(timeZone: string) {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
  formats.set(timeZone, format);
  return format;
}

/** What a calendar and a clock on the wall show in that zone. */
export function wallClock(timeZone: string, instant: Instant): { day: Day; time: Time } {
  const parts = formatFor(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value.padStart(2, '0')]),
  );
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function isTimeZone(name: string) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    // Newer engines accept bare offsets, which phones do not.
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}
