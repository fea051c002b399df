import { expect, test } from 'vitest';

import { COMMANDS } from '@domain/commands/catalog';
import { addDays, DAY, HOUR } from '@domain/days';
import { Refusal } from '@domain/refusals';

import { createDice } from '../../../dev/sample/dice';
import { emptyFamily, Home } from '../../../test/support/books/home';
import { expectSoundBooks } from '../../../test/support/books/invariants';
import { randomCommands } from '../../../test/support/books/randomCommands';
import { bookCommands } from './bookCommands';

const RUNS = 25;
const STEPS = 200;

const stateOf = (home) => [home.family, ...home.everything().map(({ doc }) => doc)];
const isSame = (a, b) => a.length === b.length && a.every((doc, index) => doc === b[index]);

/** Runs a command, lets through only the refusals it declares, and tells whether it wrote anything. */
async function attempt(home, name, input) {
  const before = stateOf(home);
  const refusals = await home.run(name, input).then(
    (result) => result?.refused ?? [],
    (error) => (error instanceof Refusal ? [error.refused] : Promise.reject(error)),
  );
  const declared = name === 'decide' ? ['changed'] : COMMANDS[name].refusals;
  for (const { reason } of refusals) expect(declared).toContain(reason);
  return !isSame(before, stateOf(home));
}

const claims = (home) =>
  home.all('occurrences').filter(({ status }) => ['reported', 'approved'].includes(status));

/** Claims made while a task was still for each child may stand side by side; no new one may join them. */
function expectNoSecondClaim(home, earlier) {
  const now = claims(home);
  for (const { taskId, date } of now.filter(({ id }) => !earlier.has(id))) {
    if (!['turns', 'anyone'].includes(home.task(taskId)?.sharing)) continue;
    expect(now.filter((row) => row.taskId === taskId && row.date === date)).toHaveLength(1);
  }
}

function expectPausesToHold(home) {
  const { pauses, today } = home.calendar;
  const isOff = ({ excused, childId, date }) =>
    excused ||
    pauses.some((pause) => [null, childId].includes(pause.childId) && pause.from <= date && date <= pause.to);
  const since = addDays(today, -60);
  const resting = home
    .all('occurrences')
    .filter(
      ({ date, status }) => date >= since && ['open', 'missed', 'rejected', 'excused'].includes(status),
    );
  expect(resting.filter((row) => (row.status === 'excused') !== isOff(row))).toEqual([]);
}

async function playRun(seed, tookEffect) {
  const dice = createDice(seed);
  const home = new Home(emptyFamily('2027-01-27'));
  const commands = randomCommands(home, dice);
  const names = Object.entries(commands).flatMap(([name, [weight]]) => Array(weight).fill(name));
  const opening = ['addChild', 'addChild', 'addChild', 'addToPlan', 'addToPlan'];
  const sent = [];

  for (let step = 0; step < STEPS; step++) {
    const jump = dice.chance(0.03) ? dice.pick([40 * DAY, 300 * DAY]) : dice.pick([9 * HOUR, DAY, 3 * DAY]);
    home.now += dice.chance(0.07) ? jump : 1000;

    const fresh = opening[step] ?? dice.pick(names);
    // An old command arriving again names revisions that are stale by now.
    const delayed = step > opening.length && dice.chance(0.15) && dice.pick(sent.slice(-30));
    const command = delayed || { name: fresh, input: commands[fresh][1]() };
    const { name, input } = command;
    sent.push(command);

    try {
      const earlier = new Set(claims(home).map(({ id }) => id));
      if (await attempt(home, name, input)) tookEffect.add(name);
      expect(await attempt(home, name, input), 'a repeat wrote something').toBe(false);
      expectSoundBooks(home);
      expectNoSecondClaim(home, earlier);
      expectPausesToHold(home);
    } catch (cause) {
      throw new Error(`Seed ${seed}, step ${step}: ${name} ${JSON.stringify(input)}`, { cause });
    }
  }
}

test('after any run of commands the points add up and the summaries equal a recount', async () => {
  const tookEffect = new Set();
  for (let seed = 1; seed <= RUNS; seed++) await playRun(seed, tookEffect);
  expect([...tookEffect].sort()).toEqual(Object.keys(bookCommands).sort());
}, 120_000);
