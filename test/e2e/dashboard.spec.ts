import { DAY } from '../../domain/days';
import { expect, test } from './support/fixtures';
import { createHousehold } from './support/household';
import {
  button,
  card,
  choose,
  field,
  heading,
  lock,
  openChild,
  openParent,
  openTab,
  signIn,
} from './support/steps';

test('Praise: a best run is offered, sent with points, shown once and kept', async ({ page, clock }) => {
  const home = await createHousehold({ clock });
  const mia = await home.addChild('Mia');
  const bed = await home.addTask('Make bed', [mia], { trusted: true });
  for (let day = 0; day < 3; day++) {
    await home.report(bed, mia);
    await clock.advance(DAY);
  }
  await signIn(page, home.email);
  await openParent(page);

  const words = '“Make bed” 3 times in a row. You kept it going!';
  await expect(button(page, 'Praise Mia: Mia has had no praise yet this week.')).toBeVisible();
  await button(page, /^Tell Mia: Mia has done “Make bed” 3 times in a row/).click();
  await expect(field(page, 'Your words')).toHaveValue(words);
  await choose(page, '+2');
  await button(page, 'Send praise').click();
  await expect(button(page, /^Mia, 17 points/)).toBeVisible();
  await expect(heading(page, 'Worth saying')).toBeHidden();

  await lock(page);
  await openChild(page, 'Mia');
  await expect(card(page, 'News for you')).toContainText(words);
  await button(page, 'Got it').click();
  await expect(card(page, 'News for you').getByText(words)).toBeHidden();
  await openTab(page, 'Proud');
  await expect(page.getByRole('main').getByText(words)).toBeVisible();
});

test('Dashboard: taking more points than a child has is refused in place', async ({ page }) => {
  const home = await createHousehold();
  await signIn(page, home.email);
  await openParent(page);
  await expect(heading(page, 'Add your first child')).toBeVisible();

  await home.givePoints(await home.addChild('Mia'), 4);
  await expect(button(page, /^Mia, 4 points, –/)).toBeVisible();
  await expect(card(page, 'Create a reward')).toBeVisible();
  await button(page, 'Give or take points').click();
  await choose(page, 'Take');
  await field(page, 'Points').fill('5');
  await field(page, 'Reason').fill('Counted twice');
  await button(page, 'Take points').click();
  await expect(page.getByRole('dialog')).toContainText('Not enough points: 4 are available.');
  await field(page, 'Points').fill(' ３ ');
  await button(page, 'Take points').click();
  await expect(button(page, /^Mia, 1 point,/)).toBeVisible();
});

test('Days off: a pause counts against nothing until it is ended', async ({ page }) => {
  const home = await createHousehold();
  await home.addTask('Make bed', [await home.addChild('Mia'), await home.addChild('Ben')]);
  await signIn(page, home.email);
  await openParent(page);

  await button(page, 'Day off').click();
  await choose(page, 'Mia');
  await choose(page, 'Yesterday');
  await page.getByLabel('Last day').fill(home.today());
  await button(page, 'Give 2 days off').click();
  await expect(heading(page, 'Off now')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Mia, 0 points, –/)).toBeVisible();
  await expect(button(page, /^Ben, 0 points, 0% · 0 of 1/)).toBeVisible();

  await button(page, /^Mia has today off/).click();
  await button(page, /^End: Mia/).click();
  await button(page, 'End time off').click();
  await expect(heading(page, 'Recent')).toBeVisible();
  await button(page, /^Remove: Mia/).click();
  await button(page, 'Remove time off').click();
  await expect(heading(page, 'No days off')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Mia, 0 points, 0% · 0 of 1/)).toBeVisible();
});
