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
  tapPin,
} from './support/steps';

const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const openRow = (page, title) => card(page, title).getByRole('button').first().click();

async function openPlan(page, { email }) {
  await signIn(page, email);
  await openParent(page);
  await openTab(page, 'Plan');
}

test('Plan: a task is made with every option, reordered, archived, restored and deleted', async ({
  page,
}) => {
  const home = await createHousehold();
  const zoe = await home.addChild('Zoë');
  for (const name of ['Zoe', "D'Arcy", 'はると']) await home.addChild(name);
  await home.addTask('Make bed', [zoe]);
  const title = `${'a'.repeat(39)}👨‍👩‍👧‍👦`;
  await openPlan(page, home);

  await button(page, 'New task').click();
  await field(page, 'Title').fill(`a${title}`);
  await button(page, 'More options').click();
  await button(page, 'Add a step').click();
  await button(page, 'Add a step').click();
  await field(page, 'Step 2').fill('s'.repeat(61));
  await button(page, 'More options').click();
  await button(page, 'Save task').click();
  await expect(field(page, 'Title')).toHaveAccessibleDescription('Use at most 40 characters.');
  await expect(field(page, 'Step 2')).toHaveAccessibleDescription('Use at most 60 characters.');
  await expect(page.getByText('Choose at least one child.')).toBeVisible();

  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await field(page, 'Title').fill(title);
  await field(page, 'Step 2').fill('Rinse');
  await checkbox(page, 'はると').click();
  await checkbox(page, 'Zoe').click();
  await choose(page, 'Take turns');
  await choose(page, 'More');
  await field(page, 'Every how many days?').fill('３');
  await expect(page.getByText(/^Next: today \(はると\) · .+ \(Zoe\) · .+ \(はると\)$/)).toBeVisible();
  await button(page, 'Save task').click();
  await expect(card(page, title)).toContainText('5 · はると and Zoe take turns · every 3 days');

  await button(page, 'Reorder').click();
  await button(page, `Move up: ${title}`).click();
  await expect(button(page, 'Move down: Make bed')).toBeDisabled();
  await button(page, 'Finish').click();

  await openRow(page, 'Make bed');
  await button(page, 'Archive task').click();
  await expect(heading(page, 'Plan')).toBeVisible();
  await expect(card(page, 'Make bed')).toBeHidden();
  await button(page, 'Undo').click();
  await button(page, 'Reorder').click();
  await expect(button(page, 'Move up: Make bed')).toBeEnabled();

  for (const archived of ['Make bed', title]) {
    await openRow(page, archived);
    await button(page, 'Archive task').click();
  }
  await choose(page, 'Archived');
  await button(page, 'Delete: Make bed').click();
  await button(page, 'Delete').click();
  await button(page, `Restore: ${title}`).click();
  await expect(heading(page, 'Nothing is archived')).toBeVisible();
  await choose(page, 'Tasks');
  await expect(card(page, title)).toBeVisible();
  await expect(card(page, 'Make bed')).toBeHidden();
});

test('Plan: bad costs are refused, and deleting a reward frees the points held for it', async ({ page }) => {
  const home = await createHousehold();
  const mia = await home.addChild('Mia');
  await home.givePoints(mia, 25);
  await home.apply(await home.addReward('Cinema', 25), mia, 25);
  await openPlan(page, home);

  await choose(page, 'Rewards');
  await button(page, 'New reward').click();
  await field(page, 'Title').fill('Ice cream');
  for (const cost of ['-1', '0', '1.5', '10,001', '10001']) {
    await field(page, 'Cost').fill(cost);
    await button(page, 'Save reward').click();
    await expect(field(page, 'Cost')).toHaveAccessibleDescription(/whole number from 1 to 10,?000/);
    await expect(field(page, 'Cost')).toHaveValue(cost);
  }
  await field(page, 'Cost').fill(' ２５ ');
  await choose(page, 'Per week');
  await button(page, 'Save reward').click();
  await expect(card(page, 'Ice cream')).toContainText('25 · Everyone · once a week');

  await openRow(page, 'Ice cream');
  await choose(page, 'Chosen children');
  await checkbox(page, 'Mia').click();
  await choose(page, 'No limit');
  await button(page, 'Save reward').click();
  await expect(card(page, 'Ice cream').getByText('25 · Mia', { exact: true })).toBeVisible();

  await openRow(page, 'Cinema');
  await field(page, 'Title').fill('Half a thought');
  await button(page, 'Delete reward').click();
  await expect(page.getByRole('dialog')).toContainText('Pending requests for it are declined');
  await button(page, 'Delete').click();
  await lock(page);
  await openChild(page, 'Mia');
  await openTab(page, 'Rewards');
  await expect(heading(page, '25 points available')).toBeVisible();
});

