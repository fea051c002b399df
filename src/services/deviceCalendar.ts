import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { isTimeZone } from '@domain/zones';

const MONDAY = 1;

/** expo-localization knows no first weekday in a browser. Intl does in most, and there Sunday is 7. */
function browserWeekStart() {
  const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(
    Intl.DateTimeFormat().resolvedOptions().locale,
  );
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
}

/** What a new family starts with. Both can be changed in Settings. */
export function deviceCalendar() {
  const { timeZone, firstWeekday } = getCalendars()[0];
  // Phones count from Sunday = 1.
  const phoneWeekStart = firstWeekday ? firstWeekday - 1 : MONDAY;
  return {
    timeZone: timeZone && isTimeZone(timeZone) ? timeZone : 'UTC',
    weekStart: Platform.OS === 'web' ? browserWeekStart() : phoneWeekStart,
  };
}
