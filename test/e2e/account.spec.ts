import { uniqueAddress } from '../support/inbox';
import { expect, test } from './support/fixtures';
import { createHousehold, PIN } from './support/household';
import {
  button,
  card,
  enterAddressAndCode,
  expectPicker,
  field,
  heading,
  signIn,
  tapPin,
} from './support/steps';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function openSetting(page, name) {
  await page.goto(`/parent/${name}`);
  await tapPin(page);
}

const confirm = (page, label) => button(page.getByRole('dialog'), label).click();

test('Parents: an invited parent joins, cannot close the family, leaves and closes their own account', async ({
  page,
  newDevice,
}) => {
  const guestEmail = uniqueAddress();
  await signIn(page, (await createHousehold()).email);
  await openSetting(page, 'parents');
  await button(page, 'Invite a parent').click();
  await field(page, 'Their e-mail').fill(guestEmail);
  await field(page, 'Your PIN').fill('9999');
  await button(page, 'Send invitation').click();
  await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
  await field(page, 'Your PIN').fill(PIN);
  await button(page, 'Send invitation').click();
  await expect(card(page, guestEmail)).toContainText('Invited, not yet joined');

  const guest = await newDevice();
  await guest.goto('/');
  await enterAddressAndCode(guest, guestEmail);
  await button(card(guest, 'The Parkers'), 'Accept').click();
  await expectPicker(guest);
  await expect(card(page, guestEmail)).toContainText('Joined');

  await openSetting(guest, 'close-account');
  await expect(heading(guest, 'Ask the parent who set up the family')).toBeVisible();
  await button(guest, 'Go to Parents').click();
  await button(guest, 'Leave the family').click();
  await confirm(guest, 'Leave the family');
  await expect(card(page, guestEmail)).toBeHidden();

  await enterAddressAndCode(guest, guestEmail);
  await expect(heading(guest, 'Family Setup')).toBeVisible();
  await button(guest, 'Close Account').click();
  await button(guest, 'Delete everything').click();
  await expect(guest.getByRole('alert')).toHaveText('Type DELETE to confirm.');
  await field(guest, 'Type DELETE to confirm').fill('delete ');
  await button(guest, 'Delete everything').click();
  await expect(field(guest, "Parent's e-mail")).toBeEmpty();
});

test('Devices: one is signed out, one is given to a child, and a transfer code outlasts its screen', async ({
  page,
  newDevice,
}) => {
  const home = await createHousehold();
  await home.addChild('Mia');
  await signIn(page, home.email);
  await openSetting(page, 'devices');
  await expect(card(page, 'This device')).toContainText(/Chrom\w+ on \w+/);
  await button(page, 'Sign out: Old phone').click();
  await confirm(page, 'Sign out');
  await expect(page.getByText('Old phone')).toHaveCount(0);
  await expect(home.send('sync')).rejects.toThrow('deviceEnded');

  await button(page, 'Change use: This device').click();
  await page.getByRole('radio', { name: "Mia's own" }).click();
  await field(page, 'Your PIN').fill(PIN);
  await confirm(page, 'Save');
  await expect(card(page, 'This device')).toContainText("Mia's own");

  await openSetting(page, 'transfer');
  await button(page, 'Issue a code').click();
  await button(page, 'Copy').click();
  await expect(page.getByText('Code copied.')).toBeVisible();
  const code = await page.evaluate(() => navigator.clipboard.readText());
  await openSetting(page, 'transfer');
  await expect(button(page, 'Issue a code')).toBeVisible();

  const newPhone = await newDevice();
  await newPhone.goto('/');
  await enterAddressAndCode(newPhone, uniqueAddress());
  await expect(heading(newPhone, 'Family Setup')).toBeVisible();
  await button(newPhone, 'Use transfer code').click();
  await field(newPhone, 'Transfer code').fill(code.toLowerCase().replace(/^..../, '$&-'));
  await button(newPhone, 'Move my family here').click();
  await expect(button(newPhone, /^Mia/)).toBeVisible();
  await expect(page.getByText('This device has been signed out', { exact: true })).toBeVisible();
});
