import { expect, onTestFinished, test, vi } from 'vitest';

import { selectDayReader } from '@/stores/daySelectors';
import { selectToday } from '@/stores/selectors';

import { expectAgreement } from './support/audit';
import { createWorld } from './support/emulatedWorld';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = [11, 12, 13, 14].map((day) => `2027-01-${day}`);
const inNewYork = (day, time) => `${day}T${time}:00-05:00`;

async function openOnMonday() {
  const world = await createWorld(inNewYork(MONDAY, '08:00'));
  const family = await world.addFamily();
  const mia = await family.addChild('Mia');
  const task = await family.addTask('Make bed', [mia]);
  return { world, clock: world.clock, family, mia, task, device: await world.openDevice(family) };
}

test('Offline at midnight: a report that arrives after its day was closed counts, once', async () => {
  const { world, clock, family, device } = await openOnMonday();
  const other = await world.openDevice(family);
  device.link.set('down');
  await device.app.tap('report');

  await clock.sleepUntil(inNewYork(TUESDAY, '00:05'));
  await clock.pass(61_000);
  expect(await family.list('occurrences')).toMatchObject([{ date: MONDAY, status: 'missed' }]);
  expect(device.app.cards()).toMatchObject([{ date: TUESDAY, status: 'open' }]);

  device.link.set('up');
  await expectAgreement(world, family, [device, other]);
  expect(await family.list('occurrences')).toMatchObject([
    { date: MONDAY, status: 'reported', late: true, revision: 1 },
  ]);
});

test("Travel: a phone in Tokyo, where it is tomorrow, leaves the family's day open", async () => {
  const { world, clock, family, device } = await openOnMonday();
  vi.stubEnv('TZ', 'Asia/Tokyo');
  onTestFinished(() => void vi.unstubAllEnvs());
  await clock.sleepUntil(inNewYork(MONDAY, '16:00'));
  expect(new Date(clock.now).getDate()).toBe(12);

  const app = await device.relaunch();
  await expectAgreement(world, family, [device]);
  expect(app.cards()).toMatchObject([{ date: MONDAY, status: 'open' }]);
  expect(await family.list('occurrences')).toEqual([]);
});

test('Days away: the days between are missed and today is open, before any sync and after it', async () => {
  const { world, clock, family, mia, task, device } = await openOnMonday();
  await family.approve(await family.report(task, mia));
  await expectAgreement(world, family, [device]);
  await clock.pass(1000);
  device.app.kill();
  device.link.set('down');
  await clock.sleepUntil(inNewYork(THURSDAY, '08:00'));

  const app = await device.relaunch();
  const week = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY].flatMap((day) => selectDayReader(app.state())(day));
  expect(week.map(({ status }) => status)).toEqual(['approved', 'missed', 'missed', 'open']);

  device.link.set('up');
  await clock.pass(1000);
  await expectAgreement(world, family, [device]);
  expect((await family.list('occurrences')).map(({ status }) => status)).toEqual([
    'approved',
    'missed',
    'missed',
  ]);
  expect([selectToday(app.state()), app.statuses()]).toEqual([THURSDAY, ['open']]);
});
