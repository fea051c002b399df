import { expect, test } from 'vitest';

import { addDays, daysFrom } from '@domain/days';
import { rateOf, statusesOn, statusOn } from '@domain/summaries';

import {
  FRIDAY,
  makeHome,
  MONDAY,
  reasonOf,
  refusalOf,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../test/support/books/home';

const WEEK = daysFrom(MONDAY, FRIDAY);

test('Streaks: Monday and Friday approved and Wednesday excused is a streak of 2 and a rate of 2 of 2', async () => {
  const { home, task, mia } = await makeHome({ repeat: 'weekdays', weekdays: [1, 3, 5] });
  await home.complete(task, mia);
  home.goTo(FRIDAY);
  await home.complete(task, mia);
  expect(home.habit(task, mia).streak).toBe(1);

  await home.excuse(home.row(task, mia, WEDNESDAY));
  expect(home.habit(task, mia).streak).toBe(2);
  expect(rateOf(WEEK.flatMap((day) => statusesOn(home.summaries(mia), day)))).toEqual({
    approved: 2,
    scheduled: 2,
  });
});

test('a pause reaches into closed days, for that child only, and lets go of them when removed', async () => {
  const { home, task, mia, sam } = await makeHome({ sharing: 'each' });
  const week = (child) => WEEK.map((day) => home.row(task, child, day).status);
  await home.complete(task, mia);
  home.goTo(TUESDAY);
  await home.reject(await home.report(task, mia));
  home.goTo(THURSDAY);

  const id = await home.pause(mia, MONDAY, FRIDAY);
  expect(week(mia)).toEqual(['approved', 'excused', 'excused', 'excused', 'excused']);
  expect(week(sam)).toEqual(['missed', 'missed', 'missed', 'open', 'open']);

  await home.run('endPause', { id, keepPast: true });
  expect(week(mia)).toEqual(['approved', 'excused', 'excused', 'open', 'open']);
  await home.run('endPause', { id, keepPast: false });
  await home.run('addPause', { id, fields: { childId: mia, from: MONDAY, to: FRIDAY } });
  expect(week(mia)).toEqual(['approved', 'rejected', 'missed', 'open', 'open']);
});

test('removing a long pause leaves the days of an old one within it excused', async () => {
  const { home, task, mia } = await makeHome();
  await home.pause(mia, TUESDAY, TUESDAY);
  const id = await home.pause(null, MONDAY, addDays(MONDAY, 100));
  home.goTo(addDays(MONDAY, 90));
  await home.run('endPause', { id, keepPast: false });
  expect([MONDAY, TUESDAY].map((day) => home.row(task, mia, day).status)).toEqual(['missed', 'excused']);
});

test('a day excused ahead follows later edits of its task', async () => {
  const { home, task, mia } = await makeHome();
  const mark = () => statusOn(home.summaries(mia), task, FRIDAY);
  await home.excuse(home.row(task, mia, FRIDAY));
  await home.edit(task, { repeat: 'weekdays', weekdays: [1] });
  expect(mark()).toBe('void');
  await home.edit(task, { weekdays: [5] });
  expect(mark()).toBe('excused');
  await home.excuse(home.row(task, mia, FRIDAY), false);
  expect(mark()).toBe('open');
  await home.run('deleteTask', { id: task });
  expect(mark()).toBe('void');
});

test('what is reported, not due or over a year away cannot be excused', async () => {
  const { home, task, mia, sam } = await makeHome();
  expect(await reasonOf(home.excuse(await home.report(task, mia)))).toBe('changed');
  expect(await reasonOf(home.excuse(home.row(task, sam)))).toBe('notDue');
  expect(await reasonOf(home.excuse(home.row(task, mia, '2029-01-01')))).toBe('futureDay');
});

test('a pause starts at most 60 days back, and a family has at most 50', async () => {
  const { home } = await makeHome();
  expect(await refusalOf(home.pause(null, addDays(MONDAY, -61), MONDAY))).toEqual({
    reason: 'tooLongAgo',
    limit: 60,
  });
  for (let count = 0; count < 50; count++) await home.pause(null, addDays(MONDAY, -60), MONDAY);
  expect(await refusalOf(home.pause(null, MONDAY, MONDAY))).toEqual({ reason: 'tooManyPauses', limit: 50 });
});
