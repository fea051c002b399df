import { uniqueAddress } from '../support/inbox';
import { householdOnMondayThe4th, openDay } from './support/calendar';
import { expect, test } from './support/fixtures';
import { createHousehold } from './support/household';
import {
  balance,
  button,
  card,
  enterAddressAndCode,
  expectPicker,
  field,
  heading,
  leaveChild,
  lock,
  openChild,
  openParent,
  openTab,
  signIn,
  tapPin,
} from './support/steps';

async function familyWithMia(page) {
  const home = await createHousehold();
  const mia = await home.addChild('Mia');
  await signIn(page, home.email);
  return { home, mia };
}

async function openApprovals(page) {
  await openParent(page);
  await openTab(page, 'Approvals');
}

test('Acceptance 1: a new family shows Mia and Parent', async ({ page }) => {
  await page.goto('/');
  await enterAddressAndCode(page, uniqueAddress());
  await field(page, 'Family name').fill('The Parkers');
  await field(page, 'Parent PIN').fill('1234');
  await field(page, 'Repeat the PIN').fill('1234');
  await button(page, 'Continue').click();
  await field(page, 'Name').fill('Mia');
  await button(page, 'Save child').click();
  await button(page, 'Skip for now').click();

  await expectPicker(page);
  await expect(button(page, /^Mia/)).toBeVisible();
  await expect(button(page, 'Parent')).toBeVisible();
});

test('Acceptance 2: a new daily task is open on Child Home', async ({ page }) => {
  await familyWithMia(page);
  await openParent(page);
  await button(page, 'New task').click();
  await field(page, 'Title').fill('Make bed');
  await page.getByRole('radio', { name: '5', exact: true }).check();
  await page.getByRole('checkbox', { name: 'Mia' }).check();
  await page.getByRole('radio', { name: 'Daily' }).check();
  await button(page, 'Save task').click();
  await lock(page);

  await openChild(page, 'Mia');
  await expect(card(page, 'Make bed')).toContainText('5 · Open');
});

test('Acceptance 3: an approved report pays, praises and shows in the history', async ({ page }) => {
  const { home, mia } = await familyWithMia(page);
  await home.addTask('Make bed', [mia]);
  await openChild(page, 'Mia');
  await expect(balance(page)).toHaveAccessibleName('0 points');
  await button(page, 'Done: Make bed').click();
  await expect(card(page, 'Make bed')).toContainText('Reported');
  await leaveChild(page);

  await openApprovals(page);
  await button(page, 'Add a note to Make bed for Mia').click();
  await field(page, 'Note for Mia').fill('So neat!');
  await button(page, 'Approve Make bed for Mia').click();
  await openTab(page, 'History');
  await expect(card(page, 'Make bed')).toContainText('+5');
  await lock(page);

  await openChild(page, 'Mia');
  await expect(balance(page)).toHaveAccessibleName('5 points');
  await expect(card(page, 'News for you')).toContainText('So neat!');
});

test('Acceptance 4: Apply is enabled once the points are earned', async ({ page }) => {
  const { home, mia } = await familyWithMia(page);
  await home.addReward('Ice cream', 10);
  await home.givePoints(mia, 5);
  await openChild(page, 'Mia');
  await openTab(page, 'Rewards');
  await expect(heading(page, '5 points available')).toBeVisible();
  await expect(button(page, 'Apply: Ice cream')).toBeDisabled();

  await home.approve(await home.report(await home.addTask('Make bed', [mia]), mia));
  await expect(heading(page, '10 points available')).toBeVisible();
  await expect(button(page, 'Apply: Ice cream')).toBeEnabled();
});

test('Acceptance 5: a request holds its points until it is declined', async ({ page }) => {
  const { home, mia } = await familyWithMia(page);
  await home.addReward('Ice cream', 10);
  await home.givePoints(mia, 10);
  await openChild(page, 'Mia');
  await openTab(page, 'Rewards');
  await button(page, 'Apply: Ice cream').click();
  await expect(heading(page, '0 points available')).toBeVisible();
  await expect(card(card(page, 'Waiting for a parent'), 'Ice cream')).toContainText('Pending');
  await leaveChild(page);

  await openApprovals(page);
  await button(page, 'Reject Ice cream for Mia').click();
  await lock(page);

  await openChild(page, 'Mia');
  await openTab(page, 'Rewards');
  await expect(heading(page, '10 points available')).toBeVisible();
});

test('Acceptance 6: a grant lowers the balance and writes −10 to the ledger', async ({ page }) => {
  const { home, mia } = await familyWithMia(page);
  await home.givePoints(mia, 12);
  await home.apply(await home.addReward('Ice cream', 10), mia, 10);

  await openApprovals(page);
  await button(page, 'Approve Ice cream for Mia').click();
  await openTab(page, 'Home');
  await expect(button(page, /^Mia, 2 points/)).toBeVisible();
  await openTab(page, 'History');
  await expect(card(page, 'Ice cream')).toContainText('−10');
});

test('Acceptance 7: five wrong PINs lock the tile for five minutes', async ({ page }) => {
  await familyWithMia(page);
  await button(page, 'Parent').click();
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await tapPin(page, '0000');
    await expect(page.getByText(`Wrong PIN. ${left} left.`)).toBeVisible();
  }
  await tapPin(page, '0000');

  await expect(button(page, /^Parent, Locked (5:00|4:[45]\d)/)).toBeVisible();
  await page.reload();
  await expect(button(page, /^Parent, Locked (5:00|4:\d\d)/)).toBeVisible();
});

test("Acceptance 8: yesterday's popup lists both occurrences with their statuses", async ({
  page,
  clock,
}) => {
  const { home, date, goTo } = await householdOnMondayThe4th(clock);
  const mia = await home.addChild('Mia');
  await home.approve(await home.report(await home.addTask('Make bed', [mia]), mia));
  await home.addTask('Feed the fish', [mia], { points: 3 });
  await goTo(5);
  await signIn(page, home.email);
  await openParent(page);
  await openTab(page, 'History');

  const popup = await openDay(page, date(4));
  await expect(button(popup, 'Make bed, Mia · +5, Approved')).toBeVisible();
  await expect(button(popup, 'Feed the fish, Mia · 3 points, Missed')).toBeVisible();
});

test('Acceptance 11: a report made offline is pending, and reaches the parent later', async ({
  page,
  newDevice,
}) => {
  const { home, mia } = await familyWithMia(page);
  await home.addTask('Make bed', [mia]);
  const parent = await newDevice();
  await signIn(parent, home.email);
  await openApprovals(parent);
  await openChild(page, 'Mia');
  await expect(card(page, 'Make bed')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Done: Make bed').click();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(card(page, 'Make bed')).toContainText('Pending sync');
  await expect(heading(parent, 'All clear')).toBeVisible();

  await page.context().setOffline(false);
  await expect(button(parent, 'Approve Make bed for Mia')).toBeVisible();
  await expect(card(page, 'Make bed')).toContainText('Reported');
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});
