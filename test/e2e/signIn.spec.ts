import { uniqueAddress } from '../support/inbox';
import { expect, test } from './support/fixtures';
import { nextCode } from './support/inbox';
import { button, field, heading } from './support/steps';

test.use({ locale: 'en-US', timezoneId: 'America/New_York' });

test('Sign-in: slips and a reload on the way to a new family lose nothing', async ({
  page,
  context,
  clock,
}) => {
  const email = uniqueAddress();
  const alert = page.getByRole('alert');
  async function askWith(address) {
    await field(page, "Parent's e-mail").fill(address);
    await button(page, 'Send me a code').click();
  }

  await page.goto('/code');
  await askWith('nobody');
  await expect(alert).toHaveText(/Enter an e-mail address/);
  await askWith(uniqueAddress());
  await button(page, 'Change address').click();
  await context.setOffline(true);
  await askWith(` ${email.toUpperCase()} `);
  await expect(alert).toHaveText('Connect to the internet to continue');
  await context.setOffline(false);
  await button(page, 'Send me a code').click();
  await expect(button(page, /^Send a new code in \d+ s/)).toBeDisabled();
  await expect(page).toHaveURL(/\/code$/);
  const first = await nextCode(email);

  await page.reload();
  await field(page, '6-digit code').fill(first === '000000' ? '111111' : '000000');
  await expect(alert).toHaveText(/That code is not right/);
  await page.goto('/');
  await button(page, 'Enter the code we sent').click();
  await clock.advance(11 * 60_000);
  await field(page, '6-digit code').fill(first);
  await expect(alert).toHaveText(/That code has expired/);
  await button(page, 'Send a new code').click();
  await expect(field(page, '6-digit code')).toBeEmpty();
  await field(page, '6-digit code').fill((await nextCode(email)).replace(/^.../, '$& '));

  await field(page, 'Family name').fill('The Parkers');
  await field(page, 'Parent PIN').fill('１２３４');
  await expect(field(page, 'Repeat the PIN')).toBeFocused();
  await page.keyboard.type('1243\n');
  await expect(alert).toHaveText('The two PINs are not the same.');
  await button(page, /^Privacy/).click();
  await expect(heading(page, 'What is stored')).toBeVisible();
  await button(page, 'Back').click();
  await field(page, 'Repeat the PIN').fill('1234');
  const creation = page.waitForRequest((request) => request.postData()?.includes('createFamily'));
  await button(page, 'Continue').click();
  expect((await creation).postDataJSON().data.input).toMatchObject({
    name: 'The Parkers',
    pin: '1234',
    timeZone: 'America/New_York',
    weekStart: 0,
  });
  await expect(heading(page, 'Add child')).toBeVisible();
});
