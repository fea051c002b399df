import { readdirSync } from 'node:fs';
import { FUNCTIONS_URL } from '../../dev/localServices';
import { expect, test } from './support/fixtures';
import { createHousehold, PIN } from './support/household';
import { nextCode } from './support/inbox';
import { button, expectPicker, field, openParent, openTab, signIn, tapPin } from './support/steps';

const PARENT_ROUTES = readdirSync(`${__dirname}/../../app/(app)/(family)/parent`, { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .map((file) => `/parent/${file.replace(/\(tabs\)\/|(index)?\.tsx$/g, '').replace(/\[\w+]/, 'new')}`);

async function expectOnlyThePad(page) {
  await expect(page.getByRole('heading')).toHaveText(['Enter the parent PIN']);
  await expect(page.getByRole('tab').or(page.getByRole('textbox'))).toHaveCount(0);
}

/** Keeps every check of the PIN from the server until `release` is called. */
async function holdChecks(page) {
  const tried = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(`${FUNCTIONS_URL}/household`, async (route) => {
    const { name, input } = route.request().postDataJSON().data;
    if (name === 'unlock') {
      tried.push(input.pin);
      await released;
    }
    await route.fallback();
  });
  return { tried, release };
}

async function saveNewPin(page, pin) {
  await field(page, 'New PIN').fill(pin);
  await field(page, 'Repeat the PIN').fill(pin);
  await button(page, 'Save the new PIN').click();
}

test('PIN: fast typing counts exactly, a mailed code lifts the lock, and the PIN can be changed', async ({
  page,
}) => {
  const { email } = await createHousehold();
  await signIn(page, email);
  const { tried, release } = await holdChecks(page);
  await button(page, /^Parent/).click();
  await tapPin(page, '1111');
  await page.keyboard.type('2229');
  await expect(page.getByRole('img', { name: '4 of 4 digits entered' })).toBeVisible();
  await page.keyboard.press('Backspace');
  await page.keyboard.type('233334444');
  for (const key of '５５５５') await page.locator('body').dispatchEvent('keydown', { key });
  release();
  await button(page, /^Parent, Locked [45]:\d\d/).click();
  expect(tried).toEqual(['1111', '2222', '3333', '4444', '5555']);
  await expect(page.getByRole('timer')).toHaveText(/^(5:00|4:\d\d)$/);
  await expect(button(page, '1')).toBeHidden();

  await button(page, 'Forgot PIN?').click();
  await button(page, 'Send me a code').click();
  await expect(field(page, '6-digit code')).toBeVisible();
  await page.reload();
  await field(page, '6-digit code').fill(await nextCode(email));
  await saveNewPin(page, '2468');
  await expect(button(page, 'Lock')).toBeVisible();

  await page.goto('/parent/pin');
  await tapPin(page, '2468');
  await field(page, 'Current PIN').fill(PIN);
  await saveNewPin(page, '1357');
  await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
  await field(page, 'Current PIN').fill('2468');
  await button(page, 'Save the new PIN').click();
  await openTab(page, 'Home');
  await button(page, 'Lock').click();
  await openParent(page, '1357');
});

test('PIN: a half-filled form or sheet waits under the pad after five idle minutes', async ({
  page,
  clock,
}) => {
  const home = await createHousehold({ clock });
  await home.addChild('Mia');
  await signIn(page, home.email);
  async function idle() {
    await clock.advance(5 * 60_000);
    await expectOnlyThePad(page);
  }

  await page.goto('/parent/parents');
  await tapPin(page);
  await button(page, 'Invite a parent').click();
  await field(page, 'Their e-mail').fill('gran@exam');
  await idle();
  await tapPin(page);
  await expect(field(page, 'Their e-mail')).toHaveValue('gran@exam');

  await page.goto('/parent/tasks/new');
  await tapPin(page);
  await field(page, 'Title').fill('Water the');
  await idle();
  await page.keyboard.type(PIN);
  await expect(field(page, 'Title')).toHaveValue('Water the');
  await idle();
  await button(page, 'Back').click();
  await expectPicker(page);
});

test('PIN: no link, reload, Back or late answer gets past it', async ({ page }) => {
  await signIn(page, (await createHousehold()).email);
  const { release } = await holdChecks(page);
  await button(page, /^Parent/).click();
  await tapPin(page);
  await button(page, 'Back').click();
  await expectPicker(page);
  const roleGivenBack = page.waitForResponse((reply) => reply.request().postData()?.includes('"lock"'));
  release();
  await roleGivenBack;
  await button(page, /^Parent/).click();
  await expectOnlyThePad(page);

  await tapPin(page);
  await expect(button(page, 'Lock')).toBeVisible();
  await page.goBack();
  await expectPicker(page);
  await page.goForward();
  await expectOnlyThePad(page);

  await tapPin(page);
  await openTab(page, 'Approvals');
  await page.reload();
  await expectOnlyThePad(page);

  expect(PARENT_ROUTES).toEqual(expect.arrayContaining(['/parent/', '/parent/history', '/parent/tasks/new']));
  for (const route of PARENT_ROUTES) {
    await page.goto(route);
    await expectOnlyThePad(page);
  }
});
