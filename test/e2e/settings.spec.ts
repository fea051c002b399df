import { FUNCTIONS_URL } from '../../dev/localServices';
import { DAY, HOUR, MINUTE } from '../../domain/days';
import { expect, test } from './support/fixtures';
import { createHousehold } from './support/household';
import { nextMail } from './support/inbox';
import {
  button,
  card,
  field,
  leaveChild,
  lock,
  openChild,
  openParent,
  openTab,
  signIn,
} from './support/steps';

const toggle = (page, name) => page.getByRole('switch', { name });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

async function openSetting(page, name) {
  await openParent(page);
  await openTab(page, 'Settings');
  await button(page, name).click();
}

/** A headless browser has no prompt and no tray. This one gives `answer`, and lists what it would show. */
async function standInForTray(page, answer) {
  await page.addInitScript((answer) => {
    window.tray = [];
    window.Notification = function (title) {
      window.tray.push(title);
    };
    Notification.permission = 'default';
    Notification.requestPermission = async () => (Notification.permission = answer);
  }, answer);
  return () => page.evaluate(() => window.tray);
}

test.use({ timezoneId: 'Etc/GMT+12' });

test("the family's name, calendar and look are changed, and outlast a relaunch", async ({ page }) => {
  const home = await createHousehold({ timeZone: 'Pacific/Kiritimati' });
  await signIn(page, home.email);
  await openSetting(page, 'Family');

  await field(page, 'Family name').fill('  ');
  await button(page, 'Save name').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await field(page, 'Family name').fill(' Les Dupré ');
  await button(page, 'Save name').click();
  await expect(button(page, 'Save name')).toBeHidden();
  await expect(field(page, 'Family name')).toHaveValue('Les Dupré');

  await radio(page, 'Sunday').click();
  await button(page, 'Time zone').click();
  await field(page, 'City or country').fill(' SÃO  paulo');
  await button(page, /^Sao Paulo/).click();
  await expect(page.getByText('The family is now on Sao Paulo time')).toBeVisible();
  await button(page, "Use this device's: UTC−12").click();
  await expect(page.getByText('The family is now on UTC−12 time')).toBeVisible();
  await expect(radio(page, 'Sunday')).toBeChecked();

  await button(page, 'Back').click();
  await button(page, 'Appearance').click();
  await radio(page, 'Dark').click();
  await radio(page, 'Harbour').click();
  await expect(radio(page, 'Light')).toHaveCSS('background-color', 'rgb(20, 28, 37)');

  await page.goto('/');
  await openSetting(page, 'Family');
  await expect(field(page, 'Family name')).toHaveValue('Les Dupré');
  await button(page, 'Back').click();
  await button(page, 'Appearance').click();
  await expect(radio(page, 'Dark')).toBeChecked();
  await expect(radio(page, 'Harbour')).toBeChecked();
});

test('with permission denied the toggles stay on, and alerts and e-mail still come', async ({ page }) => {
  const home = await createHousehold();
  const mia = await home.addChild('Mia');
  const bed = await home.addTask('Make bed', [mia]);
  await standInForTray(page, 'denied');
  await signIn(page, home.email);
  await openSetting(page, 'Notifications');

  for (const name of ['Child reported a task', 'Also send an e-mail']) {
    await Promise.all([page.waitForResponse(/:commit/), toggle(page, name).click()]);
  }
  await expect(page.getByText('Notifications are off in system settings')).toBeVisible();
  await expect(toggle(page, 'Child reported a task')).toBeChecked();

  await home.report(bed, mia);
  await expect(page.getByText('Mia reported “Make bed”')).toBeVisible();
  await button(page, 'View').click();
  await expect(card(page, 'Make bed')).toBeVisible();
  await nextMail(home.email, /waiting/);
  await lock(page);
});

test('an open tab shows the reminder at its new time only, and none after sign-out', async ({
  page,
  clock,
}) => {
  const home = await createHousehold({ clock });
  // 06:00 in the browser's zone.
  await clock.advanceTo(Math.ceil(clock.now() / DAY) * DAY + 18 * HOUR);
  const tray = await standInForTray(page, 'granted');
  await signIn(page, home.email);
  await openSetting(page, 'Notifications');
  await Promise.all([page.waitForResponse(/:commit/), toggle(page, 'Daily reminder').click()]);
  for (const time of ['07:00', '18:00']) {
    await Promise.all([page.waitForResponse(/:commit/), page.getByLabel('Reminder time').fill(time)]);
  }
  await button(page, 'Back').click();
  await lock(page);

  await clock.advance(HOUR + MINUTE);
  expect(await tray()).toEqual([]);
  await clock.advance(11 * HOUR);
  await expect.poll(tray).toEqual(["Time for today's tasks"]);

  await openSetting(page, 'Sign out');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, "Parent's e-mail")).toBeVisible();
  await clock.advance(DAY);
  expect(await tray()).toHaveLength(1);
});

test('signing out warns about a report that was never sent', async ({ page }) => {
  const home = await createHousehold();
  await home.addTask('Make bed', [await home.addChild('Mia')]);
  await signIn(page, home.email);
  await page.route(`${FUNCTIONS_URL}/household`, (route) => {
    if (!route.request().postData()?.includes('actOnTask')) return route.fallback();
  });
  await openChild(page, 'Mia');
  await button(page, 'Done: Make bed').click();
  await leaveChild(page);

  await openSetting(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 report has not been sent yet');
});
