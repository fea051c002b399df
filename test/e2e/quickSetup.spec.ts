import { uniqueAddress } from '../support/inbox';
import { expect, test } from './support/fixtures';
import { PIN } from './support/household';
import { nextCode } from './support/inbox';
import { button, expectPicker, field, openChild, openTab } from './support/steps';

test('Quick set-up: from Welcome to a child with five daily tasks and a reward in at most 10 taps', async ({
  page,
}) => {
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.addInitScript(() => addEventListener('pointerdown', () => window.countTap(), true));

  // Keys go only where the focus is, so a field that lacks it costs a tap, as on a phone.
  async function type(name, text) {
    const input = field(page, name);
    if (await input.evaluate((element) => element !== document.activeElement)) await input.click();
    await page.keyboard.type(text);
  }

  const email = uniqueAddress();
  await page.goto('/');
  await type("Parent's e-mail", email);
  await button(page, 'Send me a code').click();
  await type('6-digit code', await nextCode(email));
  await type('Family name', 'The Parkers');
  await type('Parent PIN', PIN);
  await type('Repeat the PIN', PIN);
  await button(page, 'Continue').click();
  await type('Name', 'Mia');
  await button(page, 'Save child').click();
  await page.getByRole('radio', { name: '9–12' }).click();
  await button(page, 'Add 5 tasks and 2 rewards').click();

  await expectPicker(page);
  await expect(button(page, 'Mia, 5 to go')).toBeVisible();
  await expect(button(page, 'Parent')).toBeVisible();
  test.info().annotations.push({ type: 'taps', description: String(taps) });
  expect(taps).toBeGreaterThanOrEqual(5);
  expect(taps).toBeLessThanOrEqual(10);

  await openChild(page, 'Mia');
  await expect(button(page, /^Done/)).toHaveCount(5);
  await openTab(page, 'Rewards');
  await expect(button(page, /^Apply/)).toHaveCount(2);
});
