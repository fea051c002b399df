import { uniqueAddress } from '../support/inbox';
import { expect, test } from './support/fixtures';
import { createHousehold } from './support/household';
import { nextMail } from './support/inbox';
import {
  button,
  card,
  enterAddressAndCode,
  field,
  heading,
  openParent,
  openTab,
  signIn,
} from './support/steps';

async function openSetting(page, home, name) {
  await signIn(page, home.email);
  await openParent(page);
  await openTab(page, 'Settings');
  await button(page, name).click();
}

async function redeem(page, email, code) {
  await page.goto('/');
  await button(page, 'Use transfer code').click();
  await enterAddressAndCode(page, email);
  await field(page, 'Transfer code').fill(code);
  await button(page, 'Move my family here').click();
}

const savedText = (page) => page.evaluate(() => JSON.stringify(localStorage));

for (const address of ['the same address', 'another address']) {
  test(`Acceptance 9: a transfer to ${address} moves the family and signs the rest out`, async ({
    page,
    newDevice,
  }) => {
    const home = await createHousehold();
    await home.givePoints(await home.addChild('Mia'), 12);
    await openSetting(page, home, /^Transfer Code/);
    await button(page, 'Issue a code').click();
    const code = await card(page, 'Your transfer code')
      .getByText(/^[A-Z2-9]{8}$/)
      .innerText();
    expect((await nextMail(home.email, /transfer/i)).text).toContain(code);
    expect(await home.canRead()).toBe(true);

    const second = await newDevice();
    await redeem(second, address === 'the same address' ? home.email : uniqueAddress(), code);
    await openParent(second);
    await expect(button(second, /^Mia, 12 points/)).toBeVisible();

    await expect(button(page, 'Send me a code')).toBeVisible();
    await expect.poll(() => savedText(page)).not.toContain('Mia');
    // This device's token has most of its hour left.
    expect(await home.canRead()).toBe(false);
    await expect(home.send('sync')).rejects.toThrow('deviceEnded');
  });
}

test('Acceptance 10: a used transfer code is invalid', async ({ page, newDevice }) => {
  const home = await createHousehold();
  await home.addChild('Mia');
  const { code } = await home.send('issueTransfer', { language: 'en' });
  await redeem(page, uniqueAddress(), code);
  await expect(button(page, /^Mia/)).toBeVisible();

  const third = await newDevice();
  await redeem(third, uniqueAddress(), code);
  await expect(third.getByText('This code is invalid or has expired.')).toBeVisible();
});

test('Acceptance 12: after closing the account, the same address starts afresh', async ({ page }) => {
  const home = await createHousehold();
  await home.addChild('Mia');
  await openSetting(page, home, /^Close Account/);
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete everything').click();

  await enterAddressAndCode(page, home.email);
  await expect(heading(page, 'Family Setup')).toBeVisible();
  await expect(field(page, 'Family name')).toBeEmpty();
  expect(await savedText(page)).not.toContain('Mia');
});
