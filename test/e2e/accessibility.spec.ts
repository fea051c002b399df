import AxeBuilder from '@axe-core/playwright';
import { frame } from '../screens/camera';
import { ON_PURPOSE } from '../screens/catalogue/mishaps';
import { TOURS, walk } from '../screens/catalogue/tours';
import { castFor } from '../screens/states';
import { VIEWS } from '../screens/views';
import { expect, test } from './support/fixtures';
import { createHousehold, PIN } from './support/household';
import { nextCode } from './support/inbox';
import { balance, button, card, expectPicker, field, heading, openChild, signIn } from './support/steps';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** The app has no frames, so axe needs no second page to gather its results. */
const axe = (page) => new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });

const violations = async (check) =>
  (await check.analyze()).violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );

/** Runs in the page. WCAG asks for 24 points, and a thumb for 44. */
const smallTargets = () =>
  [...document.querySelectorAll('button, input, [role=radio], [role=checkbox], [role=switch], [role=tab]')]
    .filter(
      (control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => `${control.ariaLabel}: ${control.offsetWidth} by ${control.offsetHeight}`);

for (const [tour, screens] of Object.entries(TOURS)) {
  test(`Accessibility: the ${tour} screens and sheets meet WCAG 2.2 AA, light and dark`, async ({
    page,
    expectFault,
  }) => {
    test.slow();
    expectFault(ON_PURPOSE);
    await walk(screens, {
      page,
      cast: await castFor('full'),
      wanted: ({ states }) => states.includes('full') || states.includes('error'),
      async visit({ name }) {
        await frame(page, VIEWS['320-dark']);
        expect.soft(await page.evaluate(smallTargets), `${name}, 320 wide`).toEqual([]);
        expect.soft(await violations(axe(page).withRules('color-contrast')), `${name}, dark`).toEqual([]);
        await frame(page, VIEWS['390']);
        expect.soft(await violations(axe(page).withTags(WCAG_22_AA)), name).toEqual([]);
      },
    });
  });
}

const MOST_TABS = 30;

async function tabTo(control) {
  await expect(control).toBeEnabled();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus()); tabs++)
    await control.page().keyboard.press('Tab');
  await expect(control).toBeFocused();
}

async function operate(control, key = 'Enter') {
  await tabTo(control);
  await expect(control).toHaveCSS('outline-style', 'solid');
  await control.page().keyboard.press(key);
}

const expectFocusIn = (region) => expect(region.and(region.page().locator(':focus-within'))).toBeVisible();

test('Accessibility: the core loop works by keyboard alone, and the focus is never lost', async ({
  page,
}) => {
  const home = await createHousehold();
  const mia = await home.addChild('Mia');
  await home.addTask('Make bed', [mia]);
  await home.report(await home.addTask('Feed the cat', [mia]), mia);
  await home.addReward('Ice cream', 5);
  const tab = (name) => page.getByRole('tab', { name });

  await page.goto('/');
  await tabTo(field(page, "Parent's e-mail"));
  await page.keyboard.type(`${home.email}\n`);
  await expect(field(page, '6-digit code')).toBeFocused();
  await page.keyboard.type(await nextCode(home.email));

  await operate(button(page, /^Mia,/));
  await operate(button(page, 'Done: Make bed'), 'Space');
  await expect(card(page, 'Make bed')).toContainText('Reported');
  await expectFocusIn(card(page, 'Make bed'));

  await operate(button(page, 'Switch profile'));
  await operate(button(page, /^Parent/));
  await expect(heading(page, 'Enter the parent PIN')).toBeVisible();
  await page.keyboard.type(PIN);
  await operate(button(page, 'Praise'));
  await expectFocusIn(page.getByRole('dialog'));
  await page.keyboard.press('Escape');
  await expect(button(page, 'Praise')).toBeFocused();

  await operate(tab('Approvals'));
  await operate(button(page, 'Approve Make bed for Mia'));
  await expect(card(page, 'Make bed')).toBeHidden();
  await expectFocusIn(page.getByRole('main'));
  await page.keyboard.press('Tab');
  await expectFocusIn(card(page, 'Feed the cat'));

  await operate(tab('Home'), 'Space');
  await operate(button(page, 'Lock'));
  await expectPicker(page);
  await operate(button(page, /^Mia,/));
  await expect(balance(page)).toHaveAccessibleName('5 points');
  await operate(tab('Rewards'));
  await operate(button(page, 'Apply: Ice cream'));
  await expect(card(page, 'Waiting for a parent')).toContainText('Pending');
  await expect(button(page, 'Apply: Ice cream')).toBeDisabled();
  await expect(card(card(page, 'Choose a reward'), 'Ice cream')).toBeFocused();
});

/** Runs in the page: collects what moves, by a style sheet or by a script. */
function recordMotion() {
  const moved = new Set();
  for (const event of ['animationstart', 'transitionrun']) addEventListener(event, () => moved.add('styles'));
  const { animate } = Element.prototype;
  Element.prototype.animate = function (...flight) {
    moved.add('confetti');
    return animate.apply(this, flight);
  };
  return moved;
}

test('Accessibility: a celebration holds still for whoever asks for less motion', async ({ newDevice }) => {
  const home = await createHousehold();

  async function celebrate(name, reducedMotion) {
    const child = await home.addChild(name);
    const task = await home.addTask('Make bed', [child]);
    const page = await newDevice({ reducedMotion });
    await signIn(page, home.email);
    const motion = await page.evaluateHandle(recordMotion);
    await openChild(page, name);
    await home.approve(await home.report(task, child));
    await expect(card(page, 'News for you')).toContainText('Well done');
    await expect(balance(page)).toHaveText('5');
    return () => motion.evaluate((moved) => [...moved].sort());
  }

  const calm = await celebrate('Mia', 'reduce');
  const lively = await celebrate('Ben', 'no-preference');
  await expect.poll(lively).toEqual(['confetti', 'styles']);
  expect(await calm()).toEqual([]);
});
