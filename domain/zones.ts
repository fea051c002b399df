import type { Day, Instant, Time } from './days';

/** A phone knows only the zones of its last system update. These younger names have an older equal. */
const OLDER_NAMES = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

/** The family's zone may have been chosen on a newer device than this one. */
export function nameKnownHere(timeZone: string) {
  const older = OLDER_NAMES.get(timeZone);
  return older && !isTimeZone(timeZone) ? older : timeZone;
}

const formats = new Map<string, Intl.DateTimeFormat>();

// Hermes mislabels parts once names are asked for, and dayjs's zone plugin asks. Numbers only.
function formatFor(timeZone: string) {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: nameKnownHere(timeZone),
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
