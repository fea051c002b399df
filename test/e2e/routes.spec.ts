import { readdirSync } from 'node:fs';
import path from 'node:path';
import { breakNumbers, ON_PURPOSE } from '../screens/catalogue/mishaps';
import { everyScreen, expectShown, TOURS, walk } from '../screens/catalogue/tours';
import { castFor } from '../screens/states';
import { uniqueAddress } from '../support/inbox';
import { expect, test } from './support/fixtures';
import { createHousehold, PIN } from './support/household';
import { button, enterAddressAndCode, expectPicker, heading, signIn } from './support/steps';

const ROUTES = readdirSync(path.join(__dirname, '../../app'), { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/^[_+]/.test(path.basename(file)))
  .map((file) => file.replace('.tsx', '').split(path.sep))
  .map((parts) => `/${parts.filter((part) => !/^(\(.*\)|index)$/.test(part)).join('/')}`);

const withId = (route, id) => route.replace(/\[\w+\]/, id);

const expectTitle = (page, title) => expect(page).toHaveTitle(`${title} · Tidyfinch`);

async function passPin(page) {
  await expectTitle(page, 'Enter the parent PIN');
  await page.keyboard.type(PIN);
}

async function expectAt(page, entry) {
  await expectShown(page, entry);
  await expect(page).toHaveURL(({ pathname }) =>
    new RegExp(`^${withId(entry.route, '[^/]+')}$`).test(pathname),
  );
  await expectTitle(page, entry.title);
}

test('Routes: the catalogue of screens has every route', () => {
  expect(
    everyScreen()
      .flatMap(({ route }) => route ?? [])
      .sort(),
  ).toEqual(ROUTES.toSorted());
});

for (const [tour, screens] of Object.entries(TOURS)) {
  test(`Routes: each ${tour} page has a title, and survives Back, Forward and a reload`, async ({ page }) => {
    test.slow();
    const links = new Map();
    await walk(screens, {
      page,
      cast: await castFor('full'),
      wanted: ({ route }) => Boolean(route),
      async visit(entry, from) {
        await expectAt(page, entry);
        const link = page.url();
        if (from) {
          await page.goBack();
          await expect(from.proof(page), `Back from ${entry.name}`).toBeVisible();
          await page.goForward();
          if (entry.route === '/parent') await passPin(page);
          await expectAt(page, entry);
        }
        // A family's pages are loaded afterwards, as loading one empties the stack that this walk stands on.
        if (tour !== 'arrival') return links.set(link, entry);
        await page.reload();
        await expectAt(page, entry);
      },
    });

    for (const [link, entry] of links) {
      await page.goto(link);
      if (entry.route.startsWith('/parent')) await passPin(page);
      await expectAt(page, entry);
      if (entry.route === '/') continue;
      await entry.close(page);
      await expect(page, `the way out of ${entry.name}`).toHaveTitle(
        entry.route.startsWith('/parent/') ? /^Home/ : /^(Today|Who's here)/,
      );
    }
  });
}

async function expectAllLeadTo(page, title, open) {
  for (const route of ROUTES.filter((candidate) => !open.includes(candidate))) {
    await page.goto(withId(route, 'unknown'));
    await expect(page, route).toHaveTitle(`${title} · Tidyfinch`);
  }
}

test('Routes: signed out, every link leads to Welcome, and Privacy stays open', async ({ page }) => {
  test.slow();
  await expectAllLeadTo(page, 'Welcome', ['/privacy']);
  await page.goto('/privacy');
  await button(page, 'Back').click();
  await expectTitle(page, 'Welcome');
});

test('Routes: without a family, every link into one leads to Family Setup', async ({ page }) => {
  test.slow();
  await page.goto('/');
  await enterAddressAndCode(page, uniqueAddress());
  await expectTitle(page, 'Family Setup');
  await expectAllLeadTo(page, 'Family Setup', ['/privacy', '/redeem', '/setup/close-account']);
});

test('Routes: in a family, a link to nothing says so and has a way on', async ({ page }) => {
  const home = await createHousehold();
  await home.addChild('Mia');
  await signIn(page, home.email);

  for (const link of ['/welcome', '/code', '/setup', '/setup/close-account', '/child/unknown/rewards']) {
    await page.goto(link);
    await expectPicker(page);
  }

  for (const kind of ['tasks', 'rewards', 'children', 'habits']) {
    await page.goto(`/parent/${kind}/unknown`);
    await passPin(page);
    await expect(heading(page, 'This is no longer here'), kind).toBeVisible();
    await button(page, 'Back').click();
    await expectTitle(page, 'Home');
  }

  await page.goto('/no/such/page');
  await expectTitle(page, 'There is nothing here');
  await button(page, 'Go to the start').click();
  await expectPicker(page);
});

test('Routes: a crash shows a friendly screen, and both ways on work', async ({ page, expectFault }) => {
  expectFault(ON_PURPOSE);
  const home = await createHousehold();
  const mia = await home.addChild('Mia');
  await signIn(page, home.email);
  const apology = heading(page, 'Something went wrong');

  await page.evaluate(breakNumbers);
  await button(page, /^Mia,/).click();
  await expect(apology).toHaveCSS('color', 'rgb(23, 34, 29)');
  await button(page, 'Try again').press('Enter');
  await expectPicker(page);

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.addInitScript(breakNumbers);
  await page.goto(`/child/${mia}`);
  await expect(apology).toHaveCSS('color', 'rgb(237, 244, 239)');
  await button(page, 'Go to the start').press('Enter');
  await expectPicker(page);
});
