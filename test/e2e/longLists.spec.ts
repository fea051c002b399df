import { randomUUID } from 'node:crypto';
import { dailyTask } from '../../domain/input/taskDraft';
import { expect, test } from './support/fixtures';
import { createHousehold } from './support/household';
import { button, card, field, openParent, openTab, signIn } from './support/steps';

const JOBS = 150;

async function scrollTo(page, row) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(row).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('A long list draws no more rows under another screen, and keeps its place', async ({ page }) => {
  const home = await createHousehold();
  const task = { ...dailyTask([await home.addChild('Mia')], home.today()), icon: 'bed', points: 5 };
  const tasks = Array.from({ length: JOBS }, (_, index) => ({
    id: randomUUID(),
    fields: { ...task, title: `Job ${index + 1}` },
  }));
  await home.send('addToPlan', { tasks, rewards: [] });
  await signIn(page, home.email);
  await openParent(page);
  await openTab(page, 'Plan');
  const last = card(page, `Job ${JOBS}`);
  await scrollTo(page, last);

  await last.click();
  await field(page, 'Title').fill('Last job');
  expect(await page.getByLabel(/^Job \d+$/).count()).toBeLessThan(30);
  await button(page, 'Save task').click();
  await expect(card(page, 'Last job')).toBeInViewport();
});

test('A list whose end was reached offline goes on when the connection is back', async ({ page }) => {
  const home = await createHousehold();
  const mia = await home.addChild('Mia');
  for (let points = 1; points <= 26; points++) await home.givePoints(mia, points);
  await signIn(page, home.email);
  await openParent(page);
  await openTab(page, 'History');
  await expect(page.getByText('+26', { exact: true })).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await scrollTo(page, page.getByText('+2', { exact: true }));
  await page.context().setOffline(false);
  await expect(page.getByText('+1', { exact: true })).toBeVisible();
});
