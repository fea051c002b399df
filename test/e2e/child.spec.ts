import { randomUUID } from 'node:crypto';
import { FUNCTIONS_URL } from '../../dev/localServices';
import { expect, test } from './support/fixtures';
import { createHousehold } from './support/household';
import { button, card, expectPicker, heading, leaveChild, openChild, openTab, signIn } from './support/steps';

const balance = (scope, points) => scope.getByRole('img', { name: `${points} points`, exact: true });

/** Hands every call of these commands to `handle`, until the returned function is called. */
async function intercept(page, commands, handle) {
  const url = `${FUNCTIONS_URL}/household`;
  const handler = (route) =>
    commands.includes(route.request().postDataJSON()?.data.name) ? handle(route) : route.fallback();
  await page.route(url, handler);
  return () => page.unroute(url, handler);
}

test('Today: Done survives a double tap, and can be undone, rejected and tried again', async ({ page }) => {
  const home = await createHousehold();
  const mia = await home.addChild('Mia');
  const bed = await home.addTask('Make bed', [mia], { dayPart: 'morning', dueTime: '07:45' });
  await home.addTask('Pack bag', [mia], {
    dayPart: 'evening',
    steps: ['Books', 'Lunch'],
    trusted: true,
    points: 3,
  });
  await signIn(page, home.email);
  await openChild(page, 'Mia');
  await expect(card(page, 'Make bed')).toContainText(/5 · Open.*late, due 7:45/);

  await button(page, 'Done: Make bed').dblclick({ delay: 40 });
  await expect(card(page, 'Make bed')).toContainText('Reported');
  await expect(page.getByText('1 of 2 done today')).toBeVisible();
  await home.approve(await home.report(bed, mia), { approve: false, note: 'The pillow too' });
  await expect(card(page, 'Make bed')).toContainText(/Rejected.*The pillow too/);
  await button(page, 'Try again: Make bed').click();
  await button(page, 'Done: Make bed').click();
  await button(page, 'Undo: Make bed').click();
  await button(page, 'Done: Make bed').click();

  await page.getByRole('checkbox', { name: 'Books' }).check();
  await leaveChild(page);
  await button(page, 'Mia, 1 to go').click();
  await expect(page.getByRole('checkbox', { name: 'Books' })).toBeChecked();
  await button(page, 'Done: Pack bag').click();
  await expect(balance(page, 3)).toBeVisible();
  await expect(heading(page, 'All done for today!')).toBeVisible();

  await home.send('deleteChild', { id: mia });
  await expect(heading(page, 'Add your first child')).toBeVisible();
  await page.goto(`/child/${mia}/rewards`);
  await expectPicker(page);
});

test('Praise: each moment comes once, also when the receipt is lost, and stays in Proud', async ({
  page,
}) => {
  const home = await createHousehold();
  const mia = await home.addChild('Mia');
  const bed = await home.addTask('Make bed', [mia]);
  const praise = (note, points) =>
    home.send('sendPraise', { id: randomUUID(), fields: { childId: mia, note, points } });
  await home.approve(await home.report(bed, mia), { note: 'You kept at it' });
  await praise('You helped Ben', 2);
  await signIn(page, home.email);
  const restore = await intercept(page, ['seeMoments'], (route) => route.abort());

  await openChild(page, 'Mia');
  const news = card(page, 'News for you');
  await expect(page.getByTestId('confetti')).toBeAttached();
  await expect(news).toContainText(/You helped Ben.*\+2.*You kept at it.*Make bed.*\+5/);
  await expect(balance(page, 7)).toBeVisible();
  await button(news, 'Got it').click();
  await expect(news).toBeHidden();

  await page.reload();
  await praise('You were so patient', 0);
  await expect(news).toContainText('You were so patient');
  await expect(news).not.toContainText(/You helped Ben|You kept at it/);
  await restore();
  await page.reload();

  await openTab(page, 'Proud');
  await expect(card(page, /^“/)).toHaveText([/You were so patient/, /You helped Ben/, /You kept at it/]);
  await expect(news).toBeHidden();
});

test('Rewards: a goal fills up, and neither a double tap nor a lost reply applies twice', async ({
  page,
}) => {
  const home = await createHousehold();
  const mia = await home.addChild('Mia');
  await home.givePoints(mia, 40);
  await home.addReward('Ice cream', 10);
  await home.addReward('Story', 5, { limit: { times: 1, per: 'day' } });
  await home.addReward('Cinema', 50);
  await signIn(page, home.email);
  await page.goto(`/child/${mia}/rewards`);
  const offers = card(page, 'Choose a reward');

  await button(page, 'Choose something to save for').click();
  await button(page.getByRole('dialog'), /^Cinema/).click();
  await expect(button(page, /^Saving for Cinema, 40 of 50/)).toBeVisible();
  await expect(button(page, 'Apply: Cinema')).toBeDisabled();
  await expect(card(offers, 'Cinema')).toContainText('10 to go');

  await button(page, 'Apply: Ice cream').dblclick({ delay: 40 });
  await expect(heading(page, '30 points available')).toBeVisible();
  await button(page, 'Cancel: Ice cream').click();
  await expect(heading(page, '40 points available')).toBeVisible();

  const restore = await intercept(page, ['applyForReward'], (route) =>
    route.fetch().then(() => route.abort()),
  );
  await button(page, 'Apply: Ice cream').click();
  await expect(page.getByText('Connect to the internet to continue')).toBeVisible();
  await restore();
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
  const repeated = page.waitForResponse((response) =>
    /applyForReward/.test(response.request().postData() ?? ''),
  );
  await button(page, 'Apply: Ice cream').click();
  await repeated;
  await button(page, 'Apply: Story').click();
  await expect(card(offers, 'Story')).toContainText('back tomorrow');
  await expect(page.getByText('40 points in all, 15 held')).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('Board: each child reports in their own column, and a shared task goes to the first', async ({
    page,
  }) => {
    const home = await createHousehold();
    const mia = await home.addChild('Mia');
    const ben = await home.addChild('Ben', { pictureView: true });
    await home.addChild('Sam');
    await home.addTask('Make bed', [mia, ben], { trusted: true, points: 7 });
    await home.addTask('Feed the cat', [mia, ben], { sharing: 'anyone' });
    const table = await home.addTask('Set the table', [mia, ben], { sharing: 'anyone' });
    await signIn(page, home.email);
    const [mias, bens] = [card(page, 'Mia'), card(page, 'Ben')];
    await expect(card(page, 'Sam')).toContainText('No tasks today');

    await button(mias, 'Done: Make bed').click();
    await expect(balance(mias, 7)).toBeVisible();
    await button(bens, 'Done: Feed the cat').click();
    await expect(card(mias, 'Feed the cat')).toContainText('Ben did this one');
    await expect(button(page, 'Parent, 1 waiting')).toBeVisible();

    const reconnect = await intercept(page, ['actOnTask', 'sync'], (route) => route.abort());
    await button(mias, 'Done: Set the table').click();
    await expect(card(mias, 'Set the table')).toContainText('Pending sync');
    await home.report(table, ben);
    await reconnect();
    const notice = page.getByRole('status').filter({ hasText: "Mia's Done for “Set the table”" });
    await expect(notice).toContainText('Someone else has already done this one.');
    await button(notice, 'Dismiss').click();
    await expect(notice).toBeHidden();
    await expect(button(page, 'Mia, All done!')).toBeVisible();
    await expect(button(page, 'Ben, 1 to go')).toBeVisible();
  });
});
