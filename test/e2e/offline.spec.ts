import { DAY, HOUR } from '../../domain/days';
import { expect, test } from './support/fixtures';
import { createHousehold } from './support/household';
import { waitUntilInstalled } from './support/installed';
import { button, card, openChild, openParent, openTab, signIn } from './support/steps';

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('Offline: a launch days later shows that day, and its reports survive a restart', async ({
    page,
    newDevice,
    clock,
  }) => {
    const home = await createHousehold({ clock });
    const mia = await home.addChild('Mia');
    await home.report(await home.addTask('Make bed', [mia]), mia);
    await home.addTask('Tidy up', [mia]);
    const fish = await home.addTask('Feed the fish', [mia]);
    await home.givePoints(mia, 10);
    await home.addReward('Ice cream', 10);
    await signIn(page, home.email);
    await waitUntilInstalled(page);

    await page.context().setOffline(true);
    await clock.advance(3 * DAY);
    await page.reload();
    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
    await openChild(page, 'Mia');
    for (const title of ['Make bed', 'Tidy up', 'Feed the fish'])
      await button(page, `Done: ${title}`).click();
    await button(page, 'Undo: Tidy up').click();
    await expect(card(page, 'Tidy up')).toContainText('Open');

    await page.reload();
    await expect(card(page, 'Make bed')).toContainText('Pending sync');
    await expect(card(page, 'Tidy up')).toContainText('Open');
    await openTab(page, 'Rewards');
    await button(page, 'Apply: Ice cream').click();
    await expect(page.getByText('Connect to the internet to continue')).toBeVisible();
    await openTab(page, 'Today');

    await home.send('deleteTask', { id: fish });
    await page.context().setOffline(false);
    await expect(page.getByText('That task has been deleted.')).toBeVisible();

    const parent = await newDevice();
    await signIn(parent, home.email);
    await openParent(parent);
    await button(parent, 'Review').click();
    await expect(button(parent, /^Approve .* for Mia$/)).toHaveCount(2);
    await expect(card(parent, 'Make bed')).toHaveCount(2);
  });
});

test('Midnight: a screen left open turns to the new day by itself', async ({ page, clock }) => {
  const home = await createHousehold({ clock });
  const mia = await home.addChild('Mia');
  await home.report(await home.addTask('Make bed', [mia]), mia);
  await signIn(page, home.email);
  await openChild(page, 'Mia');

  await clock.advance(10 * HOUR);
  await expect(card(page, 'Make bed')).toContainText('Reported');
  await clock.advance(2 * HOUR);
  await expect(button(page, 'Done: Make bed')).toBeVisible();
});
