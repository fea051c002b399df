import { addDays, startOfWeek } from '../../../domain/days';
import { createHousehold } from './household';
import { button, card } from './steps';

const inEnglish = (day, options) =>
  new Date(day).toLocaleDateString('en-US', { ...options, timeZone: 'UTC' });

export const dayName = (day) => inEnglish(day, { weekday: 'long', month: 'long', day: 'numeric' });

export const monthName = (day) => inEnglish(day, { month: 'long', year: 'numeric' });

/** The calendar of the month that a day is in. */
export const monthCard = (page, day) => card(page, monthName(day));

/** Opens the popup of a day in the month that is shown. */
export async function openDay(page, day) {
  await button(page, dayName(day)).click();
  return page.getByRole('dialog', { name: dayName(day) });
}

/**
 * A New York family, founded on Monday the 4th of the next month that has one. `date(11)` is that month's
 * 11th and may run on past its end; `goTo(11)` moves the clock to around noon on it.
 */
export async function householdOnMondayThe4th(clock) {
  let monday = addDays(startOfWeek(new Date(clock.now()).toISOString().slice(0, 10), 1), 7);
  while (!monday.endsWith('-04')) monday = addDays(monday, 7);
  const date = (number) => addDays(monday, number - 4);
  const goTo = (number) => clock.advanceTo(Date.parse(`${date(number)}T17:00Z`));
  await goTo(4);
  return { home: await createHousehold({ clock, timeZone: 'America/New_York' }), date, goTo };
}
