import { expect, test } from 'vitest';

import { addDays, daysFrom, daysOfMonth } from '@domain/days';
import { rateOf, statusesOn } from '@domain/summaries';

import { makeHome, MONDAY, reasonOf, THURSDAY, TUESDAY, WEDNESDAY } from '../../../test/support/books/home';
import { expectSoundBooks } from '../../../test/support/books/invariants';

const statuses = (home) => home.list({ from: 'occurrences' }).map((row) => row.status);

test('Local days: a Monday task due 20:30, made on 2027-01-07, falls on the 11th, 18th and 25th', async () => {
  const { home, task, mia } = await makeHome({
    today: '2027-01-07',
    repeat: 'weekdays',
    weekdays: [1],
    dueTime: '20:30',
  });
  const shown = () => daysOfMonth('2027-01').filter((day) => home.row(task, mia, day).status !== 'void');
  expect(shown()).toEqual(['2027-01-11', '2027-01-18', '2027-01-25']);

  home.goTo('2027-02-01');
  await home.run('sync', {});
  expect(shown()).toEqual(['2027-01-11', '2027-01-18', '2027-01-25']);
});

test('Local days: a report at 23:56 in New York belongs to the 11th, and the 12th starts open', async () => {
  const { home, task, mia } = await makeHome();
  home.now = Date.parse('2027-01-11T23:56-05:00');
  expect(await home.report(task, mia)).toMatchObject({ date: '2027-01-11', late: false });
  expect(await reasonOf(home.report(task, mia, '2027-01-12'))).toBe('futureDay');

  home.now = Date.parse('2027-01-12T00:01-05:00');
  await home.run('sync', {});
  expect([MONDAY, TUESDAY].map((day) => home.row(task, mia, day).status)).toEqual(['reported', 'open']);
});

test('Clock change: the 25-hour day is still open at 23:05, then missed once', async () => {
  const { home, task, mia } = await makeHome({ today: '2027-11-07', timeZone: 'America/Los_Angeles' });
  home.now = Date.parse('2027-11-07T23:05-08:00');
  await home.run('sync', {});
  expect(home.row(task, mia, '2027-11-07').status).toBe('open');

  for (const time of ['00:05', '00:10']) {
    home.now = Date.parse(`2027-11-08T${time}-08:00`);
    await home.run('sync', {});
  }
  expect(home.all('occurrences')).toMatchObject([{ date: '2027-11-07', status: 'missed', revision: 0 }]);
});

test("Travel: a sync from Tokyo at 16:00 New York time leaves today's tasks open", async () => {
  const { home, task, mia } = await makeHome();
  home.now = Date.parse('2027-01-12T06:00+09:00');
  await home.run('sync', {});
  expect(home.row(task, mia)).toMatchObject({ date: MONDAY, status: 'open' });
});

test('moving east closes the day, and moving back west does not reopen it', async () => {
  const { home } = await makeHome();
  home.goTo(MONDAY, 16);
  await home.run('setCalendar', { timeZone: 'Asia/Tokyo', weekStart: 1 });
  expect(statuses(home)).toEqual(['missed']);
  await home.run('setCalendar', { timeZone: 'America/New_York', weekStart: 1 });
  expect(home.calendar.today).toBe(TUESDAY);
});

test('Days away: Tuesday and Wednesday are missed and Thursday is open, before the sync and after', async () => {
  const { home, task, mia } = await makeHome();
  await home.complete(task, mia);
  home.goTo(THURSDAY);
  const week = () => daysFrom(MONDAY, THURSDAY).map((day) => home.row(task, mia, day).status);
  expect(week()).toEqual(['approved', 'missed', 'missed', 'open']);
  await home.run('sync', {});
  expect(week()).toEqual(['approved', 'missed', 'missed', 'open']);
});

test('Rescheduling: a Monday task made daily leaves last week with only Monday, at the same rate', async () => {
  const { home, task, mia } = await makeHome({ repeat: 'weekdays', weekdays: [1] });
  home.goTo('2027-01-18');
  await home.complete(task, mia);
  home.goTo('2027-01-25');
  await home.edit(task, { repeat: 'daily' });

  const lastWeek = daysFrom('2027-01-18', '2027-01-24');
  expect(lastWeek.filter((day) => home.row(task, mia, day).status !== 'void')).toEqual(['2027-01-18']);
  expect(rateOf(lastWeek.flatMap((day) => statusesOn(home.summaries(mia), day)))).toEqual({
    approved: 1,
    scheduled: 1,
  });
  expect(home.row(task, mia, '2027-01-26').status).toBe('open');
});

test('after a long absence 60 days are missed and the rest are a break', async () => {
  const { home, task, mia } = await makeHome();
  await home.excuse(home.row(task, mia, '2027-06-01'));
  home.goTo('2030-01-01');
  await home.run('sync', {});
  expect(statuses(home)).toEqual([...Array(60).fill('missed'), 'void']);
  expect(home.family).toMatchObject({ closedThrough: '2029-12-31', lastSyncDay: '2030-01-01' });
});

test('closing archives what has ended and drops past handovers and old pauses', async () => {
  const { home, task, mia, sam } = await makeHome({ sharing: 'turns' });
  const once = await home.addTask([mia], { repeat: 'once', date: MONDAY });
  const ending = await home.addTask([mia], { endDate: TUESDAY });
  for (const date of [MONDAY, WEDNESDAY]) await home.onTask('handOverTurn', task, { date, childId: sam });
  await home.pause(null, MONDAY, MONDAY);

  home.goTo(TUESDAY);
  await home.run('sync', {});
  expect([once, ending].map(home.task)).toMatchObject([{ archived: true, revision: 1 }, { archived: false }]);
  expect(home.task(task).handovers).toEqual({ [WEDNESDAY]: sam });

  home.goTo(addDays(MONDAY, 61));
  await home.run('sync', {});
  expect(home.task(ending).archived).toBe(true);
  expect(home.family.pauses).toEqual([]);
  expect(home.row(once, mia, MONDAY).status).toBe('excused');
});

test('closing, a pause and a purge that are cut off are each finished by the next command', async () => {
  const { home, mia, sam } = await makeHome({ sharing: 'each' });
  for (let count = 1; count < 15; count++) await home.addTask([mia, sam]);
  home.goTo(addDays(MONDAY, 50));
  const count = (status) => statuses(home).filter((found) => found === status).length;

  async function cutOff(name, input, status, finalCount) {
    let left = 2;
    const storage = (work) => (left-- > 0 ? home.transact(work) : Promise.reject(new Error('Cut off')));
    await expect(home.run(name, input, { storage })).rejects.toThrow('Cut off');
    expect(count(status)).not.toBe(finalCount);
    await home.run('sync', {});
    expect(count(status)).toBe(finalCount);
    expectSoundBooks(home);
  }

  const id = crypto.randomUUID();
  await cutOff('sync', {}, 'missed', 1500);
  await cutOff(
    'addPause',
    { id, fields: { childId: null, from: MONDAY, to: addDays(MONDAY, 39) } },
    'excused',
    1200,
  );
  await cutOff('endPause', { id, keepPast: false }, 'missed', 1500);
  await cutOff('deleteChild', { id: sam }, 'missed', 750);
});