test('Plan: a child is added with reworded starters, and a deleted one leaves shared tasks', async ({
  page,
}) => {
  const home = await createHousehold();
  const [mia, ben] = [await home.addChild('Mia'), await home.addChild('Ben')];
  await home.addTask('Dishes', [mia, ben]);
  await home.addTask('Feed the fish', [ben]);
  await signIn(page, home.email);

  await page.goto(`/parent/children/${ben}`);
  await tapPin(page);
  await button(page, 'Delete child').click();
  await expect(page.getByRole('dialog')).toContainText("Ben's tasks, history and points");
  await button(page, 'Delete').click();

  await button(page, 'Add a child').click();
  await field(page, 'Name').fill(" D'Arcy ");
  await button(page, 'Save child').click();
  await checkbox(page, 'Film night').click();
  await button(page, 'Edit Make bed').click();
  await field(page, 'Title').fill('Smooth the duvet');
  await field(page, 'Points').fill('7');
  await button(page, 'Save').click();
  await button(page, 'Add 5 tasks and 1 reward').click();

  await openTab(page, 'Plan');
  await expect(card(page, 'Smooth the duvet')).toContainText("7 · D'Arcy · every day");
  await expect(card(page, 'Dishes')).toContainText('5 · Mia · every day');
  await expect(card(page, 'Feed the fish')).toBeHidden();

  await button(page, 'Starter ideas').click();
  await openRow(page, "D'Arcy");
  await expect(checkbox(page, 'Film night')).toBeVisible();
  await expect(checkbox(page, 'Make bed')).toBeHidden();
  await button(page, 'Skip for now').click();
  await lock(page);
  await expect(button(page, 'Mia, 1 to go')).toBeVisible();
  await expect(button(page, "D'Arcy, 5 to go")).toBeVisible();
});

test('Plan: a new icon follows the title until a parent picks one', async ({ page }) => {
  const home = await createHousehold();
  await home.addChild('Mia');
  await openPlan(page, home);

  async function expectIconAfter(title, icon) {
    await field(page, 'Title').fill(title);
    await expect(button(page, /^Icon: /)).toHaveAccessibleName(`Icon: ${icon}`);
  }

  await button(page, 'New task').click();
  await expectIconAfter('Feed the cat', 'Cat');
  await expectIconAfter('Be kind', 'Sparkles');
  await expectIconAfter('Brush your teeth', 'Toothbrush');
  await button(page, 'Save task').click();
  await openRow(page, 'Brush your teeth');
  await expectIconAfter('Walk the dog', 'Toothbrush');
  await button(page, 'Save task').click();

  await choose(page, 'Rewards');
  await button(page, 'New reward').click();
  await expectIconAfter('Pizza night', 'Pizza');
  await button(page, /^Icon: /).click();
  await choose(page, 'Balloon');
  await expectIconAfter('Film night', 'Balloon');
});

test('Plan: a long archive waits for a connection, then loads page by page', async ({ page }) => {
  const home = await createHousehold();
  const mia = await home.addChild('Mia');
  const titles = Array.from({ length: 32 }, (_, number) => `Old task ${number}`);
  for (const title of titles) {
    await home.send('archiveTask', { id: await home.addTask(title, [mia]), revision: 1, archived: true });
  }
  await page.setViewportSize({ width: 390, height: 6000 });
  await openPlan(page, home);

  await page.context().setOffline(true);
  await choose(page, 'Archived');
  await expect(heading(page, 'The archive is kept online')).toBeVisible();
  await page.context().setOffline(false);
  await expect(card(page, /^Old task/)).toHaveCount(titles.length);
});
