import { expect, test } from 'vitest';

import { makeHome, MONDAY, TUESDAY, WEDNESDAY } from '../test/support/books/home';
import { cardsOf, partOfDayAt, progressOf } from './dayCards';
import { isShown, reckonDay } from './occurrences';

function cardsAt(home, childId, time = '12:00') {
  const { calendar } = home;
  return cardsOf(childId, home.summaries(childId), {
    rows: reckonDay(calendar.today, home.all('tasks'), home.all('occurrences'), calendar).filter(isShown),
    tasks: home.shelf('tasks'),
    children: home.all('children'),
    time,
    unsentIds: [],
  });
}

test('a card is late from the minute after its due time, until it is reported', async () => {
  const { home, mia, task } = await makeHome({ dueTime: '07:45' });
  expect(cardsAt(home, mia, '07:45')).toMatchObject([{ overdue: false }]);
  expect(cardsAt(home, mia, '07:46')).toMatchObject([{ overdue: true }]);
  await home.report(task, mia);
  expect(cardsAt(home, mia, '07:46')).toMatchObject([{ overdue: false }]);
});

test('a task for anyone keeps its place while a sibling holds it, and counts for them alone', async () => {
  const { home, mia, sam, task } = await makeHome({ sharing: 'anyone' });
  const [{ id }] = cardsAt(home, mia);
  const report = await home.report(task, sam);
  expect(cardsAt(home, mia)).toMatchObject([{ id, status: 'taken', takenBy: 'Sam', graduated: false }]);
  expect(progressOf(cardsAt(home, mia))).toMatchObject({ total: 0, stage: 'free' });
  expect(progressOf(cardsAt(home, sam))).toMatchObject({ done: 1, stage: 'allDone' });

  await home.reject(report, 'The water too');
  expect(cardsAt(home, mia)).toMatchObject([{ status: 'open', note: null }]);
  expect(cardsAt(home, sam)).toMatchObject([{ status: 'rejected', note: 'The water too' }]);
  expect(progressOf(cardsAt(home, sam))).toMatchObject({ left: 1, stage: 'busy' });
});

test("a sibling's turn is no card at all", async () => {
  const { home, mia, sam, task } = await makeHome({ sharing: 'turns' });
  await home.report(task, mia);
  expect(cardsAt(home, sam)).toEqual([]);
});

test('a card shows what was paid, its streak, and no points once graduated', async () => {
  const { home, mia, task } = await makeHome();
  await home.complete(task, mia);
  home.goTo(TUESDAY);
  const report = await home.report(task, mia);
  await home.edit(task, { points: 8 });
  await home.approve(report);
  expect(cardsAt(home, mia)).toMatchObject([{ points: 8, streak: 2 }]);

  home.goTo(WEDNESDAY);
  home.shelf('tasks').set(task, { ...home.task(task), graduates: [mia] });
  expect(cardsAt(home, mia)).toMatchObject([{ status: 'open', points: 0, graduated: true, streak: 2 }]);
});

test('a paused day is a day off', async () => {
  const { home, mia } = await makeHome();
  await home.pause(mia, MONDAY, MONDAY);
  expect(progressOf(cardsAt(home, mia))).toEqual({ done: 0, left: 0, total: 0, stage: 'dayOff' });
});

test('the greeting turns at noon and at six', () => {
  expect(['11:59', '12:00', '17:59', '18:00'].map(partOfDayAt)).toEqual([
    'morning',
    'afternoon',
    'afternoon',
    'evening',
  ]);
});
