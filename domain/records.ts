import type { Calendar } from './calendar';
import { addDays, daysFrom } from './days';
import type { LedgerEntry } from './model/points';
import type { Occurrence, Task } from './model/tasks';
import { isShown, reckonDay } from './occurrences';

/** Oldest first, each with the child's balance after it. Of entries made at once, credits come first. */
export function withBalances(ledger: LedgerEntry[]) {
  const balances = new Map<string, number>();
  return [...ledger]
    .sort((a, b) => a.createdAt - b.createdAt || b.delta - a.delta)
    .map((entry) => {
      const balance = (balances.get(entry.childId) ?? 0) + entry.delta;
      balances.set(entry.childId, balance);
      return { ...entry, balance };
    });
}

/** Every occurrence up to and including today, whether or not its day has been closed. */
export function historyThroughToday(stored: Occurrence[], tasks: Task[], calendar: Calendar) {
  const { closedThrough, today } = calendar;
  const unclosed = stored.filter(({ date }) => date > closedThrough);
  return stored
    .filter(({ date }) => date <= closedThrough)
    .concat(
      daysFrom(addDays(closedThrough, 1), today).flatMap((day) => reckonDay(day, tasks, unclosed, calendar)),
    )
    .filter(isShown);
}
