import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';

import { addDays, daysFrom, HOUR, type Day, type Instant } from '@domain/days';
import type { Family } from '@domain/model/family';
import { wallClock } from '@domain/zones';

import { createDice } from './dice';
import { MemoryFamily } from './memoryFamily';
import * as scene from './scenes';
import type { Stage } from './scenes';
import { setUp } from './setUp';
import type { Shape } from './shapes';

dayjs.extend(timezone);

const SICK_SPELL = { daysAgo: 17, lasts: 3, child: 'Ben' };

/** By this hour today's part of the story has happened. Any earlier, it is squeezed into the time there was. */
const MORNING_ENDS = 9;

export const midnightOf = (timeZone: string, day: Day) => dayjs.tz(day, timeZone).valueOf();

async function playPastDay(stage: Stage, day: Day) {
  const midnight = midnightOf(stage.home.family.timeZone, day);
  const at = (hour: number) => {
    stage.home.now = midnight + hour * HOUR;
    return stage;
  };

  await scene.approveReports(stage, await scene.doTasks(at(7.5), 'morning'));
  const reports = [
    ...(await scene.doTasks(at(15.5), 'anytime')),
    ...(await scene.doTasks(at(16.75), 'afternoon')),
    ...(await scene.doTasks(at(18.25), 'evening')),
  ];
  await scene.approveReports(at(19), reports);
  await scene.spendPoints(at(19.25));
  await scene.sayKindWord(at(19.5));
  await scene.seeAllMoments(at(19.75));
}

async function fallIll({ home, dice }: Stage, from: Day) {
  const childId = home.all('children').find(({ name }) => name === SICK_SPELL.child)?.id ?? null;
  const to = addDays(from, SICK_SPELL.lasts - 1);
  await home.run('addPause', { id: dice.uuid(), fields: { childId, from, to } });
}

/** The morning's tasks are done. A few reports and one request still wait, and the rest of the day is open. */
async function playThisMorning(stage: Stage, today: Day, now: Instant) {
  const { home } = stage;
  const midnight = midnightOf(home.family.timeZone, today);
  home.now = Math.floor(midnight + 7.5 * Math.min(HOUR, (now - midnight) / MORNING_ENDS));

  const reports = await scene.doTasks(stage, 'morning');
  const waiting = reports.filter((_report, index) => index % 2 === 0).slice(0, 3);
  const seen = reports.filter((report) => !waiting.includes(report));
  await scene.approveReports(stage, seen);
  await scene.seeAllMoments(stage);

  const child = home.all('children').at(-1);
  const treat = child && scene.treatsFor(stage, child).at(0);
  if (treat) await scene.applyFor(stage, child, treat);
}

/** Plays a new family's life, through the real commands, from the day it was made until `now`. */
export async function simulate(family: Family, shape: Shape, seed: number, now: Instant) {
  const home = new MemoryFamily(family);
  const stage = { home, shape, dice: createDice(seed) };
  const today = wallClock(family.timeZone, now).day;

  await setUp(home, shape, stage.dice);
  for (const day of daysFrom(home.calendar.today, addDays(today, -1))) {
    if (day === addDays(today, -SICK_SPELL.daysAgo)) await fallIll(stage, day);
    await playPastDay(stage, day);
  }
  await playThisMorning(stage, today, now);
  return home;
}
