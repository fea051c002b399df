import { startOfWeek, type Day } from './days';
import type { Child, Family } from './model/family';
import { wallClock } from './zones';

/** Each is about effort, not talent. Their number is prime, so that day after day runs through them all. */
// prettier-ignore
const PHRASES = [
  'keptAtIt', 'byYourself', 'tookCare', 'realEffort', 'bigHelp', 'noticed',
  'stuckWithIt', 'greatFocus', 'madeTime', 'workedHard', 'wellRemembered', 'beProud',
  'sawItThrough', 'practice', 'gotGoing', 'yourBest', 'stepByStep', 'gettingBetter', 'didYourPart',
] as const;

export type Phrase = (typeof PHRASES)[number];

/** The same for one seed, and different from seed to seed. Each `round` moves on to others. */
export function phrasesFor(seed: string, count: number, round = 0): Phrase[] {
  const hash = [...seed].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % PHRASES.length, 0);
  const start = (hash + round * count) % PHRASES.length;
  return [...PHRASES, ...PHRASES].slice(start, start + count);
}

/** Who has had no praise this week. A child added today has hardly had the chance. */
export function unpraisedChildren(
  children: Child[],
  { timeZone, weekStart }: Pick<Family, 'timeZone' | 'weekStart'>,
  today: Day,
) {
  const since = startOfWeek(today, weekStart);
  return children.filter(({ lastPraise, createdAt }) =>
    lastPraise
      ? wallClock(timeZone, lastPraise.createdAt).day < since
      : wallClock(timeZone, createdAt).day < today,
  );
}

/** A phrase follows what the parent has written, and never replaces it. */
export function withSentence(written: string, sentence: string) {
  const before = written.trim();
  return before ? `${before}${/[\p{L}\p{N}]$/u.test(before) ? '.' : ''} ${sentence}` : sentence;
}
